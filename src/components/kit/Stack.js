import { StyleSheet, View } from 'react-native';

const Stack = ({ gap, align, grow, style, ...props }) => (
  <View
    style={[{ gap, alignItems: align }, grow && styles.grow, style]}
    {...props}
  />
);

const styles = StyleSheet.create({ grow: { flex: 1 } });

export default Stack;
