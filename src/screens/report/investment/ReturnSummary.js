import {
  describeAssumptions,
  describeReturns,
  markAsUsers,
} from '@gablewise/core/investmentText';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { AppText, Card, Row } from '../../../components/kit';
import { Headline } from '../../../components/report';
import { useLiveReturns } from '../../../hooks/useAssumptions';
import { makeStyles, toneOfSign } from '../../../utils/theming';

const LONGEST_HALF_TILE = 9;

const ReturnTile = memo(({ label, text, aside, explanation, tone, isWide }) => (
  <Card accessible gap={2} style={useStyles()[isWide ? 'wideTile' : 'tile']}>
    <AppText variant="tag" tone="muted">
      {label}
    </AppText>
    <AppText
      variant={text.length > 7 && !isWide ? 'figure' : 'title'}
      tone={tone}
    >
      {text}
    </AppText>
    {aside && (
      <AppText variant="tag" tone="link">
        {aside}
      </AppText>
    )}
    <AppText variant="caption" tone="muted">
      {explanation}
    </AppText>
  </Card>
));

const ReturnSummary = ({ report, display, dragged, isInSight }) => {
  const styles = useStyles();
  const returns = useLiveReturns(report, dragged, isInSight);
  const {
    monthlyRent,
    monthlyPayment,
    monthlyExpenses,
    monthlyVacancy,
    monthlyCashFlow,
  } = returns;
  const uses = Object.entries({
    monthlyPayment,
    monthlyExpenses,
    monthlyVacancy,
    monthlyCashFlow,
  }).filter(([, amount]) => amount > 0);
  const { money } = display;
  const typed = useMemo(
    () =>
      describeAssumptions(report, display).filter(
        ({ originalText }) => originalText,
      ),
    [report, display],
  );

  return (
    <>
      <Card gap={8}>
        <Headline
          isEstimate
          label="Monthly cash flow"
          figure={money(monthlyCashFlow)}
          tone={toneOfSign(Math.round(monthlyCashFlow))}
        />
        <View style={styles.bar}>
          {uses.map(([use, amount]) => (
            <View key={use} style={[styles[use], { flexGrow: amount }]} />
          ))}
        </View>
        <AppText variant="caption" tone="muted">
          {`Rent ${money(monthlyRent)}, less mortgage ${money(monthlyPayment)}, expenses ${money(monthlyExpenses)} and vacancy ${money(monthlyVacancy)}`}
        </AppText>
      </Card>
      <Row gap={12} align="stretch" wrap>
        {describeReturns(returns, display).map(
          ({ value, aside, ...figure }, index) => {
            const original = typed.find(
              ({ label }) => label === figure.label,
            )?.originalText;
            return (
              <ReturnTile
                key={figure.label}
                {...figure}
                aside={original ? markAsUsers(original) : aside}
                tone={value < 0 || index > 1 ? toneOfSign(value) : 'text'}
                isWide={money(monthlyRent).length > LONGEST_HALF_TILE}
              />
            );
          },
        )}
      </Row>
    </>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  tile: { flexGrow: 1, flexBasis: '45%', padding: 14, paddingRight: 8 },
  wideTile: { width: '100%' },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 10,
    overflow: 'hidden',
    borderRadius: 5,
  },
  monthlyPayment: { backgroundColor: colors.accent },
  monthlyExpenses: { backgroundColor: colors.amber },
  monthlyVacancy: { backgroundColor: colors.muted },
  monthlyCashFlow: { backgroundColor: colors.good },
}));

export default ReturnSummary;
