import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Row, Stack } from '../kit';

const FigureRow = ({ label, detail, figure, tone, isTotal }) => (
  <Row accessible gap={12}>
    <Stack grow>
      <AppText variant={isTotal ? 'section' : 'label'}>{label}</AppText>
      {detail && (
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
      )}
    </Stack>
    <AppText
      variant={isTotal ? 'section' : 'label'}
      tone={tone}
      align="right"
      style={styles.figure}
    >
      {figure}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({ figure: { maxWidth: '68%' } });

export default memo(FigureRow);
