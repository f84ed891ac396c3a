import {memo} from 'react';
import {useTheme} from '../../../contexts/ThemeContext';
import {softRingPath} from './paths';
import {CITY_OUTLINE, RIVER} from './schematic';
import {Path} from './shapes';

const cityPath = softRingPath(CITY_OUTLINE);
const riverPath = softRingPath(RIVER);

export const BaseLayer = memo(function BaseLayer() {
  const {colors} = useTheme();
  return (
    <>
      <Path d={cityPath} fill={colors.mapLand} stroke={colors.border} />
      <Path d={riverPath} fill={colors.mapWater} />
    </>
  );
});
