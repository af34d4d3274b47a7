import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../../constants/theme';
import { useIsKeyboardOpen } from '../../utils/keyboard';
import FormScroll from './FormScroll';
import Screen from './Screen';

/** A header, scrolling content and a footer that stays above the keyboard. */
const Page = ({ header, footer, children }) => {
  const { bottom } = useSafeAreaInsets();
  const foot = { paddingBottom: 16 + (useIsKeyboardOpen() ? 0 : bottom) };
  return (
    <Screen>
      {header}
      <FormScroll contentStyle={[styles.content, !footer && foot]}>
        {children}
      </FormScroll>
      {footer && <View style={[styles.footer, foot]}>{footer}</View>}
    </Screen>
  );
};

const styles = StyleSheet.create({
  content: { gap: 14, padding: 16 },
  footer: { ...COLUMN, gap: 8, paddingHorizontal: 16, paddingTop: 10 },
});

export default Page;
