import {useState} from 'react';
import {useIntl} from 'react-intl';
import {defineMessages} from '../../../core/wording/defineMessages';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {DockedNotice} from '../../components/DockedNotice';
import {useServices} from '../../contexts/ServicesContext';
import {wipeLocalData} from '../../services/wipeLocalData';
import {orTellUnsaved} from '../../stores/createStoredState';
import {useDevice} from '../../stores/device';
import {sharedMessages} from '../../wording/sharedMessages';

const m = defineMessages({
  button: {id: 'deletion.button', defaultMessage: 'Delete my data'},
  title: {id: 'deletion.title', defaultMessage: 'Delete your data?'},
  text: {
    id: 'deletion.text',
    defaultMessage:
      'Your stars, courses, reports and settings will be erased from this device and from the server. This can’t be undone.',
  },
  pending: {
    id: 'deletion.pending',
    defaultMessage:
      'Deleted from this device. The server’s copy goes as soon as it can be reached.',
  },
});

export function DeleteMyData() {
  const intl = useIntl();
  const {sync} = useServices();
  const [confirming, setConfirming] = useState(false);

  function deleteEverything() {
    orTellUnsaved(wipeLocalData);
    void sync();
  }

  return (
    <>
      <Button
        kind="danger"
        label={intl.formatMessage(m.button)}
        onPress={() => setConfirming(true)}
      />
      {confirming && (
        <ConfirmSheet
          title={intl.formatMessage(m.title)}
          text={intl.formatMessage(m.text)}
          confirmLabel={intl.formatMessage(sharedMessages.delete)}
          onConfirm={deleteEverything}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
}

export function PendingDeletion() {
  const intl = useIntl();
  const pending = useDevice(device => device.idsToDelete.length > 0);
  return pending && <DockedNotice text={intl.formatMessage(m.pending)} />;
}
