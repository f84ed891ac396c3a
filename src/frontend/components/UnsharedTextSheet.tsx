import {useIntl} from 'react-intl';
import {StyleSheet} from 'react-native';
import {defineMessages} from '../../core/wording/defineMessages';
import {useTheme} from '../contexts/ThemeContext';
import {useUnsharedText} from '../services/share';
import {ModalSheet} from './ModalSheet';
import {Text} from './Text';

const m = defineMessages({
  title: {
    id: 'share.byHand.title',
    defaultMessage: 'Copy to share',
    description: 'Title of a sheet that shows text which could not be shared',
  },
  how: {
    id: 'share.byHand.how',
    defaultMessage:
      'Sharing isn’t available here. Press and hold the text to copy it.',
    description: 'Shown in a chat app’s browser, above the text',
  },
});

/** The last resort of Share, where there is neither a share sheet nor a clipboard. */
export function UnsharedTextSheet() {
  const intl = useIntl();
  const {colors} = useTheme();
  const text = useUnsharedText(state => state.text);
  if (text === null) return null;

  return (
    <ModalSheet
      title={intl.formatMessage(m.title)}
      onClose={() => useUnsharedText.setState({text: null})}>
      <Text variant="detail" tone="muted">
        {intl.formatMessage(m.how)}
      </Text>
      <Text
        testID="unshared-text"
        style={[styles.text, {backgroundColor: colors.sunken}]}>
        {text}
      </Text>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  text: {padding: 14, borderRadius: 12, userSelect: 'all'},
});
