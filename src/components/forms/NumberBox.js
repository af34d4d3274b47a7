import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { FONTS } from '../../constants/theme';
import { makeStyles } from '../../utils/theming';
import { AppText, Row } from '../kit';
import BareInput from './BareInput';

const DIGIT_WIDTH = 10.5;
// The decimal pad of iOS has no minus sign.
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
});

const NumberBox = ({
  unit,
  isUnitFirst,
  allowsMinus,
  isInvalid,
  value,
  onBlur,
  ...props
}) => {
  const styles = useStyles();
  // Its width holds while typing: Android selects the whole text again on a resize.
  const [lengthAtFocus, setLengthAtFocus] = useState(null);
  const isFocused = lengthAtFocus !== null;
  const width =
    Math.max(isUnitFirst ? 8 : 4.8, lengthAtFocus ?? value.length) *
    DIGIT_WIDTH *
    useWindowDimensions().fontScale;
  const unitText = (
    <AppText variant="label" tone="muted" style={styles.unit}>
      {unit}
    </AppText>
  );
  return (
    <Row
      gap={4}
      style={[
        styles.box,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {isUnitFirst && unitText}
      <BareInput
        aria-invalid={isInvalid}
        keyboardType={allowsMinus ? SIGNED_KEYBOARD : 'decimal-pad'}
        returnKeyType="done"
        selectTextOnFocus
        maxLength={20}
        value={value}
        style={[styles.input, { width }]}
        onFocus={() => setLengthAtFocus(value.length)}
        onBlur={() => {
          setLengthAtFocus(null);
          onBlur();
        }}
        {...props}
      />
      {!isUnitFirst && unitText}
    </Row>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  box: {
    maxWidth: '68%',
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: 12,
    borderColor: colors.border,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  unit: { flexShrink: 0 },
  input: { flexGrow: 0, fontFamily: FONTS.semibold, textAlign: 'right' },
}));

export default NumberBox;
