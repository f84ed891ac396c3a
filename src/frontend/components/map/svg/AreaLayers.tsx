import {memo, useMemo} from 'react';
import {hasDot} from '../../../../core/hitTest';
import {toWorld} from '../camera';
import {hatchLines} from '../hatching';
import {dotRadiusMetres, type SceneArea} from '../scene';
import {linePath, shapePath} from './paths';
import {Circle, Path} from './shapes';

const AreaShape = memo(function AreaShape({area, paint}: SceneArea) {
  const outline = useMemo(() => shapePath(area.polygon), [area]);
  return (
    <>
      <Path
        d={outline}
        fill={paint.fill}
        fillRule="evenodd"
        stroke={paint.edge}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
        testID={`area-${area.id}`}
        {...{dataSet: {level: paint.level}}}
      />
      {paint.level === 'none' && (
        <Path
          d={hatchLines(area.polygon).map(linePath).join('')}
          stroke={paint.edge}
          vectorEffect="non-scaling-stroke"
          testID={`hatching-${area.id}`}
        />
      )}
    </>
  );
});

const AreaDot = memo(function AreaDot({
  area,
  paint,
  metresPerDp,
}: SceneArea & {metresPerDp: number}) {
  const {x, y} = toWorld(area.centroid);
  return (
    <Circle
      cx={x}
      cy={y}
      r={dotRadiusMetres(paint, metresPerDp)}
      fill={paint.dotFill}
      stroke={paint.edge}
      strokeWidth={metresPerDp}
      testID={`dot-${area.id}`}
    />
  );
});

export const AreaShapes = memo(function AreaShapes({
  areas,
}: {
  areas: SceneArea[];
}) {
  return areas.map(each => <AreaShape key={each.area.id} {...each} />);
});

export const AreaDots = memo(function AreaDots({
  areas,
  metresPerDp,
}: {
  areas: SceneArea[];
  metresPerDp: number;
}) {
  return areas.map(
    each =>
      hasDot(each.area, metresPerDp) && (
        <AreaDot key={each.area.id} {...each} metresPerDp={metresPerDp} />
      ),
  );
});
