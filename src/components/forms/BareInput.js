import { TextInput } from 'react-native';
import { FONTS, TOUCH_TARGET, TYPE } from '../../constants/theme';
import { makeStyles, useTheme } from '../../utils/theming';

const BareInput = ({ label, style, ...props }) => {
  const { colors, isDark } = useTheme();
  return (
    <TextInput
      aria-label={label}
      autoCorrect={false}
      maxFontSizeMultiplier={1.6}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      placeholderTextColor={colors.muted}
      style={[useStyles().input, style]}
      {...props}
    />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  input: {
    flexGrow: 1,
    flexShrink: 1,
    width: 0,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: FONTS.regular,
    fontSize: TYPE.input.fontSize,
    color: colors.text,
    // The box around the input shows its focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

export default BareInput;
