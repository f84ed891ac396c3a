import {useEffect} from 'react';
import {useIntl} from 'react-intl';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../contexts/ThemeContext';
import {hideToast, useToast} from '../stores/toast';
import {FLOATING_SHADOW, MARGIN} from '../lib/theme';
import {Text} from './Text';

const SHOWN_FOR = 4000;
const CLEAR_OF_BARS = 84;

export function ToastHost() {
  const intl = useIntl();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToast(state => state.toast);
  const text = toast && intl.formatMessage(toast.message, toast.values);

  useEffect(() => {
    if (!text) return;
    AccessibilityInfo.announceForAccessibility(text);
    const timer = setTimeout(hideToast, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [toast, text]);

  return (
    <View
      role="status"
      style={[styles.host, {bottom: insets.bottom + CLEAR_OF_BARS}]}>
      {text && (
        <Text
          tone="onInverse"
          style={[styles.toast, {backgroundColor: colors.inverse}]}>
          {text}
        </Text>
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
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderRadius: 16,
    boxShadow: FLOATING_SHADOW,
  },
});
