import { useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
} from 'react-native';
import { COLUMN } from '../../constants/theme';

const ROOM_ABOVE_INPUT = 72;

/** A scrolling column that brings the focused input out from under the keyboard. */
const FormScroll = ({ contentStyle, children, ...props }) => {
  const scroller = useRef(null);
  const content = useRef(null);

  const revealFocusedInput = () =>
    Keyboard.isVisible() &&
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (x, y) => scroller.current?.scrollTo({ y: y - ROOM_ABOVE_INPUT }),
    );
  // iOS shrinks the screen before it reports the keyboard, and Android after.
  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedInput,
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
      onLayout={revealFocusedInput}
      {...props}
    >
      <View
        ref={content}
        collapsable={false}
        style={[COLUMN, styles.grow, contentStyle]}
      >
        {children}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });

export default FormScroll;
