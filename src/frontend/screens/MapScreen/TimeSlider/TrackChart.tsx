import {useEffect, useMemo} from 'react';
import {useIntl} from 'react-intl';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Line, Path, Rect} from 'react-native-svg';
import {hourOf, type Slot} from '../../../../core/seoulTime';
import {isNight} from '../../../../core/suggestions';
import {ChartText} from '../../../components/ChartText';
import {HatchedRect} from '../../../components/HatchedRect';
import {useTheme} from '../../../contexts/ThemeContext';
import {sharedMessages} from '../../../wording/sharedMessages';
import {LEVEL_SWATCHES} from '../../../lib/theme';
import {weekdayName} from '../../../wording/timeWords';
import {heightOf, STACK, type Bars} from './bars';
import {slotAtStop, STOPS} from './timeline';
import {trackLabels} from './trackLabels';
import {
  BARS_HEIGHT,
  GROUND_Y,
  middleOf,
  partPath,
  THUMB_OVERHANG,
  type Track,
} from './trackLayout';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const PART_COUNT = STACK.length;
const LABEL_SIZE = 12;

function trackHeight(textScale: number): number {
  return GROUND_Y + THUMB_OVERHANG + LABEL_SIZE * 1.4 * textScale;
}

type Props = {
  track: Track;
  bars: Bars;
  firstSlot: Slot;
  nowSlot: Slot;
  crossesMidnight: boolean;
};

export function TrackChart({
  track,
  bars,
  firstSlot,
  nowSlot,
  crossesMidnight,
}: Props) {
  const intl = useIntl();
  const {colors, textScale} = useTheme();
  const {pitch, barWidth} = track;
  const fontSize = LABEL_SIZE * textScale;

  const shown = useMemo(
    () =>
      STOPS.map(stop =>
        stop === 0 ? bars.live : bars.week[slotAtStop(firstSlot, stop)],
      ),
    [bars, firstSlot],
  );
  const wanted = useMemo(
    () => shown.flatMap(bar => bar?.parts ?? STACK.map(() => 0)),
    [shown],
  );
  const heights = useSharedValue(wanted);
  useEffect(
    () => heights.set(withTiming(wanted, {duration: 320})),
    [heights, wanted],
  );

  const hourAt = (stop: number) => hourOf(slotAtStop(firstSlot, stop));
  const hours = STOPS.slice(1);
  const midnight = crossesMidnight
    ? hours.find(stop => hourAt(stop) === 0)
    : undefined;
  const nights = hours
    .filter(stop => isNight(hourAt(stop)))
    .map(
      stop =>
        `M${middleOf(track, stop) - pitch / 2} ${THUMB_OVERHANG}h${pitch}V${GROUND_Y}h${-pitch}z`,
    );
  const usual = bars.week[nowSlot];
  const labels = trackLabels(track, firstSlot, crossesMidnight, fontSize, {
    now: intl.formatMessage(sharedMessages.now),
    weekday: day => weekdayName(intl, day),
  });

  return (
    <Svg width={track.width} height={trackHeight(textScale)} aria-hidden>
      <Path d={nights.join('')} fill={colors.night} testID="track-night" />
      {midnight !== undefined && (
        <Line
          x1={middleOf(track, midnight) - pitch / 2}
          x2={middleOf(track, midnight) - pitch / 2}
          y1={THUMB_OVERHANG}
          y2={GROUND_Y}
          stroke={colors.outline}
          testID="track-new-day"
        />
      )}
      {STOPS.filter(stop => !shown[stop]).map(stop => (
        <HatchedRect
          key={stop}
          x={middleOf(track, stop) - barWidth / 2}
          y={GROUND_Y - BARS_HEIGHT / 2}
          width={barWidth}
          height={BARS_HEIGHT / 2}
          testID={`track-hatched-${stop}`}
        />
      ))}
      {usual && (
        <Rect
          x={middleOf(track, 0) - barWidth / 2 - 1.5}
          y={GROUND_Y - heightOf(usual) * BARS_HEIGHT}
          width={barWidth + 3}
          height={heightOf(usual) * BARS_HEIGHT}
          rx={2.5}
          fill="none"
          stroke={colors.muted}
          testID="track-usual"
        />
      )}
      {STACK.map((level, part) => (
        <BarParts
          key={level}
          track={track}
          heights={heights}
          part={part}
          level={level}
        />
      ))}
      {labels.map(({stop, text, x, strong}) => (
        <ChartText
          key={stop}
          x={x}
          y={GROUND_Y + THUMB_OVERHANG + fontSize}
          fontSize={fontSize}
          strong={strong}>
          {text}
        </ChartText>
      ))}
    </Svg>
  );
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
