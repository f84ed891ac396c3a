import {useState} from 'react';
import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {Notice} from '../../components/Notice';
import {useServices} from '../../contexts/ServicesContext';
import {useDevice} from '../../stores/device';
import {showToast} from '../../stores/toast';
import {defineMessages} from '../../wording/defineMessages';
import {sharedMessages} from '../../wording/sharedMessages';
import {wipeLocalData} from '../../services/wipeLocalData';

const m = defineMessages({
  button: {id: 'deletion.button', defaultMessage: 'Delete my data'},
  title: {id: 'deletion.title', defaultMessage: 'Delete your data?'},
  text: {
    id: 'deletion.text',
    defaultMessage:
      'Your stars, courses, reports and settings will be erased from this device and from the server. This can’t be undone.',
  },
  done: {id: 'deletion.done', defaultMessage: 'Your data has been deleted.'},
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
  const pending = useDevice(device => device.idsToDelete.length > 0);

  async function deleteEverything() {
    wipeLocalData();
    await sync();
    if (useDevice.getState().idsToDelete.length === 0) showToast(m.done);
  }

  return (
    <>
      <Button
        kind="danger"
        label={intl.formatMessage(m.button)}
        onPress={() => setConfirming(true)}
      />
      {pending && <Notice text={intl.formatMessage(m.pending)} />}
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
