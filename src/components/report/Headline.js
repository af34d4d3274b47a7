import { StyleSheet } from 'react-native';
import { AppText, Chip, Row, Stack } from '../kit';

const LONGEST_HERO = 13;

/** The answer with which a tab opens. */
const Headline = ({ label, figure, tone = 'accent', isEstimate, beside }) => (
  <Stack>
    <Row>
      <AppText variant="label" tone="muted" grow>
        {label}
      </AppText>
      {isEstimate && <Chip title="Estimate" />}
    </Row>
    <Row gap={10} wrap style={styles.figure}>
      <AppText
        variant={figure.length > LONGEST_HERO ? 'title' : 'hero'}
        tone={tone}
      >
        {figure}
      </AppText>
      {beside}
    </Row>
  </Stack>
);

const styles = StyleSheet.create({ figure: { rowGap: 2, minHeight: 40 } });

export default Headline;
