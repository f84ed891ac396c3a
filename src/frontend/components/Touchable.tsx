import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {TARGET} from '../lib/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

/** Whatever can be tapped: at least 48 dp, and it shows that it was pressed. */
export function Touchable({style, disabled, ...props}: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...props}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TARGET,
    minWidth: TARGET,
    justifyContent: 'center',
    userSelect: 'none',
  },
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.4},
});
