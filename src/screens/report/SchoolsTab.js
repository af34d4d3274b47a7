import { countOf, formatNumber } from '@gablewise/core/format';
import { SCHOOL_LEVEL_LABELS } from '@gablewise/core/labels';
import { SCHOOLS_NOTICE } from '@gablewise/core/notices';
import { describeSchoolSource, isEstimate } from '@gablewise/core/sourceText';
import { sum } from '@gablewise/core/sum';
import { useState } from 'react';
import Segmented from '../../components/forms/Segmented';
import {
  AppText,
  Banner,
  Card,
  Chip,
  Ring,
  Row,
  RuledCard,
  Stack,
} from '../../components/kit';
import {
  Headline,
  NotAvailable,
  SourceNote,
  TabPage,
} from '../../components/report';
import { useOpenReport } from '../../hooks/useOpenReport';

const FILTERS = { all: 'All', ...SCHOOL_LEVEL_LABELS };

const toneOfRating = rating => {
  if (rating >= 8) return 'good';
  return rating >= 5 ? 'accent' : 'amber';
};

const SchoolRow = ({
  school: { name, level, rating, distanceMiles },
  display,
}) => (
  <Row gap={12}>
    <Ring
      accessible
      role="img"
      aria-label={rating ? `Rated ${rating} of 10` : 'Not rated'}
      size={48}
      thickness={5}
      share={rating / 10}
      tone={toneOfRating(rating)}
    >
      <AppText variant="section" allowFontScaling={false}>
        {rating ?? '–'}
      </AppText>
    </Ring>
    <Stack grow>
      <AppText variant="label">{name}</AppText>
      <AppText
        variant="caption"
        tone="muted"
      >{`${SCHOOL_LEVEL_LABELS[level]} school${rating ? '' : ' · Not rated'}`}</AppText>
    </Stack>
    <AppText variant="label" tone="muted">
      {display.distance(distanceMiles)}
    </AppText>
  </Row>
);

const SchoolsTab = () => {
  const { report, display } = useOpenReport();
  const [level, setLevel] = useState('all');
  if (!report.schools)
    return (
      <NotAvailable
        icon="school-outline"
        message="Ask the school district which schools serve this address."
      />
    );

  const schools = [...report.schools].sort(
    (a, b) => a.distanceMiles - b.distanceMiles,
  );
  const ratings = schools.map(school => school.rating).filter(Boolean);
  const average = sum(ratings) / ratings.length;
  const shown = schools.filter(
    school => level === 'all' || school.level === level,
  );

  return (
    <TabPage>
      <Card gap={4}>
        <Headline
          label="Nearby schools"
          figure={countOf(schools.length, 'school')}
          tone="text"
          isEstimate={isEstimate(report.sources.schools)}
          beside={
            ratings.length > 0 && (
              <Chip
                icon="star"
                title={`${formatNumber(average, 1)} / 10 on average`}
              />
            )
          }
        />
        <AppText tone="muted">{`The nearest is ${schools[0].name}, ${display.distance(schools[0].distanceMiles)} away.`}</AppText>
      </Card>
      <Segmented
        label="School level"
        options={FILTERS}
        value={level}
        onChange={setLevel}
      />
      <RuledCard>
        {shown.map((school, index) => (
          <SchoolRow key={index} school={school} display={display} />
        ))}
        {shown.length === 0 && (
          <AppText tone="muted">{`No ${level} school is listed nearby.`}</AppText>
        )}
      </RuledCard>
      <Banner icon="information-outline" message={SCHOOLS_NOTICE} />
      <SourceNote text={describeSchoolSource(report)} />
    </TabPage>
  );
};

export default SchoolsTab;
