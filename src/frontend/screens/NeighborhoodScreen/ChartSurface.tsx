import {useMemo, type ComponentProps} from 'react';
import {View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import {Adjustable} from '../../components/Adjustable';

type Props = ComponentProps<typeof Adjustable> & {
  valueAt: (x: number, y: number) => number;
};

/** A chart that a tap or a sideways drag reads, while an upright drag still scrolls the page. */
export function ChartSurface({valueAt, children, ...props}: Props) {
  const {onChange} = props;
  const gesture = useMemo(() => {
    const read = ({x, y}: {x: number; y: number}) => onChange(valueAt(x, y));
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .failOffsetY([-12, 12])
        .onStart(read)
        .onUpdate(read),
      Gesture.Tap()
        .runOnJS(true)
        .maxDuration(2000)
        .maxDistance(10)
        .onStart(read),
    );
  }, [onChange, valueAt]);

  return (
    <Adjustable {...props}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} aria-hidden>
          {children}
        </View>
      </GestureDetector>
    </Adjustable>
  );
}
