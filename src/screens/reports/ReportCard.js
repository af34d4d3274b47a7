import { countOf, formatDay, formatPercent } from '@gablewise/core/format';
import { MIN_PHOTOS } from '@gablewise/core/limits';
import { cityLine, streetLine } from '@gablewise/core/property';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Chip,
  Icon,
  Row,
  Stack,
  Touchable,
} from '../../components/kit';
import { useDisplay } from '../../hooks/useDisplay';
import { useShares } from '../../hooks/useShares';
import { useStores } from '../../hooks/useStores';
import {
  addressOf,
  capRateOf,
  coverIdOf,
  dateOf,
  statusOf,
  titleOf,
} from '../../utils/reportRecord';
import { makeStyles } from '../../utils/theming';
import { openReport } from '../common/openReport';
import ReportPhoto from '../common/ReportPhoto';

const STATUS_CHIPS = {
  draft: { title: 'Draft', icon: 'pencil', tone: 'caution' },
  uploading: { title: 'Uploading', icon: 'cloud-upload-outline' },
  analyzing: { title: 'Analyzing', icon: 'creation' },
  ready: { title: 'Ready', icon: 'check', tone: 'good' },
  failed: { title: 'Failed', icon: 'alert-circle-outline', tone: 'danger' },
};

const nextStepOf = ({ status, property, photos }) => {
  if (status === 'failed') return 'Tap to retry';
  if (status !== 'draft') return 'See progress';
  if (!property) return 'Finish the address';
  const missing = MIN_PHOTOS - photos.length;
  return missing > 0
    ? `Add ${countOf(missing, photos.length ? 'more photo' : 'photo')}`
    : 'Ready to generate';
};

const LONGEST_PRICE = 11;

const priceOf = (value, { money, compactMoney }) =>
  money(value).length > LONGEST_PRICE ? compactMoney(value) : money(value);

const ReportCard = ({ record }) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const { now } = useStores().services;
  const { id, summary, draft, edits } = record;
  const display = useDisplay(summary?.currency);
  const { queued, newlyFailed } = useShares(id);
  const address = addressOf(record);
  const place = [edits.title && streetLine(address), cityLine(address)]
    .filter(Boolean)
    .join(', ');
  const capRate = capRateOf(record);

  return (
    <Touchable
      style={styles.card}
      onPress={() => openReport(navigation, record)}
    >
      <View style={styles.cover}>
        <ReportPhoto reportId={id} photoId={coverIdOf(record)} />
        <Chip {...STATUS_CHIPS[statusOf(record)]} />
      </View>
      <Stack grow gap={12} style={styles.words}>
        <Stack>
          <AppText variant="section" numberOfLines={2}>
            {titleOf(record)}
          </AppText>
          {place !== '' && (
            <Row gap={3}>
              <Icon name="map-marker" tone="muted" size={13} />
              <AppText variant="caption" tone="muted" numberOfLines={1}>
                {place}
              </AppText>
            </Row>
          )}
        </Stack>
        <Stack gap={2} align="flex-start">
          {summary ? (
            <Row gap={6} wrap style={styles.price}>
              <AppText variant="figure" tone="button">
                {priceOf(summary.keyMetrics.estimatedValue, display)}
              </AppText>
              <Chip title="Estimate" />
            </Row>
          ) : (
            <AppText variant="label" tone="link">
              {nextStepOf(draft)}
            </AppText>
          )}
          <AppText variant="caption" tone="muted">
            {capRate != null && `${formatPercent(capRate)} cap rate · `}
            {formatDay(dateOf(record), now())}
          </AppText>
          {queued.length > 0 && (
            <Chip title="Send queued" icon="clock-outline" tone="caution" />
          )}
          {newlyFailed.length > 0 && (
            <Chip
              title="Send failed"
              icon="email-alert-outline"
              tone="danger"
            />
          )}
        </Stack>
      </Stack>
    </Touchable>
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  card: {
    flexDirection: 'row',
    minHeight: 136,
    marginBottom: 14,
    borderRadius: 20,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  cover: {
    width: '39%',
    maxWidth: 220,
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: 8,
    overflow: 'hidden',
    borderTopLeftRadius: 20,
    borderBottomLeftRadius: 20,
  },
  words: { justifyContent: 'space-between', padding: 14, paddingRight: 10 },
  price: { rowGap: 0, maxWidth: '100%' },
}));

export default memo(ReportCard);
