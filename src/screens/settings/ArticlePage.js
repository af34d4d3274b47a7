import { AppText, RuledCard } from '../../components/kit';
import Page from '../../components/layout/Page';
import PageHeader from '../../components/layout/PageHeader';

const ArticlePage = ({ title, subtitle, sections }) => (
  <Page header={<PageHeader title={title} subtitle={subtitle} />}>
    {sections.map(section => (
      <RuledCard key={section.title} icon={section.icon} title={section.title}>
        {section.points.map(point => (
          <AppText key={point}>{point}</AppText>
        ))}
      </RuledCard>
    ))}
  </Page>
);

export default ArticlePage;
