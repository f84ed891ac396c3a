import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useTheme} from '../../../contexts/ThemeContext';
import {OWN_LAYER} from '../../../platform/ownLayer';
import type {Frame} from '../frame';
import type {MapRendererProps} from '../MapRenderer';
import {Names} from './Names';
import {OVERDRAW} from './overdraw';
import {Picture} from './Picture';
import {useLiveFrame} from './useLiveFrame';
import {useMapGestures} from './useMapGestures';

const GROUND: Frame = {left: 0, top: 0, metresPerDp: 20};

/** Moves what was drawn for one frame to where it belongs in another. */
function transformBetween(from: Frame, to: Frame) {
  'worklet';
  return {
    transform: [
      {translateX: (from.left - to.left) / to.metresPerDp},
      {translateY: (from.top - to.top) / to.metresPerDp},
      {scale: from.metresPerDp / to.metresPerDp},
    ],
  };
}

/**
 * React lays the picture on the ground, and the UI thread moves the ground. Neither
 * transform depends on the other, so a new picture never jumps, whenever it arrives.
 */
export function SvgMap(props: MapRendererProps) {
  const {scene, viewport, onUserMove} = props;
  const {colors} = useTheme();
  const control = useLiveFrame(props);
  const {gesture, surface} = useMapGestures(control, props);
  const {live} = control;
  const moved = useAnimatedStyle(
    () => transformBetween(GROUND, live.get()),
    [live],
  );

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={onUserMove ? 'none' : 'pan-y'}>
      <View
        ref={surface}
        collapsable={false}
        aria-hidden
        style={[styles.surface, {backgroundColor: colors.mapOutside}]}>
        <Animated.View testID="map-ground" style={[styles.layer, moved]}>
          <View style={[styles.layer, transformBetween(scene.frame, GROUND)]}>
            <Picture
              scene={scene}
              width={viewport.width}
              height={viewport.height}
              overdraw={onUserMove ? OVERDRAW : 0}
            />
            <Names scene={scene} live={live} />
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: {...StyleSheet.absoluteFill, overflow: 'hidden', userSelect: 'none'},
  layer: {
    ...StyleSheet.absoluteFill,
    ...OWN_LAYER,
    pointerEvents: 'none',
    transformOrigin: 'top left',
  },
});
