import type {ComponentProps} from 'react';
import {StyleSheet, View} from 'react-native';
import {LevelMark} from './LevelMark';
import {Text} from './Text';

type Props = ComponentProps<typeof LevelMark> & {
  text: string;
  strong?: boolean;
};

export function LevelLabel({text, strong, ...mark}: Props) {
  return (
    <View style={styles.row}>
      <LevelMark {...mark} />
      <Text variant={strong ? 'label' : 'detail'} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 7},
  text: {flexShrink: 1},
});
