import {StyleSheet} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../../../contexts/ThemeContext';
import {OWN_LAYER} from '../../../platform/ownLayer';
import {
  barWidthAt,
  GROUND_Y,
  LANE_HEIGHT,
  THUMB_OVERHANG,
  type Track,
} from './trackLayout';
import type {Thumb} from './useThumb';

const MARGIN = 4;

/** It moves through shared values, so a step does not render it. */
export function ThumbMark({
  track,
  thumb: {x, held},
  underLane,
}: {
  track: Track;
  thumb: Thumb;
  /** Keeps clear of the marks above one place's bars. */
  underLane: boolean;
}) {
  const {colors} = useTheme();
  const width = barWidthAt(track, 0) + 2 * MARGIN;
  const top = underLane ? LANE_HEIGHT - 3 : 0;
  const height = GROUND_Y + THUMB_OVERHANG - top;
  const place = useAnimatedStyle(() => ({
    transform: [{translateX: x.get() - width / 2}],
  }));
  const grip = useAnimatedStyle(() => ({
    opacity: withTiming(held.get() ? 0.22 : 0, {duration: 100}),
  }));

  return (
    <Animated.View
      testID="time-thumb"
      style={[
        styles.thumb,
        {top, width, height, borderColor: colors.accent},
        place,
      ]}>
      <Animated.View
        style={[styles.grip, {backgroundColor: colors.accent}, grip]}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  thumb: {
    ...OWN_LAYER,
    position: 'absolute',
    borderRadius: 8,
    borderWidth: 2,
    pointerEvents: 'none',
  },
  grip: {flex: 1, borderRadius: 6},
});
