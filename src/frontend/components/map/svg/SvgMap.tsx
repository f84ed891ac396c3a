import {createContext, memo, use} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Svg, {G} from 'react-native-svg';
import {useTheme} from '../../../contexts/ThemeContext';
import type {MapControls, MapRendererProps} from '../MapRenderer';
import type {Scene} from '../scene';
import {AreaDots, AreaShapes} from './AreaLayers';
import {BaseLayer} from './BaseLayer';
import {Circles, Dimming, Outline} from './MarkLayers';
import {AreaNames, DistrictNames} from './NameLayers';
import {useFrame} from './useFrame';
import {useMapGestures} from './useMapGestures';

const SceneContext = createContext<Scene | null>(null);

/** The scene goes round the canvas, so that a new one leaves the gestures, base and names alone. */
export function SvgMap({scene, ...controls}: MapRendererProps) {
  return (
    <SceneContext value={scene}>
      <Canvas {...controls} dimmed={scene.spotlight !== null} />
    </SceneContext>
  );
}

const Canvas = memo(function Canvas({
  dimmed,
  ...controls
}: MapControls & {dimmed: boolean}) {
  const {colors} = useTheme();
  const [frame, frameControl] = useFrame(controls);
  const {gesture, surface} = useMapGestures(frameControl, controls);

  const {left, top, metresPerDp} = frame;
  const world = `scale(${1 / metresPerDp}) translate(${-left} ${-top})`;
  const size = {
    width: controls.viewport.width,
    height: controls.viewport.height,
  };
  const movable = controls.onUserMove !== undefined;

  // Separate drawings, so that recolouring the areas does not lay out the names again.
  return (
    <GestureDetector gesture={gesture} touchAction={movable ? 'none' : 'pan-y'}>
      <View
        ref={surface}
        collapsable={false}
        aria-hidden
        style={[styles.surface, {backgroundColor: colors.mapOutside}]}>
        <Svg {...size} style={styles.layer}>
          <G transform={world}>
            <BaseLayer />
          </G>
          <DistrictNames frame={frame} {...size} />
        </Svg>
        <Svg {...size} style={styles.layer}>
          <G transform={world}>
            <SceneLayers metresPerDp={metresPerDp} />
          </G>
        </Svg>
        {movable && (
          <Svg {...size} style={styles.layer}>
            <AreaNames dimmed={dimmed} frame={frame} {...size} />
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
});

const SceneLayers = memo(function SceneLayers({
  metresPerDp,
}: {
  metresPerDp: number;
}) {
  const scene = use(SceneContext);
  return (
    scene && (
      <>
        <AreaShapes areas={scene.areas} />
        <AreaDots areas={scene.areas} metresPerDp={metresPerDp} />
        {scene.spotlight && <Dimming area={scene.spotlight} />}
        {scene.outlined && (
          <Outline area={scene.outlined} color={scene.outlineColor} />
        )}
        <Circles circles={scene.circles} metresPerDp={metresPerDp} />
      </>
    )
  );
});

const styles = StyleSheet.create({
  surface: {...StyleSheet.absoluteFill, overflow: 'hidden', userSelect: 'none'},
  layer: {position: 'absolute'},
});
