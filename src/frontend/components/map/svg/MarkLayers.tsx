import {memo, useMemo} from 'react';
import {useTheme} from '../../../contexts/ThemeContext';
import type {Area} from '../../../lib/area';
import {PALETTES} from '../../../lib/theme';
import {toWorld} from '../camera';
import type {SceneCircle} from '../circles';
import {DIM_COLOR, isUnder, leaderLines, type Scene} from '../scene';
import {linePath, shapePath} from './paths';
import {Circle, Path} from './shapes';

const FAR = 150_000;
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
  metresPerDp,
}: {
  area: Area;
  metresPerDp: number;
}) {
  const {colors} = useTheme();
  const outline = useMemo(() => shapePath(area.polygon), [area]);
  return (
    <Path
      d={outline}
      fill="none"
      stroke={colors.text}
      strokeWidth={2.5 * metresPerDp}
      testID="selected-area"
    />
  );
});

/** The smaller areas under the selected one, which a tap can still pick. */
export function CoveredOutlines({
  scene,
  selected,
}: {
  scene: Scene;
  selected: Area;
}) {
  const {metresPerDp} = scene.frame;
  const covered = scene.areas.filter(
    area => area.areaM2 < selected.areaM2 && isUnder(area, selected),
  );
  return (
    <Path
      d={covered.map(area => shapePath(area.polygon)).join('')}
      fill="none"
      stroke={PALETTES.light.text}
      strokeOpacity={0.45}
      strokeDasharray={`${3 * metresPerDp} ${3 * metresPerDp}`}
    />
  );
}

export function Leaders({scene}: {scene: Scene}) {
  const {colors} = useTheme();
  return (
    <Path
      d={leaderLines(scene).map(linePath).join('')}
      fill="none"
      stroke={colors.text}
      strokeOpacity={0.65}
    />
  );
}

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
