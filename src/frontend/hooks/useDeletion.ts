import {useEffect} from 'react';
import {defineMessages} from '../../core/wording/defineMessages';
import {deviceActions, useDevice} from '../stores/device';
import {showToast} from '../stores/toast';
import {useIsInFront} from './useIsInFront';

const m = defineMessages({
  done: {
    id: 'deletion.done',
    defaultMessage:
      'Your data has been deleted. The server’s copy is gone too.',
  },
});

/** Tells when the server's copy has gone, whenever that happens. */
export function useDeletionOutcome() {
  const isInFront = useIsInFront();
  const isDone = useDevice(
    device => device.deletionUntold && device.idsToDelete.length === 0,
  );
  useEffect(() => {
    if (!isDone || !isInFront) return;
    showToast(m.done);
    deviceActions.markDeletionTold();
  }, [isDone, isInFront]);
}
