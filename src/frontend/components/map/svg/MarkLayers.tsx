import {memo} from 'react';
import {Circle, Path} from 'react-native-svg';
import type {LatLng} from '../../../../core/geometry';
import type {Area} from '../../../lib/area';
import {toWorld} from '../camera';
import {CELL_OUTLINES, DIM_COLOR, USER_DOT, type Scene} from '../scene';
import {shapePath} from './paths';

const FAR = 300_000;
const EVERYWHERE = `M${-FAR} ${-FAR}H${FAR}V${FAR}H${-FAR}Z`;

function centredOn(point: LatLng) {
  const {x, y} = toWorld(point);
  return {cx: x, cy: y};
}

export const Dimming = memo(function Dimming({area}: {area: Area}) {
  return (
    <Path
      d={EVERYWHERE + shapePath(area.polygon)}
      fill={DIM_COLOR}
      fillRule="evenodd"
      testID="map-dimming"
    />
  );
});

export const Outline = memo(function Outline({
  area,
  color,
}: {
  area: Area;
  color: string;
}) {
  return (
    <Path
      d={shapePath(area.polygon)}
      fill="none"
      stroke={color}
      strokeWidth={2.5}
      strokeLinejoin="round"
      vectorEffect="non-scaling-stroke"
    />
  );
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
          {...centredOn(center)}
          r={radiusMetres}
          fill={fill}
          stroke={edge}
          strokeWidth={metresPerDp}
          testID={`cell-${id}`}
        />
      ))}
      {selectedCell &&
        CELL_OUTLINES.map(({color, offset, width}) => (
          <Circle
            key={color}
            {...centredOn(selectedCell.center)}
            r={selectedCell.radiusMetres + offset * metresPerDp}
            fill="none"
            stroke={color}
            strokeWidth={width * metresPerDp}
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
  return (
    <>
      <Circle
        {...centredOn(position)}
        r={USER_DOT.haloRadius * metresPerDp}
        fill={USER_DOT.halo}
      />
      <Circle
        {...centredOn(position)}
        r={USER_DOT.radius * metresPerDp}
        fill={USER_DOT.fill}
        stroke={USER_DOT.edge}
        strokeWidth={2.5 * metresPerDp}
        testID="user-position"
      />
    </>
  );
});
