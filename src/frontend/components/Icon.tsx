import {memo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../contexts/ThemeContext';
import type {Colors} from '../lib/theme';
import ICON_PATHS from './iconPaths.json';

/** To add one of Ionicons: `npm run generate:icons -- NAME`. */
export type IconName = keyof typeof ICON_PATHS;

export const Icon = memo(function Icon({
  name,
  tone = 'text',
  size = 22,
}: {
  name: IconName;
  tone?: keyof Colors;
  size?: number;
}) {
  const {colors} = useTheme();
  return (
    <View aria-hidden style={{pointerEvents: 'none'}}>
      <Svg width={size} height={size} viewBox="0 0 512 512">
        <Path d={ICON_PATHS[name]} fill={colors[tone]} />
      </Svg>
    </View>
  );
});
