import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  label: string;
  on: boolean;
  onChange: (on: boolean) => void;
  strong?: boolean;
};

/** The whole row is the switch, as the platform's own is under 48 dp. */
export function ToggleRow({label, on, onChange, strong}: Props) {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={on}
      onPress={() => onChange(!on)}
      style={styles.row}>
      <Text variant={strong ? 'heading' : 'body'} style={styles.label}>
        {label}
      </Text>
      <View
        style={[
          styles.track,
          on && styles.on,
          {backgroundColor: on ? colors.accent : colors.outline},
        ]}>
        <View style={[styles.knob, {backgroundColor: colors.surface}]} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 12},
  label: {flex: 1},
  track: {width: 48, padding: 3, borderRadius: 15},
  on: {alignItems: 'flex-end'},
  knob: {width: 22, height: 22, borderRadius: 11},
});
