import {useRef, useState, type ReactElement, type RefObject} from 'react';
import {Platform, StyleSheet} from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import type {FlatList} from 'react-native-gesture-handler';
import {withArrivals} from '../../../core/courses';
import {useTapPause} from '../../hooks/useTapPause';
import {StopRow} from './StopRow';
import type {useCourseDraft} from './useCourseDraft';

type Props = {
  draft: ReturnType<typeof useCourseDraft>;
  header: ReactElement;
  footer: ReactElement;
  /** Opens scrolled to its last stop. */
  atEnd: boolean;
};

/** Elsewhere a drag scrolls the page. */
const HANDLE_COLUMN = {right: 0, width: 60};

/**
 * The library measures rows from its container, and needs the scroll offset left out, as a
 * phone leaves it. A browser counts it in, so there rows wait to be measured from what scrolls.
 */
function useRowOrigin(list: RefObject<{getScrollableNode(): Node} | null>) {
  const onWeb = Platform.OS === 'web';
  const [ready, setReady] = useState(!onWeb);
  return {
    ready,
    onContainerLayout({containerRef}: {containerRef: RefObject<unknown>}) {
      if (onWeb)
        containerRef.current = list.current?.getScrollableNode().firstChild;
      setReady(true);
    },
  };
}

export function StopList({
  draft: {stops, stopList, departAt, setStay},
  header,
  footer,
  atEnd,
}: Props) {
  const list = useRef<FlatList<(typeof rows)[number]>>(null);
  const {ready, onContainerLayout} = useRowOrigin(list);
  const revealing = useRef(atEnd);
  const rows = withArrivals(stops, departAt).map((row, index) => ({
    ...row,
    index,
  }));
  useTapPause(stops.map(({key}) => key).join());

  function revealEnd(_width: number, height: number) {
    if (!revealing.current || !ready) return;
    revealing.current = false;
    list.current?.scrollToOffset({offset: height, animated: false});
  }

  return (
    <DraggableFlatList
      ref={list}
      onContainerLayout={onContainerLayout}
      onContentSizeChange={revealEnd}
      data={ready ? rows : []}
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
