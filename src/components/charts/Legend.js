import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../utils/theming';
import { AppText, Row } from '../kit';

const Legend = ({ entries }) => {
  const { colors } = useTheme();
  return (
    <Row gap={14} wrap justify="center" style={styles.legend}>
      {entries.map(({ label, tone, isLine }) => (
        <Row key={label} gap={6} style={styles.entry}>
          <View
            style={[
              styles.swatch,
              isLine && styles.line,
              { backgroundColor: colors[tone] },
            ]}
          />
          <AppText variant="caption" tone="muted">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  legend: { rowGap: 4 },
  entry: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 5 },
  line: { width: 14, height: 3 },
});

export default Legend;
