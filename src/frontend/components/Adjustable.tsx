import type {Ref} from 'react';
import {Platform, StyleSheet, View, type ViewProps} from 'react-native';
import {clamp} from '../lib/clamp';

type Props = ViewProps & {
  ref?: Ref<View>;
  label: string;
  /** From 0 to `last`. */
  value: number;
  last: number;
  valueText: string;
  onChange: (value: number) => void;
  /** For values that go on past either end. */
  onMove?: (steps: number) => void;
  pageStep: number;
  /** The step of the up arrow, where values lie in rows. */
  upStep?: number;
};

type KeyEvent = {key: string; preventDefault(): void};

/** Makes a drawing one adjustable control for screen readers and keyboards. */
export function Adjustable({
  label,
  value,
  last,
  valueText,
  onChange,
  onMove,
  pageStep,
  upStep = 1,
  style,
  ...props
}: Props) {
  const moveTo = (wanted: number) => onChange(clamp(wanted, 0, last));
  const moveBy = onMove ?? ((steps: number) => moveTo(value + steps));

  function onKeyDown(event: KeyEvent) {
    const act = {
      ArrowRight: () => moveBy(1),
      ArrowLeft: () => moveBy(-1),
      ArrowUp: () => moveBy(upStep),
      ArrowDown: () => moveBy(-upStep),
      PageUp: () => moveBy(pageStep),
      PageDown: () => moveBy(-pageStep),
      Home: () => moveTo(0),
      End: () => moveTo(last),
    }[event.key];
    if (!act) return;
    event.preventDefault();
    act();
  }

  return (
    <View
      accessible
      collapsable={false}
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={[{name: 'increment'}, {name: 'decrement'}]}
      onAccessibilityAction={({nativeEvent}) =>
        moveBy(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      // A phone given the numbers would speak a percentage; a browser needs them.
      {...(Platform.OS === 'web' && {
        'aria-valuemin': 0,
        'aria-valuemax': last,
        'aria-valuenow': value,
        tabIndex: 0,
        onKeyDown,
      })}
      {...props}
      style={[styles.control, style]}
    />
  );
}

const styles = StyleSheet.create({
  control: {userSelect: 'none', cursor: 'pointer', borderRadius: 8},
});
