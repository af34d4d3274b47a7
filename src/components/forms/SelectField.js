import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../kit';
import OptionSheet from '../overlays/OptionSheet';
import FieldFrame from './FieldFrame';

const SelectField = ({ label, icon, error, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);
  const chosen =
    options.find(option => option.value === value)?.title ?? 'Choose';
  return (
    <FieldFrame label={label} icon={icon} error={error} isFocused={isOpen}>
      <Touchable
        label={`${label}: ${chosen}`}
        style={styles.choice}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      >
        <AppText variant="input" tone={value ? 'text' : 'muted'} grow>
          {chosen}
        </AppText>
        <Icon name="chevron-down" tone="muted" />
      </Touchable>
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  choice: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
  },
});

export default SelectField;
