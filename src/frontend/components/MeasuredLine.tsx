import {G, Path} from 'react-native-svg';
import {useTheme} from '../contexts/ThemeContext';
import {linePath, type Points} from '../lib/linePath';

type Props = {points: Points; weight?: number; testID?: string};

/** What was measured is always solid ink with a dot for each hour, cut out of what it crosses. */
export function MeasuredLine({points, weight = 2, testID}: Props) {
  const {colors} = useTheme();
  const line = linePath(points);
  const dots = points.map(at => (at ? `M${at.x} ${at.y}h0.01` : '')).join('');
  return (
    line !== '' && (
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={line} stroke={colors.surface} strokeWidth={weight + 2} />
        <Path d={line} stroke={colors.text} strokeWidth={weight} />
        <Path
          d={dots}
          stroke={colors.text}
          strokeWidth={2.8 * weight}
          testID={testID}
        />
      </G>
    )
  );
}
