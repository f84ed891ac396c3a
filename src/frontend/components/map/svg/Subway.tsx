import {memo} from 'react';
import {STATIONS, SUBWAY_LINES} from '../../../../core/subway';
import {useTheme} from '../../../contexts/ThemeContext';
import {toWorld, type WorldPoint} from '../camera';
import type {Frame} from '../frame';
import {STATION_RADIUS_DP} from '../labels/bearings';
import {curvesThrough, pair} from './paths';
import {Path} from './shapes';

/** Everyone knows the city by the ring of line 2. */
const RING_LINE = 'Line 2';
/** Further than any piece of track strays from its two stations. */
const REACH_METRES = 4000;

const TRACKS = SUBWAY_LINES.flatMap(line =>
  line.runs.flatMap((run, index) =>
    curvesThrough(run.map(toWorld), run[0] === run.at(-1)).map(curve => ({
      ...curve,
      ring: line.name === RING_LINE && index === 0,
    })),
  ),
);
const STOPS = STATIONS.map(toWorld);

const pathOf = (tracks: typeof TRACKS) => tracks.map(({path}) => path).join('');
const RING_PATH = pathOf(TRACKS.filter(({ring}) => ring));
const OTHERS_PATH = pathOf(TRACKS.filter(({ring}) => !ring));

/** Far out, the whole network lies under the areas. */
export const FarSubway = memo(function FarSubway({
  metresPerDp,
}: {
  metresPerDp: number;
}) {
  const {colors} = useTheme();
  const line = {fill: 'none', stroke: colors.mapSubway};
  return (
    <>
      <Path
        {...line}
        d={OTHERS_PATH}
        strokeOpacity={0.32}
        strokeWidth={(metresPerDp > 50 ? 0.8 : 1.1) * metresPerDp}
        testID="subway"
      />
      <Path
        {...line}
        d={RING_PATH}
        strokeOpacity={0.55}
        strokeWidth={1.6 * metresPerDp}
      />
    </>
  );
});

/** Close up, the tracks nearby and their stations lie over the areas. */
export const NearSubway = memo(function NearSubway({
  frame: {left, top, metresPerDp},
  width,
  height,
}: {
  frame: Frame;
  width: number;
  height: number;
}) {
  const {colors} = useTheme();
  const isNear = ({x, y}: WorldPoint) =>
    x > left - REACH_METRES &&
    x < left + width * metresPerDp + REACH_METRES &&
    y > top - REACH_METRES &&
    y < top + height * metresPerDp + REACH_METRES;
  const r = Math.round(STATION_RADIUS_DP * metresPerDp);
  const stops = STOPS.filter(isNear).map(
    ({x, y}) =>
      `M${pair({x: x - r, y})}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`,
  );
  return (
    <>
      <Path
        d={pathOf(TRACKS.filter(({from, to}) => isNear(from) || isNear(to)))}
        fill="none"
        stroke={colors.mapSubway}
        strokeOpacity={0.42}
        strokeWidth={1.6 * metresPerDp}
        testID="subway"
      />
      <Path
        d={stops.join('')}
        fill={colors.mapLand}
        stroke={colors.mapSubway}
        strokeWidth={1.4 * metresPerDp}
        testID="stations"
      />
    </>
  );
});
