import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { AppText, Card, IconDisc, Row, Stack } from '../kit';

const FIGURE_CHARACTER_WIDTH = 11;
const TILE_PADDING = 10;

const StatTile = memo(({ icon, figure, label, caption, flexBasis }) => (
  <Card accessible gap={8} style={[styles.tile, { flexBasis }]}>
    <IconDisc icon={icon} size={34} />
    <Stack gap={1}>
      <AppText variant="figure" style={styles.figure}>
        {figure ?? '–'}
      </AppText>
      <AppText variant="tag" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="caption" tone="muted">
        {figure == null ? 'Not available' : caption}
      </AppText>
    </Stack>
  </Card>
));

/** Side by side, until the longest figure needs more room. A null figure is missing. */
const StatTiles = ({ tiles }) => {
  const longest = Math.max(
    5,
    ...tiles.map(({ figure }) => figure?.length ?? 0),
  );
  const flexBasis =
    longest * FIGURE_CHARACTER_WIDTH * useWindowDimensions().fontScale +
    2 * TILE_PADDING;
  return (
    <Row gap={10} align="stretch" wrap>
      {tiles.map(tile => (
        <StatTile key={tile.label} flexBasis={flexBasis} {...tile} />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 12, paddingRight: 2 },
  figure: { letterSpacing: -0.6 },
  label: { letterSpacing: -0.1 },
});

export default StatTiles;
