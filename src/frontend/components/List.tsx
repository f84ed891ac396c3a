import {FlashList, type FlashListProps} from '@shopify/flash-list';
import {useTapPause} from '../hooks/useTapPause';

/** A page's rows. One that moves into another's place does not take a second tap meant for that. */
export function List<Item>(props: FlashListProps<Item>) {
  useTapPause(props.data?.length);
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // Otherwise a row added at the top is scrolled out of sight.
      maintainVisibleContentPosition={{disabled: true}}
      {...props}
    />
  );
}
