import {memo} from 'react';
import {useIntl} from 'react-intl';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import {Text, TEXT_VARIANTS} from '../../../components/Text';
import {useTheme} from '../../../contexts/ThemeContext';
import {useMapView} from '../../../stores/mapView';
import type {Bars} from './bars';
import {stopText} from './stopText';

type Props = {
  bars: Bars;
  thumbX: SharedValue<number>;
  held: SharedValue<boolean>;
  trackLeft: number;
  width: number;
};

const EDGE = 8;
const POINTER = 8;
const PADDING = 3;
const LIFT_CLEAR_OF_FINGER = 14;
/** The widest wording at normal size, which has to stay on one line. */
const WIDEST_TEXT = 215;

/** Reads the thumb's hour, above where the finger is. */
export const Bubble = memo(function Bubble({
  bars,
  thumbX,
  held,
  trackLeft,
  width,
}: Props) {
  const {colors, textScale} = useTheme();
  const scale = Math.min(textScale, (width - 2 * EDGE) / WIDEST_TEXT);
  const height = TEXT_VARIANTS.tag.line * scale + 2 * PADDING;

  const lifted = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: withTiming(held.get() ? -LIFT_CLEAR_OF_FINGER : 0, {
          duration: 100,
        }),
      },
    ],
  }));
  // Shifted by the same share of its own width as the thumb is of the row's,
  // the bubble stays over the thumb and inside the row without being measured.
  const bubblePlace = useAnimatedStyle(() => {
    const x = trackLeft + thumbX.get() - EDGE;
    return {
      transform: [
        {translateX: x},
        {translateX: `${(-100 * x) / (width - 2 * EDGE)}%`},
      ],
    };
  });
  const pointerPlace = useAnimatedStyle(() => ({
    transform: [
      {translateX: trackLeft + thumbX.get() - POINTER / 2},
      {rotate: '45deg'},
    ],
  }));

  return (
    <Animated.View
      aria-hidden
      style={[styles.row, {height: height + 4}, lifted]}>
      <Animated.View
        style={[
          styles.pointer,
          {top: height - POINTER + 2, backgroundColor: colors.inverse},
          pointerPlace,
        ]}
      />
      <Animated.View testID="time-bubble" style={[styles.place, bubblePlace]}>
        <View style={[styles.bubble, {backgroundColor: colors.inverse}]}>
          <Text
            variant="tag"
            tone="onInverse"
            maxScale={scale}
            numberOfLines={1}
            style={styles.text}>
            <Reading bars={bars} />
          </Text>
        </View>
      </Animated.View>
    </Animated.View>
  );
});

/** The only part that a step renders again. */
function Reading({bars}: {bars: Bars}) {
  return stopText(
    useIntl(),
    bars,
    useMapView(view => view.slot),
    'short',
  );
}

const styles = StyleSheet.create({
  row: {pointerEvents: 'none'},
  place: {position: 'absolute', left: EDGE},
  bubble: {paddingHorizontal: 10, paddingVertical: PADDING, borderRadius: 9},
  text: {fontVariant: ['tabular-nums']},
  pointer: {position: 'absolute', width: POINTER, height: POINTER},
});
