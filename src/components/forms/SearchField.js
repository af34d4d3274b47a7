import { useState } from 'react';
import { makeStyles } from '../../utils/theming';
import { Icon, IconButton, Row } from '../kit';
import BareInput from './BareInput';

const SearchField = ({ label, value, onChangeText }) => {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row gap={10} style={[styles.search, isFocused && styles.focused]}>
      <Icon name="magnify" size={22} />
      <BareInput
        label={label}
        placeholder={label}
        returnKeyType="search"
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          tone="muted"
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  );
};

const useStyles = makeStyles(({ colors, shadows }) => ({
  search: {
    minHeight: 50,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: 20,
    borderWidth: 1.5,
    borderColor: colors.tint,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  focused: { borderColor: colors.accent },
}));

export default SearchField;
