import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useSize} from '../hooks/useSize';
import {Chip} from './Chip';

type Props<T> = {
  label: string;
  choices: {value: T; label: string; spoken?: string}[];
  chosen: T;
  onChoose: (value: T) => void;
  inset: number;
};

const GAP = 6;

/** A scrolling row of chips that keeps the chosen one in sight. */
export function ChoiceRow<T extends string | number>({
  label,
  choices,
  chosen,
  onChoose,
  inset,
}: Props<T>) {
  const scroller = useRef<ScrollView>(null);
  const [{width}, measure] = useSize();
  // Widths, not places: a browser does not report a chip that has only moved.
  const [widths, setWidths] = useState<Record<string, number>>({});
  const chosenAt = choices.findIndex(choice => choice.value === chosen);
  const middle = choices
    .slice(0, chosenAt + 1)
    .reduce(
      (sum, {value}, at) =>
        sum + (widths[String(value)] ?? 0) * (at === chosenAt ? 0.5 : 1) + GAP,
      inset - GAP,
    );

  useEffect(() => {
    if (width)
      scroller.current?.scrollTo({
        x: Math.max(0, middle - width / 2),
        animated: false,
      });
  }, [middle, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      onLayout={measure}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.row, {paddingHorizontal: inset}]}>
        {choices.map(choice => (
          <Chip
            key={choice.value}
            label={choice.label}
            aria-label={choice.spoken}
            chosen={choice.value === chosen}
            onPress={() => onChoose(choice.value)}
            onLayout={({nativeEvent: {layout}}) =>
              setWidths(known =>
                layout.width ? {...known, [choice.value]: layout.width} : known,
              )
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: GAP},
});
