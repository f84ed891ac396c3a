import {Path} from 'react-native-svg';
import {LEVEL_SWATCHES} from '../lib/theme';

type Props = {points: {x: number; y: number}[]; testID?: string};

/** A small arrow standing on each point: a usually calm hour that has been busy. */
export function UnsteadyMarks({points, testID}: Props) {
  const {fill, edge} = LEVEL_SWATCHES.busy;
  return (
    points.length > 0 && (
      <Path
        d={points.map(({x, y}) => `M${x - 3} ${y}l3 -5l3 5z`).join('')}
        fill={fill}
        stroke={edge}
        strokeWidth={0.6}
        testID={testID}
      />
    )
  );
}
