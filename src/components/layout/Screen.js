import { useIsFocused } from '@react-navigation/native';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { makeStyles, useTheme } from '../../utils/theming';

/** The root of every screen. Edge to edge, neither platform resizes for the keyboard. */
const Screen = ({ isBlack, hasPlainTop, children }) => {
  const styles = useStyles();
  const { isDark } = useTheme();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, isBlack && styles.black]}
    >
      {useIsFocused() && (
        <StatusBar
          barStyle={hasPlainTop && !isDark ? 'dark-content' : 'light-content'}
        />
      )}
      {children}
    </KeyboardAvoidingView>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  black: { backgroundColor: colors.black },
}));

export default Screen;
