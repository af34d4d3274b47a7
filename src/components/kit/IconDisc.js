import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../utils/theming';
import Icon from './Icon';

const IconDisc = ({ icon, tone = 'accent', size = 40 }) => {
  const backgroundColor = useTheme().fills[tone];
  return (
    <View
      style={[
        styles.disc,
        {
          width: size,
          height: size,
          borderRadius: size * 0.32,
          backgroundColor,
        },
      ]}
    >
      <Icon name={icon} tone={tone} size={Math.round(size * 0.54)} />
    </View>
  );
};

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});

export default IconDisc;
