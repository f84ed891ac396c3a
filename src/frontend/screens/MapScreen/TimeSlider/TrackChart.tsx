import {useIntl} from 'react-intl';
import Svg, {G, Line, Path, Rect} from 'react-native-svg';
import {hourOf, type Slot} from '../../../../core/seoulTime';
import {isNight} from '../../../../core/suggestions';
import {weekdayName} from '../../../../core/wording/timeWords';
import {ChartText} from '../../../components/ChartText';
import {HatchedRect} from '../../../components/HatchedRect';
import {useCity} from '../../../contexts/CityContext';
import {useTheme} from '../../../contexts/ThemeContext';
import type {Day} from '../../../stores/mapView';
import {sharedMessages} from '../../../wording/sharedMessages';
import {heightOf, type Bar} from './bars';
import {DayMarks} from './DayMarks';
import {LAST_STOP, STOPS} from './timeline';
import {TodayLine} from './TodayLine';
import {TrackBars} from './TrackBars';
import {trackLabels} from './trackLabels';
import {
  barWidthAt,
  BARS_HEIGHT,
  edgeOf,
  GROUND_Y,
  LANE_HEIGHT,
  middleOf,
  NOW_WIDTH,
  THUMB_OVERHANG,
  topOf,
  type Track,
} from './trackLayout';
import type {Stop} from './useStops';

const LABEL_SIZE = 12;

type Props = {
  track: Track;
  stops: Stop[];
  /** Marked across the bar of Now. */
  usual: Bar | null;
  day: Day;
  firstSlot: Slot;
  labelScale: number;
};

export function TrackChart({
  track,
  stops,
  usual,
  day,
  firstSlot,
  labelScale,
}: Props) {
  const intl = useIntl();
  const {colors} = useTheme();
  const {weekLoad, readingsLoad} = useCity();
  const fontSize = LABEL_SIZE * labelScale;
  const height = GROUND_Y + THUMB_OVERHANG + fontSize * 1.3;

  const hours = stops.slice(1);
  const columns = (include: (stop: Stop) => boolean | undefined) =>
    hours
      .map((stop, hour) =>
        include(stop)
          ? `M${edgeOf(track, hour)} ${LANE_HEIGHT - 1}h${track.pitch}V${GROUND_Y + 1}h${-track.pitch}z`
          : '',
      )
      .join('');
  const midnight = hours.findIndex(({slot}) => hourOf(slot ?? 0) === 0);
  // A track with no bar at all has a notice instead.
  const hatchable = (stop: number) =>
    stop === 0
      ? readingsLoad.status === 'loaded'
      : weekLoad.status === 'loaded' && hours.some(({bar}) => bar);
  const labels = trackLabels(track, firstSlot, day === 'next', fontSize, {
    now: intl.formatMessage(sharedMessages.now),
    weekday: weekday => weekdayName(intl, weekday),
  });
  const usualWidth = barWidthAt(track, 0) + 4;

  return (
    <Svg width={track.width} height={height} aria-hidden>
      <Rect
        x={5}
        width={NOW_WIDTH - 10}
        height={height}
        rx={10}
        fill={colors.sunken}
      />
      <Path
        d={columns(({slot}) => isNight(hourOf(slot ?? 0)))}
        fill={colors.night}
        testID="track-night"
      />
      {day === 'next' && (
        <Line
          x1={edgeOf(track, midnight)}
          x2={edgeOf(track, midnight)}
          y1={LANE_HEIGHT - 1}
          y2={GROUND_Y}
          stroke={colors.outline}
          testID="track-new-day"
        />
      )}
      {STOPS.filter(stop => !stops[stop]?.bar && hatchable(stop)).map(stop => (
        <HatchedRect
          key={stop}
          x={middleOf(track, stop) - barWidthAt(track, stop) / 2}
          y={topOf(0.5)}
          width={barWidthAt(track, stop)}
          height={BARS_HEIGHT / 2}
          testID={`track-hatched-${stop}`}
        />
      ))}
      <TrackBars track={track} stops={stops} />
      {usual && (
        <Line
          x1={middleOf(track, 0) - usualWidth / 2 - 6}
          x2={middleOf(track, 0) + usualWidth / 2 + 6}
          y1={topOf(heightOf(usual))}
          y2={topOf(heightOf(usual))}
          stroke={colors.text}
          strokeDasharray="3 2"
          testID="track-usual"
        />
      )}
      <Path
        d={columns(({closed}) => closed)}
        fill={colors.surface}
        opacity={0.65}
        testID="track-closed"
      />
      <DayMarks track={track} hours={hours} />
      <TodayLine track={track} hours={hours} />
      <Path
        d={`M${edgeOf(track, LAST_STOP) + 7} ${topOf(0.5) - 5}l4 5l-4 5`}
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeLinecap="round"
      />
      <G testID="track-labels">
        {labels.map(({stop, text, x, strong}) => (
          <ChartText
            key={stop}
            x={x}
            y={GROUND_Y + THUMB_OVERHANG + fontSize * 0.95}
            fontSize={fontSize}
            strong={strong}>
            {text}
          </ChartText>
        ))}
      </G>
    </Svg>
  );
}
