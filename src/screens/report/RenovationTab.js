import { countOf } from '@gablewise/core/format';
import { PRIORITY_LABELS } from '@gablewise/core/labels';
import {
  budgetedItems,
  byPriority,
  formatCostRange,
  PRIORITY_TONES,
  totalCost,
} from '@gablewise/core/renovation';
import { describeSource } from '@gablewise/core/sourceText';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Chip,
  Icon,
  IconDisc,
  Row,
  RuledCard,
  Stack,
  Touchable,
} from '../../components/kit';
import {
  FigureRow,
  Headline,
  NotAvailable,
  SourceNote,
  TabPage,
} from '../../components/report';
import { useOpenReport } from '../../hooks/useOpenReport';
import { useWorkspace } from '../../hooks/useStores';
import PhotoLink from './PhotoLink';

const RenovationCard = ({ item, display, isBudgeted, onToggle }) => (
  <RuledCard>
    <Row gap={12} align="flex-start">
      <Stack grow gap={4} align="flex-start">
        <Chip
          title={`${PRIORITY_LABELS[item.priority]} priority`}
          tone={PRIORITY_TONES[item.priority]}
        />
        <AppText role="heading" aria-level={2} variant="section">
          {item.item}
        </AppText>
        <AppText tone="muted">{item.basis}</AppText>
      </Stack>
      {item.photoId ? (
        <PhotoLink photoId={item.photoId} />
      ) : (
        <IconDisc icon="hammer-wrench" size={60} />
      )}
    </Row>
    <Touchable
      role="checkbox"
      label={`Budget for ${item.item}, ${formatCostRange(item, display)}`}
      aria-checked={isBudgeted}
      style={styles.tick}
      onPress={onToggle}
    >
      <Row>
        <AppText variant="section" tone="link" grow>
          {formatCostRange(item, display)}
        </AppText>
        <AppText variant="tag" tone="muted">
          Budget
        </AppText>
        <Icon
          name={isBudgeted ? 'checkbox-marked' : 'checkbox-blank-outline'}
          tone={isBudgeted ? 'button' : 'muted'}
          size={26}
        />
      </Row>
    </Touchable>
  </RuledCard>
);

const RenovationTab = () => {
  const { report, display } = useOpenReport();
  const { library } = useWorkspace();
  const items = report.renovationItems;
  if (!items)
    return (
      <NotAvailable
        icon="hammer-wrench"
        message="No work could be priced from these photos. An inspector may still find some."
      />
    );

  const budget = budgetedItems(report);
  const toggle = item => {
    const chosen = budget.includes(item)
      ? budget.filter(other => other !== item)
      : [...budget, item];
    library.edit(report.id, { budgetItems: chosen.map(({ id }) => id) });
  };

  return (
    <TabPage>
      <RuledCard>
        <Headline
          isEstimate
          label="All suggested work"
          figure={formatCostRange(totalCost(items), display)}
        />
        <FigureRow
          label="Your budget"
          detail={
            budget.length > 0
              ? `${budget.length} of ${countOf(items.length, 'item')}`
              : 'Tick the items you would do'
          }
          figure={formatCostRange(totalCost(budget), display)}
          tone="link"
        />
      </RuledCard>
      {byPriority(items).map(item => (
        <RenovationCard
          key={item.id}
          item={item}
          display={display}
          isBudgeted={budget.includes(item)}
          onToggle={() => toggle(item)}
        />
      ))}
      <SourceNote
        text={`${describeSource(report.sources.renovationItems)} Get quotes before you rely on these costs.`}
      />
    </TabPage>
  );
};

const styles = StyleSheet.create({ tick: { marginVertical: -8 } });

export default RenovationTab;
