import { useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '../../constants/theme';
import { useIsKeyboardOpen } from '../../utils/keyboard';
import Screen from './Screen';

const ROOM_FOR_LABEL = 56;

/** A header, scrolling content and a footer that stays above the keyboard. */
const Page = ({ header, footer, children }) => {
  const scroller = useRef(null);
  const content = useRef(null);
  const { bottom } = useSafeAreaInsets();
  const foot = { paddingBottom: 16 + (useIsKeyboardOpen() ? 0 : bottom) };

  // Runs when the keyboard has taken its share of the height.
  const revealFocusedInput = () =>
    Keyboard.isVisible() &&
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (x, y) => scroller.current?.scrollTo({ y: y - ROOM_FOR_LABEL }),
    );

  return (
    <Screen>
      {header}
      <ScrollView
        ref={scroller}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
        onLayout={revealFocusedInput}
      >
        <View
          ref={content}
          collapsable={false}
          style={[styles.content, !footer && foot]}
        >
          {children}
        </View>
      </ScrollView>
      {footer && <View style={[styles.footer, foot]}>{footer}</View>}
    </Screen>
  );
};

const styles = StyleSheet.create({
  scrolled: { flexGrow: 1 },
  content: { ...COLUMN, flexGrow: 1, gap: 14, padding: 16 },
  footer: { ...COLUMN, gap: 8, paddingHorizontal: 16, paddingTop: 10 },
});

export default Page;
