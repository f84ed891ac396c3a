import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg from 'react-native-svg';
import {Text} from '../../components/Text';

/** `mark` is drawn in a box of 20 by 12. */
type Entry = {text: string; mark?: ReactNode};

/** Says what a chart's marks mean. */
export function ChartKey({entries}: {entries: (Entry | false | null)[]}) {
  return (
    <View style={styles.key}>
      {entries.map(
        entry =>
          entry && (
            <View key={entry.text} style={styles.entry}>
              {entry.mark && (
                <Svg width={20} height={12} aria-hidden>
                  {entry.mark}
                </Svg>
              )}
              <Text variant="detail" tone="muted" style={styles.text}>
                {entry.text}
              </Text>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  key: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 2},
  entry: {flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%'},
  text: {flexShrink: 1},
});
