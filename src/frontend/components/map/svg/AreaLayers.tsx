import {memo, useMemo} from 'react';
import {useTheme} from '../../../contexts/ThemeContext';
import type {Area} from '../../../lib/area';
import {LEVEL_SWATCHES} from '../../../lib/theme';
import {toWorld} from '../camera';
import {hatchLines} from '../hatching';
import type {Paints} from '../paints';
import type {Scene} from '../scene';
import {useIsHatched} from '../usePaint';
import {dotLook, shapeLook, type Look} from './looks';
import {linePath, shapePath} from './paths';
import {Circle, Path} from './shapes';
import {usePaintedProps} from './usePaintedProps';

type Props = {area: Area; paints: Paints};

function Hatching({area, paints}: Props) {
  const hatched = useIsHatched(paints, area.id);
  return (
    hatched && (
      <Path
        d={hatchLines(area.polygon).map(linePath).join('')}
        stroke={LEVEL_SWATCHES.none.edge}
        testID={`hatching-${area.id}`}
      />
    )
  );
}

const AreaShape = memo(function AreaShape({area, paints}: Props) {
  const outline = useMemo(() => shapePath(area.polygon), [area]);
  return (
    <>
      <Path
        d={outline}
        fillRule="evenodd"
        testID={`area-${area.id}`}
        {...usePaintedProps(paints, area.id, shapeLook)}
      />
      <Hatching area={area} paints={paints} />
    </>
  );
});

const AreaDot = memo(function AreaDot({
  area,
  paints,
  look,
}: Props & {look: Look}) {
  const {x, y} = toWorld(area.centroid);
  return (
    <Circle
      cx={x}
      cy={y}
      testID={`dot-${area.id}`}
      {...usePaintedProps(paints, area.id, look)}
    />
  );
});

function selectedLast(areas: readonly Area[], selected: Area | null) {
  return [...areas].sort(
    (a, b) => Number(a === selected) - Number(b === selected),
  );
}

/** The selected area lies on bare ground over the rest, so that its colour is its own. */
export const AreaShapes = memo(function AreaShapes({
  areas,
  paints,
  selected,
}: Pick<Scene, 'areas' | 'paints' | 'selected'>) {
  const {colors} = useTheme();
  return selectedLast(areas, selected).flatMap(area => [
    area === selected && (
      <Path
        key="ground"
        d={shapePath(area.polygon)}
        fill={colors.mapLand}
        fillRule="evenodd"
      />
    ),
    <AreaShape key={area.id} area={area} paints={paints} />,
  ]);
});

export function AreaDots({scene}: {scene: Scene}) {
  const {areas, paints, dottedIds, selected, frame} = scene;
  const look = useMemo(() => dotLook(frame.metresPerDp), [frame.metresPerDp]);
  return selectedLast(areas, selected)
    .filter(area => dottedIds.has(area.id))
    .map(area => (
      <AreaDot key={area.id} area={area} paints={paints} look={look} />
    ));
}
