import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {MAX_QUERY_LENGTH} from '../../core/wire/outings';
import {Page} from './Page';
import {TextField} from './TextField';

type Props<Item> = FlashListProps<Item> & {
  label: string;
  query: string;
  onQuery: (query: string) => void;
  onSubmit?: () => void;
};

/** A search field in the header, over its results. */
export function SearchPage<Item>({
  label,
  query,
  onQuery,
  onSubmit,
  ...list
}: Props<Item>) {
  return (
    <Page
      stacked
      title={
        <TextField
          autoFocus
          label={label}
          placeholder={label}
          enterKeyHint="search"
          maxLength={MAX_QUERY_LENGTH}
          value={query}
          onChangeText={onQuery}
          onSubmitEditing={onSubmit}
        />
      }>
      <FlashList
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{disabled: true}}
        {...list}
      />
    </Page>
  );
}
