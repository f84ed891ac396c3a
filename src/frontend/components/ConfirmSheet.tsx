import {useIntl} from 'react-intl';
import {sharedMessages} from '../wording/sharedMessages';
import {Button} from './Button';
import {ModalSheet} from './ModalSheet';
import {Text} from './Text';

type Props = {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
};

/** Asks before something that cannot be undone. */
export function ConfirmSheet({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
}: Props) {
  const intl = useIntl();
  return (
    <ModalSheet title={title} onClose={onClose}>
      <Text tone="muted">{text}</Text>
      <Button
        kind="danger"
        label={confirmLabel}
        onPress={() => {
          onClose();
          onConfirm();
        }}
      />
      <Button
        kind="muted"
        label={intl.formatMessage(sharedMessages.cancel)}
        onPress={onClose}
      />
    </ModalSheet>
  );
}
