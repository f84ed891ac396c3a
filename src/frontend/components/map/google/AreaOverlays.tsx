import {memo, useMemo} from 'react';
import {Circle, Polygon, Polyline} from 'react-native-maps';
import {hasDot} from '../../../../core/hitTest';
import type {Area} from '../../../lib/area';
import {LEVEL_SWATCHES} from '../../../lib/theme';
import {CLEAR} from '../circles';
import {hatchLines} from '../hatching';
import {dotRadiusMetres, type SceneArea} from '../scene';
import {toCoordinate, toCoordinates, toPolygons} from './coordinates';

// Polygons and dots are never remounted or reordered, and no zIndex ever changes:
// Android ignores a polygon's zIndex, and on iOS a change makes it vanish.
export const LAYERS = {hatching: 1, dots: 2, marks: 3};

export const AreaPolygons = memo(function AreaPolygons({
  area,
  paint,
}: SceneArea) {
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
  paint,
  metresPerDp,
}: SceneArea & {metresPerDp: number}) {
  const shown = hasDot(area, metresPerDp);
  return (
    <Circle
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

export const AreaHatching = memo(function AreaHatching({area}: {area: Area}) {
  return hatchLines(area.polygon).map((line, index) => (
    <Polyline
      key={index}
      coordinates={toCoordinates(line)}
      strokeColor={LEVEL_SWATCHES.none.edge}
      strokeWidth={1}
      zIndex={LAYERS.hatching}
      tappable={false}
      testID={`hatching-${area.id}`}
    />
  ));
});
