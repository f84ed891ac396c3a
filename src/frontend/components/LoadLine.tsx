import {useIntl} from 'react-intl';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import {useTheme} from '../contexts/ThemeContext';
import type {Load} from '../lib/load';
import {TARGET} from '../lib/theme';
import {sharedMessages} from '../wording/sharedMessages';
import {Button} from './Button';
import {Text} from './Text';

/** One row in the place of data that has not come: "Loading…", or what failed, with Retry. */
export function LoadLine({load, failedText}: {load: Load; failedText: string}) {
  const intl = useIntl();
  const {colors} = useTheme();
  const failed = load.status === 'failed';

  return (
    <View role={failed ? 'alert' : 'status'} style={styles.row}>
      {!failed && <ActivityIndicator aria-hidden color={colors.accent} />}
      <Text
        variant="detail"
        tone={failed ? 'danger' : 'muted'}
        maxScale={1.5}
        style={styles.text}>
        {failed ? failedText : intl.formatMessage(sharedMessages.loading)}
      </Text>
      {failed && (
        <Button
          kind="secondary"
          label={intl.formatMessage(sharedMessages.retry)}
          onPress={load.retry}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TARGET},
  text: {flex: 1},
});
