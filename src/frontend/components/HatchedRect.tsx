import {Path} from 'react-native-svg';
import {useTheme} from '../contexts/ThemeContext';

type Props = {
  x: number;
  y: number;
  width: number;
  height: number;
  testID?: string;
};

const SPACING = 5;

/** Stands where a chart has not enough data. */
export function HatchedRect({x, y, width, height, testID}: Props) {
  const {colors} = useTheme();
  let d = '';
  for (let reach = SPACING / 2; reach < width + height; reach += SPACING) {
    const [down, across] = [Math.min(reach, height), Math.min(reach, width)];
    d += `M${x + reach - down} ${y + down}L${x + across} ${y + reach - across}`;
  }
  return <Path d={d} stroke={colors.outline} strokeWidth={1} testID={testID} />;
}
