import {StyleSheet, View, type ViewProps} from 'react-native';
import {Chip} from './Chip';
import {Heading} from './Text';

type Props<T> = {
  label: string;
  choices: {value: T; label: string}[];
  chosen: T | undefined;
  onChoose: (value: T) => void;
  onLayout?: ViewProps['onLayout'];
};

/** A titled set of chips that wraps. */
export function ChoiceGroup<T extends string>({
  label,
  choices,
  chosen,
  onChoose,
  onLayout,
}: Props<T>) {
  return (
    <View onLayout={onLayout}>
      <Heading>{label}</Heading>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map(choice => (
          <Chip
            key={choice.value}
            label={choice.label}
            chosen={choice.value === chosen}
            onPress={() => onChoose(choice.value)}
            style={styles.choice}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  choice: {maxWidth: '100%'},
});
