import { View } from 'react-native';
import { makeStyles } from '../../utils/theming';
import AppText from './AppText';

const initialsOf = name =>
  name
    .split(' ', 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();

const Avatar = ({ name, size = 44 }) => (
  <View aria-hidden style={[useStyles().avatar, { width: size, height: size }]}>
    <AppText
      variant={size > 44 ? 'figure' : 'label'}
      tone="link"
      allowFontScaling={false}
    >
      {initialsOf(name)}
    </AppText>
  </View>
);

const useStyles = makeStyles(({ colors }) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 99,
    backgroundColor: colors.tint,
  },
}));

export default Avatar;
