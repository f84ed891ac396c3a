import {memo} from 'react';
import {Path} from 'react-native-svg';
import {useTheme} from '../../../contexts/ThemeContext';
import {softRingPath} from './paths';
import {CITY_OUTLINE, RIVER} from './schematic';

const cityPath = softRingPath(CITY_OUTLINE);
const riverPath = softRingPath(RIVER);

export const BaseLayer = memo(function BaseLayer() {
  const {colors} = useTheme();
  return (
    <>
      <Path
        d={cityPath}
        fill={colors.mapLand}
        stroke={colors.border}
        vectorEffect="non-scaling-stroke"
      />
      <Path d={riverPath} fill={colors.mapWater} />
    </>
  );
});
