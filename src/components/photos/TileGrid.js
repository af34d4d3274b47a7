import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN_WIDTH } from '../../constants/theme';

/** Lays its children out in equal cells, with more columns on a tablet. */
const TileGrid = ({ columns, aspectRatio = 1, children }) => {
  const isWide = useWindowDimensions().width >= COLUMN_WIDTH;
  const width = `${100 / (isWide ? Math.round(columns * 1.5) : columns)}%`;
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={[styles.cell, { width }]}>
          <View style={[styles.tile, { aspectRatio }]}>{child}</View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { padding: 4 },
  tile: { overflow: 'hidden', borderRadius: 12 },
});

export default TileGrid;
