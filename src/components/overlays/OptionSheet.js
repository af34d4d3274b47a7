import { useState } from 'react';
import { FlatList } from 'react-native';
import { fold, matcherFor } from '../../utils/search';
import SearchField from '../forms/SearchField';
import { EmptyState, Icon, ListRow } from '../kit';
import Overlay from './Overlay';
import Sheet from './Sheet';

const MOST_WITHOUT_SEARCH = 8;

/** Picks one of `options`: [{value, title, detail}]. */
const OptionSheet = ({
  title,
  subtitle,
  options,
  value,
  onChange,
  onClose,
}) => {
  const [query, setQuery] = useState('');
  const isLong = options.length > MOST_WITHOUT_SEARCH;
  const isMatch = matcherFor(query);
  const chosenFirst = [...options].sort(
    (a, b) => (b.value === value) - (a.value === value),
  );

  const renderOption = option => (
    <ListRow
      key={option.value}
      role="radio"
      aria-checked={option.value === value}
      title={option.title}
      detail={option.detail}
      tone={option.value === value ? 'link' : 'text'}
      trailing={option.value === value && <Icon name="check" tone="link" />}
      onPress={() => {
        onChange(option.value);
        onClose();
      }}
    />
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <Sheet
        title={title}
        subtitle={subtitle}
        isTall={isLong}
        onClose={onClose}
      >
        {isLong ? (
          <>
            <SearchField label="Search" value={query} onChangeText={setQuery} />
            <FlatList
              data={chosenFirst.filter(option =>
                isMatch(fold(Object.values(option).join(' '))),
              )}
              keyExtractor={option => option.title}
              initialNumToRender={20}
              keyboardShouldPersistTaps="handled"
              renderItem={({ item }) => renderOption(item)}
              ListEmptyComponent={
                <EmptyState
                  icon="magnify"
                  title="Nothing matches"
                  message="Check the spelling."
                />
              }
            />
          </>
        ) : (
          options.map(renderOption)
        )}
      </Sheet>
    </Overlay>
  );
};

export default OptionSheet;
