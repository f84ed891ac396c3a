import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {sharedMessages} from '../lib/sharedMessages';
import {MARGIN} from '../lib/theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {
  icon: IconName;
  text: string;
  action?: {label: string; onPress: () => void};
};

/** An empty or failed state, with what to do next. */
export function PageMessage({icon, text, action}: Props) {
  return (
    <View style={styles.message}>
      <Icon name={icon} tone="muted" size={36} />
      <Text style={styles.text}>{text}</Text>
      {action && <Button {...action} />}
    </View>
  );
}

/** What stands in the place of data that has not come. */
export function Awaiting({
  failed,
  onRetry,
}: {
  failed: boolean;
  onRetry: () => void;
}) {
  const intl = useIntl();
  const {colors} = useTheme();
  if (failed) {
    return (
      <PageMessage
        icon="cloud-offline-outline"
        text={intl.formatMessage(sharedMessages.unreachable)}
        action={{
          label: intl.formatMessage(sharedMessages.retry),
          onPress: onRetry,
        }}
      />
    );
  }
  return (
    <View style={styles.message}>
      <ActivityIndicator
        color={colors.accent}
        aria-label={intl.formatMessage(sharedMessages.loading)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  message: {
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: MARGIN,
    paddingVertical: 32,
  },
  text: {textAlign: 'center'},
});
