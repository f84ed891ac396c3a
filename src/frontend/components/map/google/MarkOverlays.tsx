import {memo} from 'react';
import {Circle, Polygon} from 'react-native-maps';
import type {Area} from '../../../lib/area';
import {CLEAR, type SceneCircle} from '../circles';
import {DIM_COLOR} from '../scene';
import {LAYERS} from './AreaOverlays';
import {toCoordinate, toCoordinates, toPolygons} from './coordinates';

// prettier-ignore
const ALL_KOREA = toCoordinates([[120, 30], [135, 30], [135, 45], [120, 45], [120, 30]]);

/** Key it by its area: iOS tells holes apart by their vertex count alone. */
export const Dimming = memo(function Dimming({area}: {area: Area}) {
  const polygons = toPolygons(area.polygon);
  const dimmed = [
    {
      coordinates: ALL_KOREA,
      holes: polygons.map(polygon => polygon.coordinates),
    },
    // The area's own holes lie outside it too.
    ...polygons
      .flatMap(polygon => polygon.holes)
      .map(coordinates => ({coordinates, holes: []})),
  ];
  return dimmed.map((polygon, index) => (
    <Polygon
      key={index}
      {...polygon}
      fillColor={DIM_COLOR}
      strokeColor={CLEAR}
      zIndex={LAYERS.marks}
      tappable={false}
      testID="map-dimming"
    />
  ));
});

export const Outline = memo(function Outline({
  area,
  color,
}: {
  area: Area;
  color: string;
}) {
  return toPolygons(area.polygon).map((polygon, part) => (
    <Polygon
      key={part}
      {...polygon}
      fillColor={CLEAR}
      strokeColor={color}
      strokeWidth={2.5}
      zIndex={LAYERS.marks}
      tappable={false}
    />
  ));
});

export function Circles({
  circles,
  metresPerDp,
}: {
  circles: SceneCircle[];
  metresPerDp: number;
}) {
  return circles.map(
    ({id, center, metres, dp, fill, edge, edgeWidth}, order) => (
      <Circle
        key={id}
        center={toCoordinate(center)}
        radius={metres + dp * metresPerDp}
        fillColor={fill}
        strokeColor={edge}
        strokeWidth={edgeWidth}
        zIndex={LAYERS.marks + 1 + order}
        testID={id}
      />
    ),
  );
}
