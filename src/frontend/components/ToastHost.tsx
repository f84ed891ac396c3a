import {useEffect, useState} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../contexts/ThemeContext';
import {pauseTaps} from '../hooks/useTapPause';
import {FLOATING_SHADOW, MARGIN, PAGE_WIDTH} from '../lib/theme';
import {hideToast, useToasts, type Toast} from '../stores/toast';
import {Text} from './Text';
import {Touchable} from './Touchable';

/** A toast gives way to a waiting one after this, and no sooner. */
const SHOWN_AT_LEAST = 3000;
const SHOWN_FOR = 5000;
const SHOWN_WITH_ACTION_FOR = 8000;
const CLEAR_OF_BARS = 84;

export function ToastHost() {
  const insets = useSafeAreaInsets();
  const [toast, next] = useToasts(state => state.toasts);
  const [read, setRead] = useState<Toast>();

  useEffect(() => {
    if (!toast) return;
    const timers = [
      setTimeout(() => setRead(toast), SHOWN_AT_LEAST),
      setTimeout(hideToast, toast.action ? SHOWN_WITH_ACTION_FOR : SHOWN_FOR),
    ];
    return () => timers.forEach(clearTimeout);
  }, [toast]);

  useEffect(() => {
    if (next && read === toast) hideToast();
  }, [next, read, toast]);

  return (
    <View
      role="status"
      style={[styles.host, {bottom: insets.bottom + CLEAR_OF_BARS}]}>
      {toast && <ToastBar {...toast} />}
    </View>
  );
}

function ToastBar({message, values, action}: Toast) {
  const intl = useIntl();
  const {colors} = useTheme();
  const text = intl.formatMessage(message, values);
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  return (
    <View
      testID="toast"
      style={[
        styles.bar,
        !action && styles.passive,
        {backgroundColor: colors.inverse},
      ]}>
      <Text tone="onInverse" style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            pauseTaps();
            hideToast();
            action.onPress();
          }}>
          <Text variant="label" tone="onInverse" style={styles.action}>
            {intl.formatMessage(action.label)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: MARGIN,
    right: MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    maxWidth: PAGE_WIDTH,
    paddingHorizontal: 18,
    borderRadius: 16,
    boxShadow: FLOATING_SHADOW,
  },
  passive: {pointerEvents: 'none'},
  text: {flexShrink: 1, paddingVertical: 12},
  action: {textAlign: 'center', textDecorationLine: 'underline'},
});
