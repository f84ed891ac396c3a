import {memo, useMemo} from 'react';
import {Polygon} from 'react-native-maps';
import {useTheme} from '../../../contexts/ThemeContext';
import type {Area} from '../../../lib/area';
import {CLEAR, type SceneCircle} from '../circles';
import type {Paints} from '../paints';
import {DIM_COLOR} from '../scene';
import {usePaint} from '../usePaint';
import {LAYERS} from './AreaOverlays';
import {toCoordinate, toCoordinates, toPolygons} from './coordinates';
import {DpCircle} from './DpCircle';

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

/** A copy of the selected area on bare ground, added last so that nothing covers it. */
export const Raised = memo(function Raised({
  area,
  paints,
  filled,
}: {
  area: Area;
  paints: Paints;
  filled: boolean;
}) {
  const {colors} = useTheme();
  const {fill} = usePaint(paints, area.id);
  const polygons = useMemo(() => toPolygons(area.polygon), [area]);
  const coats = filled ? [colors.mapLand, fill] : [CLEAR];
  return coats.flatMap((color, coat) =>
    polygons.map((polygon, part) => (
      <Polygon
        key={`${coat} ${part}`}
        {...polygon}
        fillColor={color}
        strokeColor={colors.text}
        strokeWidth={2.5}
        zIndex={LAYERS.ground + coat}
        tappable={false}
        testID="selected-area"
      />
    )),
  );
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
      <DpCircle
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
