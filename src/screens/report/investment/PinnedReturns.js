import { describeReturns } from '@gablewise/core/investmentText';
import { AppText, FadeIn, Row, Stack } from '../../../components/kit';
import { COLUMN } from '../../../constants/theme';
import { useLiveReturns } from '../../../hooks/useAssumptions';
import { makeStyles } from '../../../utils/theming';

const PinnedReturns = ({ report, display, dragged }) => {
  const styles = useStyles();
  const returns = useLiveReturns(report, dragged);
  const cashFlow = {
    label: 'Cash flow',
    value: returns.monthlyCashFlow,
    text: display.money(returns.monthlyCashFlow),
  };
  return (
    <FadeIn aria-hidden style={styles.strip}>
      <Row gap={0} style={COLUMN}>
        {[cashFlow, ...describeReturns(returns, display).slice(-2)].map(
          ({ label, value, text }) => (
            <Stack key={label} grow align="center">
              <AppText variant="caption" tone="muted" numberOfLines={1}>
                {label}
              </AppText>
              <AppText
                variant="section"
                tone={value < 0 ? 'danger' : 'text'}
                numberOfLines={1}
              >
                {text}
              </AppText>
            </Stack>
          ),
        )}
      </Row>
    </FadeIn>
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  strip: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: 8,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
}));

export default PinnedReturns;
