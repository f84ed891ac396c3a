import {memo} from 'react';
import type {Area} from '../../../lib/area';
import {toWorld} from '../camera';
import type {SceneCircle} from '../circles';
import {DIM_COLOR} from '../scene';
import {shapePath} from './paths';
import {Circle, Path} from './shapes';

const FAR = 300_000;
const EVERYWHERE = `M${-FAR} ${-FAR}H${FAR}V${FAR}H${-FAR}Z`;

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

export function Circles({
  circles,
  metresPerDp,
}: {
  circles: SceneCircle[];
  metresPerDp: number;
}) {
  return circles.map(({id, center, metres, dp, fill, edge, edgeWidth}) => {
    const {x, y} = toWorld(center);
    return (
      <Circle
        key={id}
        cx={x}
        cy={y}
        r={metres + dp * metresPerDp}
        fill={fill}
        stroke={edge}
        strokeWidth={edgeWidth * metresPerDp}
        testID={id}
      />
    );
  });
}
