import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import {MARGIN} from '../lib/theme';
import {failureText} from '../wording/failureWords';
import {sharedMessages} from '../wording/sharedMessages';
import {PageMessage} from './PageMessage';

/** What stands in the place of data that has not come: a spinner, or why it failed. */
export function Awaiting({
  error,
  onRetry,
}: {
  error: Error | null;
  onRetry: () => void;
}) {
  const intl = useIntl();
  const {colors} = useTheme();

  if (error) {
    return (
      <PageMessage
        icon="cloud-offline-outline"
        text={failureText(intl, error)}
        action={{
          label: intl.formatMessage(sharedMessages.retry),
          onPress: onRetry,
        }}
      />
    );
  }
  return (
    <ActivityIndicator
      color={colors.accent}
      aria-label={intl.formatMessage(sharedMessages.loading)}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: {paddingHorizontal: MARGIN, paddingVertical: 32},
});
