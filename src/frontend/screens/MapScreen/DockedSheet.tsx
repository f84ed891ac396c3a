import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SheetGround} from '../../components/SheetGround';
import {useTheme} from '../../contexts/ThemeContext';

type Props = {
  label: string;
  testID: string;
  /** While this stays the same the sheet only grows, so that the map holds still during a scrub. A new one starts at the top. */
  contentKey: string;
  maxHeight?: number;
  /** Lets a swipe down close it. */
  onClose?: () => void;
  children: ReactNode;
};

// At 100% the sheet's position is 0, which the library takes for none, and it never opens.
const FULLY_OPEN = ['99.99%'];

/** A sheet in a box of its own, as tall as its content: two of them cannot overlap. */
export function DockedSheet({
  label,
  testID,
  contentKey,
  maxHeight = Infinity,
  onClose,
  children,
}: Props) {
  const {colors} = useTheme();
  const [content, setContent] = useState({key: contentKey, height: 1});
  const height = Math.min(content.height, maxHeight);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  useEffect(() => {
    scroller.current?.scrollTo({y: 0, animated: false});
  }, [contentKey]);

  return (
    <View
      role="region"
      aria-label={label}
      testID={testID}
      style={[styles.box, {height}]}>
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        snapPoints={FULLY_OPEN}
        enableDynamicSizing={false}
        animateOnMount={false}
        enableOverDrag={false}
        // Otherwise the library pads the content, and a focused button can scroll it out of place.
        overDragResistanceFactor={0}
        enableContentPanningGesture={onClose !== undefined}
        enablePanDownToClose={onClose !== undefined}
        handleComponent={null}
        backgroundComponent={SheetGround}
        onClose={onClose}>
        <BottomSheetScrollView
          ref={scroller}
          persistentScrollbar
          showsVerticalScrollIndicator={content.height > height}>
          <View
            key={contentKey}
            onLayout={({nativeEvent: {layout}}) =>
              setContent(known =>
                layout.height === 0 ||
                (known.key === contentKey && known.height >= layout.height)
                  ? known
                  : {key: contentKey, height: layout.height},
              )
            }>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      <View style={[styles.frame, {borderColor: colors.border}]} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {borderRadius: 20, overflow: 'hidden'},
  frame: {
    ...StyleSheet.absoluteFill,
    borderRadius: 20,
    borderWidth: 1,
    pointerEvents: 'none',
  },
});
