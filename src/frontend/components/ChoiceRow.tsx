import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {Chip} from './Chip';

type Props<T> = {
  label: string;
  choices: {value: T; label: string; spoken?: string}[];
  chosen: T;
  onChoose: (value: T) => void;
  inset: number;
};

/** A scrolling row of chips that keeps the chosen one in sight. */
export function ChoiceRow<T extends string | number>({
  label,
  choices,
  chosen,
  onChoose,
  inset,
}: Props<T>) {
  const scroller = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const [middles, setMiddles] = useState<Record<string, number>>({});
  const middle = middles[String(chosen)];

  useEffect(() => {
    if (middle !== undefined && width)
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
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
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
              setMiddles(known => ({
                ...known,
                [choice.value]: layout.x + layout.width / 2,
              }))
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: {flexGrow: 0, flexShrink: 0},
  row: {flexDirection: 'row', gap: 6},
});
