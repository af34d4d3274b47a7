import { StyleSheet, View } from 'react-native';

const Row = ({
  gap = 8,
  align = 'center',
  justify,
  wrap,
  grow,
  style,
  ...props
}) => (
  <View
    style={[
      styles.row,
      {
        columnGap: gap,
        rowGap: gap,
        alignItems: align,
        justifyContent: justify,
      },
      wrap && styles.wrap,
      grow && styles.grow,
      style,
    ]}
    {...props}
  />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});

export default Row;
