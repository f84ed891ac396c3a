import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SheetGround} from '../../components/SheetGround';
import {useTheme} from '../../contexts/ThemeContext';
import {useSteadyHeight} from './useSteadyHeight';

type Props = {
  label: string;
  testID: string;
  /** Changes when the sheet shows something else, which then starts at its top. */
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
  const [contentHeight, measure] = useSteadyHeight(contentKey);
  const height = Math.min(contentHeight, maxHeight);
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
          showsVerticalScrollIndicator={contentHeight > height}>
          <View key={contentKey} onLayout={measure}>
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
