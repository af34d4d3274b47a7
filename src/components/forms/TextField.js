import { useState } from 'react';
import { StyleSheet } from 'react-native';
import BareInput from './BareInput';
import FieldFrame from './FieldFrame';

const TextField = ({ label, icon, error, half, onBlur, ...props }) => {
  const [isFocused, setIsFocused] = useState(false);
  const blur = () => {
    setIsFocused(false);
    onBlur?.();
  };
  return (
    <FieldFrame
      label={label}
      icon={icon}
      error={error}
      half={half}
      isFocused={isFocused}
    >
      <BareInput
        label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error}
        style={props.multiline && styles.lines}
        onFocus={() => setIsFocused(true)}
        onBlur={blur}
        {...props}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  lines: {
    minHeight: 96,
    paddingTop: 14,
    paddingBottom: 14,
    verticalAlign: 'top',
  },
});

export default TextField;
