import {memo} from 'react';
import {Circle, Polygon} from 'react-native-maps';
import type {LatLng} from '../../../../core/geometry';
import type {Area} from '../../../lib/area';
import {CELL_OUTLINES, DIM_COLOR, USER_DOT, type Scene} from '../scene';
import {CLEAR, LAYERS} from './AreaOverlays';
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

export function Cells({
  scene: {cells, selectedCell},
  metresPerDp,
}: {
  scene: Scene;
  metresPerDp: number;
}) {
  return (
    <>
      {cells.map(({id, center, radiusMetres, fill, edge}) => (
        <Circle
          key={id}
          center={toCoordinate(center)}
          radius={radiusMetres}
          fillColor={fill}
          strokeColor={edge}
          zIndex={LAYERS.marks + 1}
          testID={`cell-${id}`}
        />
      ))}
      {selectedCell &&
        CELL_OUTLINES.map(({color, offset, width}) => (
          <Circle
            key={color}
            center={toCoordinate(selectedCell.center)}
            radius={selectedCell.radiusMetres + offset * metresPerDp}
            fillColor={CLEAR}
            strokeColor={color}
            strokeWidth={width}
            zIndex={LAYERS.marks + 2}
            testID="selected-cell-outline"
          />
        ))}
    </>
  );
}

export const UserDot = memo(function UserDot({
  position,
  metresPerDp,
}: {
  position: LatLng;
  metresPerDp: number;
}) {
  const placed = {center: toCoordinate(position), zIndex: LAYERS.marks + 3};
  return (
    <>
      <Circle
        {...placed}
        radius={USER_DOT.haloRadius * metresPerDp}
        fillColor={USER_DOT.halo}
        strokeColor={CLEAR}
      />
      <Circle
        {...placed}
        radius={USER_DOT.radius * metresPerDp}
        fillColor={USER_DOT.fill}
        strokeColor={USER_DOT.edge}
        strokeWidth={2.5}
        testID="user-position"
      />
    </>
  );
});
