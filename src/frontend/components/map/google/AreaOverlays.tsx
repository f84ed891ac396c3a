import {memo, useMemo} from 'react';
import {Polygon, Polyline} from 'react-native-maps';
import type {Area} from '../../../lib/area';
import {LEVEL_SWATCHES} from '../../../lib/theme';
import {CLEAR} from '../circles';
import {hatchLines} from '../hatching';
import {dotRadiusMetres, type Paints} from '../paints';
import {useIsHatched, usePaint} from '../usePaint';
import {toCoordinate, toCoordinates, toPolygons} from './coordinates';
import {DpCircle} from './DpCircle';

// Polygons and dots are never reordered, and no zIndex ever changes:
// Android ignores a polygon's zIndex, and on iOS a change makes it vanish.
export const LAYERS = {ground: 1, lines: 3, dots: 4, marks: 5};

type Props = {area: Area; paints: Paints};

export const AreaPolygons = memo(function AreaPolygons({area, paints}: Props) {
  const paint = usePaint(paints, area.id);
  const polygons = useMemo(() => toPolygons(area.polygon), [area]);
  return polygons.map((polygon, part) => (
    <Polygon
      key={part}
      {...polygon}
      fillColor={paint.fill}
      strokeColor={paint.edge}
      strokeWidth={1}
      tappable={false}
      testID={`area-${area.id}`}
    />
  ));
});

export const AreaDot = memo(function AreaDot({
  area,
  paints,
  shown,
  metresPerDp,
}: Props & {shown: boolean; metresPerDp: number}) {
  const paint = usePaint(paints, area.id);
  return (
    <DpCircle
      center={toCoordinate(area.centroid)}
      radius={dotRadiusMetres(paint, metresPerDp)}
      fillColor={shown ? paint.dotFill : CLEAR}
      strokeColor={shown ? paint.edge : CLEAR}
      strokeWidth={1}
      zIndex={LAYERS.dots}
      testID={`dot-${area.id}`}
    />
  );
});

export const AreaHatching = memo(function AreaHatching({area, paints}: Props) {
  if (!useIsHatched(paints, area.id)) return null;
  return hatchLines(area.polygon).map((line, index) => (
    <Polyline
      key={index}
      coordinates={toCoordinates(line)}
      strokeColor={LEVEL_SWATCHES.none.edge}
      strokeWidth={1}
      zIndex={LAYERS.lines}
      tappable={false}
      testID={`hatching-${area.id}`}
    />
  ));
});
