import {memo, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {OWN_LAYER} from '../../../platform/ownLayer';
import {STATIONS_WITHIN_METRES_PER_DP} from '../labels/bearings';
import type {Scene} from '../scene';
import {AreaDots, AreaShapes} from './AreaLayers';
import {BaseLayer} from './BaseLayer';
import {
  Circles,
  CoveredOutlines,
  Dimming,
  Leaders,
  Outline,
} from './MarkLayers';
import {G} from './shapes';
import {FarSubway, NearSubway} from './Subway';

type Props = {scene: Scene; width: number; height: number; overdraw: number};

/** Its children draw in metres, with strokes 1 dp wide unless they say otherwise. */
function Sheet({
  scene,
  width,
  height,
  overdraw,
  children,
}: Props & {children: ReactNode}) {
  const {left, top, metresPerDp} = scene.frame;
  return (
    <View style={[styles.sheet, {left: -overdraw, top: -overdraw}]}>
      <Svg width={width + 2 * overdraw} height={height + 2 * overdraw}>
        <G
          transform={`translate(${overdraw} ${overdraw}) scale(${1 / metresPerDp}) translate(${-left} ${-top})`}
          strokeWidth={metresPerDp}
          strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** Two sheets, so that recolouring the areas does not draw the base again. */
export const Picture = memo(function Picture(props: Props) {
  const {scene, width, height} = props;
  const {frame, areas, paints, selected} = scene;
  const {metresPerDp} = frame;
  const near = metresPerDp <= STATIONS_WITHIN_METRES_PER_DP;
  return (
    <>
      <Sheet {...props}>
        <BaseLayer />
        {!near && <FarSubway metresPerDp={metresPerDp} />}
      </Sheet>
      <Sheet {...props}>
        <AreaShapes areas={areas} paints={paints} selected={selected} />
        {near && <NearSubway frame={frame} width={width} height={height} />}
        {selected && <CoveredOutlines scene={scene} selected={selected} />}
        <AreaDots scene={scene} />
        <Leaders scene={scene} />
        {selected && scene.spotlit && <Dimming area={selected} />}
        {selected && <Outline area={selected} metresPerDp={metresPerDp} />}
        <Circles circles={scene.circles} metresPerDp={metresPerDp} />
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  sheet: {position: 'absolute', ...OWN_LAYER},
});
