import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {shapeContains} from '../../../../core/geometry';
import {clamp} from '../../../lib/clamp';
import {OWN_LAYER} from '../../../platform/ownLayer';
import {pointAt, type Frame} from '../frame';
import {LabelView} from '../labels/LabelView';
import type {MapLabel} from '../labels/mapLabel';
import type {Scene} from '../scene';

/** Names ride along in a pan, and fade out in a zoom rather than swell. */
export function Names({scene, live}: {scene: Scene; live: SharedValue<Frame>}) {
  const {metresPerDp} = scene.frame;
  const fading = useAnimatedStyle(() => {
    const doublings = Math.abs(Math.log2(live.get().metresPerDp / metresPerDp));
    return {opacity: clamp(1.6 - 2 * doublings, 0, 1)};
  }, [live, metresPerDp]);

  const lit = scene.spotlit && scene.selected;
  const isDimmed = ({kind, x, y}: MapLabel) =>
    lit &&
    kind !== 'selected' &&
    !shapeContains(lit.polygon, pointAt(scene.frame, x, y));

  return (
    <Animated.View style={[styles.names, fading]}>
      {scene.labels.map(label => (
        <View
          key={label.key}
          style={[
            styles.name,
            isDimmed(label) && styles.dimmed,
            {
              left: Math.round(label.x - label.width / 2),
              top: Math.round(label.y - label.height / 2),
            },
          ]}>
          <LabelView label={label} />
        </View>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  names: {...StyleSheet.absoluteFill, ...OWN_LAYER},
  name: {position: 'absolute'},
  dimmed: {opacity: 0.75},
});
