import * as v from 'valibot';
import {UuidSchema} from '../../core/wire/fields';
import {randomUUID} from '../platform/randomUuid';
import {createStoredState, listOf} from './createStoredState';

/** Far more than an outbox can hold at once. */
const SHOWN_IDS_KEPT = 500;

export const useDevice = createStoredState(
  {key: 'device', migrations: []},
  {
    id: v.fallback(UuidSchema, () => randomUUID()),
    /** Earlier ids whose deletion the server has not yet confirmed. */
    idsToDelete: listOf(UuidSchema),
    /** The user has yet to hear that the server's copy is gone. */
    deletionUntold: v.fallback(v.boolean(), false),
    shownMessageIds: listOf(v.string()),
  },
);

// At once, so that a second browser tab does not make up an id of its own.
useDevice.note({});

/** Throws unless the id is stored: what is sent under a lost id could never be deleted. */
export function storedDeviceId(): string {
  useDevice.setState({});
  return useDevice.getState().id;
}

export const deviceActions = {
  startAfresh: () =>
    useDevice.setState(({id, idsToDelete}) => ({
      id: randomUUID(),
      idsToDelete: [...idsToDelete, id],
      deletionUntold: false,
      shownMessageIds: [],
    })),
  confirmDeleted: (id: string) =>
    useDevice.note(({idsToDelete}) => ({
      idsToDelete: idsToDelete.filter(each => each !== id),
      deletionUntold: true,
    })),
  markDeletionTold: () => useDevice.note({deletionUntold: false}),
  markShown: (messageId: string) =>
    useDevice.note(({shownMessageIds}) => ({
      shownMessageIds: [...shownMessageIds, messageId].slice(-SHOWN_IDS_KEPT),
    })),
};
