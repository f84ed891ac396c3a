import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg, {G} from 'react-native-svg';

import {useTheme} from '../../../contexts/ThemeContext';
import type {MapRendererProps} from '../MapRenderer';
import {AreaDots, AreaShapes} from './AreaLayers';
import {BaseLayer} from './BaseLayer';
import {Cells, Dimming, Outline, UserDot} from './MarkLayers';
import {AreaNames, DistrictNames} from './NameLayers';
import {useFrame} from './useFrame';
import {useMapGestures} from './useMapGestures';

export function SvgMap(props: MapRendererProps) {
  const {
    scene,
    viewport: {width, height},
    onUserMove,
  } = props;
  const {colors} = useTheme();

  const [frame, control] = useFrame(props);
  const {gesture, surface} = useMapGestures(control, props);

  const {left, top, metresPerDp} = frame;
  const world = `scale(${1 / metresPerDp}) translate(${-left} ${-top})`;
  const size = {width, height};

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={onUserMove ? 'none' : 'pan-y'}>
      <View
        ref={surface}
        collapsable={false}
        aria-hidden
        style={[styles.surface, {backgroundColor: colors.mapOutside}]}>
        {/* Separate drawings, so that recolouring the areas does not lay out the names again. */}
        <Svg {...size} style={styles.layer}>
          <G transform={world}>
            <BaseLayer />
          </G>
          <DistrictNames frame={frame} {...size} />
        </Svg>
        <Svg {...size} style={styles.layer}>
          <G transform={world}>
            <AreaShapes areas={scene.areas} />
            <AreaDots areas={scene.areas} metresPerDp={metresPerDp} />
            {scene.spotlight && <Dimming area={scene.spotlight} />}
            {scene.outlined && (
              <Outline area={scene.outlined} color={scene.outlineColor} />
            )}
            <Cells scene={scene} metresPerDp={metresPerDp} />
            {scene.user && (
              <UserDot position={scene.user} metresPerDp={metresPerDp} />
            )}
          </G>
        </Svg>
        {onUserMove && (
          <Svg {...size} style={styles.layer}>
            <AreaNames
              dimmed={scene.spotlight !== null}
              frame={frame}
              {...size}
            />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: {...StyleSheet.absoluteFill, overflow: 'hidden', userSelect: 'none'},
  layer: {position: 'absolute'},
});
