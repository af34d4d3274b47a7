import { countOf, formatNumber } from '@gablewise/core/format';
import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import {
  AppText,
  Icon,
  IconButton,
  Logo,
  Row,
  Stack,
  Touchable,
} from '../../components/kit';
import BrandPanel from '../../components/layout/BrandPanel';
import OptionSheet from '../../components/overlays/OptionSheet';
import { makeStyles } from '../../utils/theming';

const ORDERS = [
  { value: 'date', title: 'Date', detail: 'Newest first' },
  { value: 'value', title: 'Value', detail: 'Highest first' },
  { value: 'capRate', title: 'Cap rate', detail: 'Highest first' },
];

const tally = records => {
  const ready = records.filter(record => record.summary).length;
  const drafts = records.length - ready;
  const parts = [
    ready && `${formatNumber(ready)} ready`,
    drafts && countOf(drafts, 'draft'),
  ];
  return parts.filter(Boolean).join(' · ') || 'Start your first one';
};

const ReportsHeader = ({ records, sortBy, onSort }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const [isSorting, setIsSorting] = useState(false);
  const order = ORDERS.find(({ value }) => value === sortBy).title;

  return (
    <BrandPanel hasSkyline contentStyle={styles.banner}>
      <Row>
        <Logo size={30} />
        <AppText variant="figure" tone="white" grow numberOfLines={1}>
          Gablewise
        </AppText>
        <IconButton
          icon="bank-outline"
          label="Lenders"
          tone="white"
          fill="glass"
          onPress={() => navigation.navigate('Lenders')}
        />
        <IconButton
          icon="cog-outline"
          label="Settings"
          tone="white"
          fill="glass"
          onPress={() => navigation.navigate('Settings')}
        />
      </Row>
      <Row wrap justify="space-between">
        <Stack gap={2} style={styles.titles}>
          <AppText role="heading" variant="title" tone="white">
            Your reports
          </AppText>
          <AppText tone="white">{tally(records)}</AppText>
        </Stack>
        {records.length > 1 && (
          <Touchable
            label={`Sort by: ${order}`}
            onPress={() => setIsSorting(true)}
          >
            <Row gap={4} style={styles.sort}>
              <Icon name="swap-vertical" tone="white" size={16} />
              <AppText variant="tag" tone="white">
                {order}
              </AppText>
            </Row>
          </Touchable>
        )}
      </Row>
      {isSorting && (
        <OptionSheet
          title="Sort by"
          options={ORDERS}
          value={sortBy}
          onChange={onSort}
          onClose={() => setIsSorting(false)}
        />
      )}
    </BrandPanel>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  banner: { gap: 20, paddingHorizontal: 20, paddingTop: 18, paddingBottom: 48 },
  titles: { flexShrink: 1 },
  sort: {
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: colors.glass,
    backgroundColor: colors.gradientEnd,
  },
}));

export default memo(ReportsHeader);
