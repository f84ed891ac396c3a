import {memo, type ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../../../contexts/ThemeContext';
import {TrackChart} from './TrackChart';
import {GROUND_Y, THUMB_OVERHANG} from './trackLayout';
import type {useScrub} from './useScrub';

const THUMB_MARGIN = 5;

type Props = ComponentProps<typeof TrackChart> & ReturnType<typeof useScrub>;

/** The chart and its thumb. The thumb moves through shared values, so a step renders none of it. */
export const ScrubbableTrack = memo(function ScrubbableTrack({
  gesture,
  thumbX,
  held,
  ...chart
}: Props) {
  const {colors} = useTheme();
  const width = chart.track.barWidth + 2 * THUMB_MARGIN;
  const place = useAnimatedStyle(() => ({
    transform: [{translateX: thumbX.get() - width / 2}],
  }));
  const grip = useAnimatedStyle(() => ({
    opacity: withTiming(held.get() ? 0.22 : 0, {duration: 100}),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>
        <TrackChart {...chart} />
        <Animated.View
          testID="time-thumb"
          style={[styles.thumb, {width, borderColor: colors.accent}, place]}>
          <Animated.View
            style={[styles.grip, {backgroundColor: colors.accent}, grip]}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  thumb: {
    position: 'absolute',
    top: 0,
    height: GROUND_Y + THUMB_OVERHANG,
    borderRadius: 8,
    borderWidth: 2.5,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  grip: {flex: 1},
});
