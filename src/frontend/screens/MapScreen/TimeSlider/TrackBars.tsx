import {useEffect, useMemo} from 'react';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {Path} from 'react-native-svg';
import {LEVEL_SWATCHES} from '../../../lib/theme';
import {STACK} from './bars';
import {partPath, type Track} from './trackLayout';
import type {Stop} from './useStops';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const PART_COUNT = STACK.length;

/** One path for each level. The bars grow into those of another day or place. */
export function TrackBars({track, stops}: {track: Track; stops: Stop[]}) {
  const wanted = useMemo(
    () => stops.flatMap(({bar}) => bar?.parts ?? STACK.map(() => 0)),
    [stops],
  );
  const heights = useSharedValue(wanted);
  useEffect(
    () => heights.set(withTiming(wanted, {duration: 320})),
    [heights, wanted],
  );
  return STACK.map((level, part) => (
    <BarParts
      key={level}
      track={track}
      heights={heights}
      part={part}
      level={level}
    />
  ));
}

type PartsProps = {
  track: Track;
  heights: SharedValue<number[]>;
  part: number;
  level: (typeof STACK)[number];
};

function BarParts({track, heights, part, level}: PartsProps) {
  const {fill, edge} = LEVEL_SWATCHES[level];
  const outline = useAnimatedProps(() => ({
    d: partPath(track, heights.get(), PART_COUNT, part),
  }));
  return (
    <AnimatedPath
      animatedProps={outline}
      fill={fill}
      stroke={edge}
      strokeWidth={0.4}
      testID={`track-bars-${level}`}
    />
  );
}
