import {Platform, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {Text, TEXT_VARIANTS} from '../../../components/Text';
import {useTheme} from '../../../contexts/ThemeContext';
import {estimateTextWidth} from '../../../lib/labelFitting';
import {OWN_LAYER} from '../../../platform/ownLayer';
import type {StopText} from './stopText';
import {useShownStop} from './useShownStop';

type Props = {texts: StopText[]; thumbX: SharedValue<number>; width: number};

const EDGE = 4;
const POINTER = 8;
const PADDING = {x: 8, y: 3};
/** The widest wording for one place at normal size, which decides the row's height. */
const WIDE_TEXT = 215;

/** Reads the thumb's hour in a row of its own, above where the finger is. */
export function Bubble({texts, thumbX, width}: Props) {
  const {colors, textScale} = useTheme();
  const room = width - 2 * EDGE;
  const largest = Math.min(textScale, room / WIDE_TEXT);
  const widest = Math.max(
    ...texts.map(({short}) => estimateTextWidth(short, TEXT_VARIANTS.tag.size)),
  );
  const scale = Math.min(largest, (room - 2 * PADDING.x) / widest);
  const height = TEXT_VARIANTS.tag.line * largest + 2 * PADDING.y;

  // Shifted by the same share of its own width as the thumb is of the row's,
  // the bubble stays over the thumb and inside the row without being measured.
  const bubblePlace = useAnimatedStyle(() => {
    const x = thumbX.get() - EDGE;
    return {
      transform: [{translateX: x}, {translateX: `${(-100 * x) / room}%`}],
    };
  });
  const pointerPlace = useAnimatedStyle(() => ({
    transform: [{translateX: thumbX.get() - POINTER / 2}, {rotate: '45deg'}],
  }));
  const ground = {backgroundColor: colors.inverse};

  return (
    <View aria-hidden style={[styles.row, {width, height: height + 3}]}>
      <Animated.View
        style={[
          styles.pointer,
          ground,
          {top: height - POINTER + 2},
          pointerPlace,
        ]}
      />
      <Animated.View
        testID="time-bubble"
        style={[styles.bubble, ground, {height, maxWidth: room}, bubblePlace]}>
        <Reading texts={texts} scale={scale} />
      </Animated.View>
    </View>
  );
}

function Reading({texts, scale}: {texts: StopText[]; scale: number}) {
  // The whole content is replaced, as a browser's translation swaps the text's own node.
  const {stop, ref} = useShownStop((element, at) => {
    element.firstElementChild?.replaceChildren(texts[at]?.short ?? '');
  });
  return (
    <View ref={ref}>
      <Text
        variant="tag"
        tone="onInverse"
        maxScale={scale}
        numberOfLines={1}
        style={styles.text}>
        {texts[stop]?.short}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    pointerEvents: 'none',
    // New words then lay out this row alone.
    ...(Platform.OS === 'web' && {contain: 'size layout'}),
  },
  bubble: {
    ...OWN_LAYER,
    position: 'absolute',
    left: EDGE,
    justifyContent: 'center',
    paddingHorizontal: PADDING.x,
    borderRadius: 9,
  },
  text: {fontVariant: ['tabular-nums']},
  pointer: {
    ...OWN_LAYER,
    position: 'absolute',
    width: POINTER,
    height: POINTER,
  },
});
