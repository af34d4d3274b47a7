import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../utils/theming';
import Icon from './Icon';
import Touchable from './Touchable';

/** The disc may be small; what can be tapped never is. */
const IconButton = ({
  icon,
  tone = 'text',
  fill,
  size = 44,
  style,
  ...props
}) => {
  const disc = {
    width: size,
    height: size,
    backgroundColor: useTheme().colors[fill],
  };
  return (
    <Touchable
      style={[styles.centered, props.disabled && styles.disabled, style]}
      {...props}
    >
      <View style={[styles.centered, disc]}>
        <Icon name={icon} tone={tone} size={size < 36 ? 17 : 24} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  centered: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 99,
  },
  disabled: { opacity: 0.3 },
});

export default IconButton;
