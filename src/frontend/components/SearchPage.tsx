import {useRef} from 'react';
import {FlatList, type FlatListProps} from 'react-native';
import {MAX_QUERY_LENGTH} from '../../core/wire/outings';
import {Page} from './Page';
import {TextField} from './TextField';

type Props<Item> = FlatListProps<Item> & {
  label: string;
  query: string;
  onQuery: (query: string) => void;
  onSubmit?: () => void;
};

/** A search field over its results. Not on FlashList, which throws when a key removes a row that it is measuring. */
export function SearchPage<Item>({
  label,
  query,
  onQuery,
  onSubmit,
  ...list
}: Props<Item>) {
  const results = useRef<FlatList<Item>>(null);
  return (
    <Page
      stacked
      title={
        <TextField
          autoFocus
          label={label}
          placeholder={label}
          autoCapitalize="none"
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={typed => {
            onQuery(typed);
            results.current?.scrollToOffset({offset: 0, animated: false});
          }}
          onSubmitEditing={onSubmit}
        />
      }>
      <FlatList
        ref={results}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={12}
        windowSize={5}
        {...list}
      />
    </Page>
  );
}
