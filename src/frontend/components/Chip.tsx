import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

type Props = TouchableProps & {
  label: string;
  mark?: ReactNode;
  /** Makes it one choice of a radio group. */
  chosen?: boolean;
};

/** Drawn slimmer than its 48 dp target. */
export function Chip({label, mark, chosen, style, ...props}: Props) {
  const {colors} = useTheme();
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      {...props}
      style={[styles.target, style]}>
      <View
        style={[
          styles.pill,
          {backgroundColor: chosen ? colors.accent : colors.sunken},
        ]}>
        {mark}
        <Text
          variant={chosen === undefined ? 'detail' : 'label'}
          tone={chosen ? 'onAccent' : 'text'}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {paddingVertical: 4},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 7,
    minHeight: 36,
    paddingHorizontal: 13,
    borderRadius: 24,
  },
  label: {flexShrink: 1},
});
