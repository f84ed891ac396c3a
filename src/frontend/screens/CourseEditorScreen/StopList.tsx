import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {withArrivals} from '../../../core/courses';
import {useTapPause} from '../../hooks/useTapPause';
import {StopRow} from './StopRow';
import type {useCourseDraft} from './useCourseDraft';

type Props = {
  draft: ReturnType<typeof useCourseDraft>;
  header: ReactElement;
  footer: ReactElement;
};

/** Elsewhere a drag scrolls the page. */
const HANDLE_COLUMN = {right: 0, width: 60};

export function StopList({
  draft: {stops, stopList, departAt, setStay},
  header,
  footer,
}: Props) {
  const rows = withArrivals(stops, departAt).map((row, index) => ({
    ...row,
    index,
  }));
  useTapPause(stops.map(({key}) => key).join());
  return (
    <DraggableFlatList
      data={rows}
      keyExtractor={row => row.stop.key}
      containerStyle={styles.list}
      dragHitSlop={HANDLE_COLUMN}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onDragEnd={({from, to}) => from !== to && stopList.move(from, to)}
      renderItem={({item: {stop, arrival, index}, drag, isActive}) => (
        <StopRow
          stop={stop}
          index={index}
          last={index === rows.length - 1}
          arrival={arrival}
          departAt={departAt}
          dragged={isActive}
          onDrag={drag}
          onMove={to => stopList.move(index, to)}
          onStay={minutes => setStay(index, minutes)}
          onRemove={() => stopList.remove(index)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({list: {flex: 1}});
