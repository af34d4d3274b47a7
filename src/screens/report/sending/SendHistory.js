import { formatDayAndTime } from '@gablewise/core/format';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  Chip,
  Divider,
  Row,
  SectionTitle,
  Stack,
} from '../../../components/kit';
import { useShares } from '../../../hooks/useShares';
import { useIsOnline, useWorkspace } from '../../../hooks/useStores';

const STATUS_CHIPS = {
  queued: { title: 'Queued', icon: 'clock-outline', tone: 'caution' },
  sent: { title: 'Sent', icon: 'check', tone: 'good' },
  failed: { title: 'Failed', icon: 'alert-circle-outline', tone: 'danger' },
  cancelled: { title: 'Cancelled', tone: 'neutral' },
};

const explain = ({ status, errorMessage, isCancelling }, isOnline) => {
  if (status === 'sent' && isCancelling)
    return 'It had gone before you cancelled.';
  if (status !== 'queued') return errorMessage;
  if (isCancelling) return 'Cancelling, unless it has already gone.';
  return isOnline ? 'On its way.' : 'Will send when online';
};

const SendHistory = ({ reportId, onRetry }) => {
  const { services, lenders, shares, sending } = useWorkspace();
  const { all, newlyFailed } = useShares(reportId);
  const isOnline = useIsOnline();
  useEffect(() =>
    newlyFailed.forEach(({ id }) => shares.change(id, { isSeen: true })),
  );
  if (all.length === 0) return null;

  const renderShare = share => {
    const { id, lender, lenderId, status } = share;
    const note = explain(share, isOnline);
    const isLatest = all.find(other => other.lenderId === lenderId) === share;
    // The saved lender comes first: the user may have corrected the address since.
    const retry = () =>
      onRetry(lenders.get(lenderId) ?? { id: lenderId, ...lender });
    return (
      <Row key={id} align="flex-start">
        <Stack grow align="flex-start">
          <AppText variant="label">{lender.name}</AppText>
          <AppText variant="caption" tone="muted">
            {lender.email}
          </AppText>
          <AppText variant="caption" tone="muted">
            {formatDayAndTime(share.sentAt ?? share.createdAt, services.now())}
          </AppText>
          {note && (
            <AppText
              variant="caption"
              tone={status === 'failed' ? 'danger' : 'text'}
            >
              {note}
            </AppText>
          )}
          {status === 'queued' && !share.isCancelling && (
            <Button
              compact
              kind="plain"
              title="Cancel send"
              style={styles.action}
              onPress={() => sending.cancel(id)}
            />
          )}
          {status === 'failed' && isLatest && (
            <Button
              compact
              kind="plain"
              title="Try again"
              style={styles.action}
              onPress={retry}
            />
          )}
        </Stack>
        <Chip {...STATUS_CHIPS[status]} />
      </Row>
    );
  };

  return (
    <>
      <Divider />
      <SectionTitle icon="history" title="Sends" />
      {all.map(renderShare)}
    </>
  );
};

const styles = StyleSheet.create({
  action: { marginLeft: -4, marginBottom: -8 },
});

export default SendHistory;
