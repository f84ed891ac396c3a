import type {BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';

/** The library's own background tells screen readers that it is a slider. */
export function SheetGround({style}: BottomSheetBackgroundProps) {
  const {colors} = useTheme();
  return (
    <View style={[style, styles.ground, {backgroundColor: colors.surface}]} />
  );
}

const styles = StyleSheet.create({
  ground: {borderRadius: 20, pointerEvents: 'none'},
});
