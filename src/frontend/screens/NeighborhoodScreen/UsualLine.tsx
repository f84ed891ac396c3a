import {Path} from 'react-native-svg';
import {useTheme} from '../../contexts/ThemeContext';
import {linePath, type Points} from '../../lib/linePath';

export function UsualLine({points, testID}: {points: Points; testID?: string}) {
  const {colors} = useTheme();
  return (
    <Path
      d={linePath(points)}
      fill="none"
      stroke={colors.outline}
      strokeWidth={2}
      strokeDasharray="3 3"
      testID={testID}
    />
  );
}
