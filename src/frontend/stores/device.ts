import {randomUUID} from '../platform/randomUuid';
import * as v from 'valibot';
import {UuidSchema} from '../../core/wire/fields';
import {createStoredState, listOf} from './createStoredState';

/** Far more than an outbox can hold at once. */
const SHOWN_IDS_KEPT = 500;

export const useDevice = createStoredState(
  {key: 'device', migrations: []},
  {
    id: v.fallback(UuidSchema, () => randomUUID()),
    /** Earlier ids whose deletion the server has not yet confirmed. */
    idsToDelete: listOf(UuidSchema),
    shownMessageIds: listOf(v.string()),
  },
);

// Writes a new id down at once, before anything is sent under it.
useDevice.setState({});

export const deviceActions = {
  startAfresh: () =>
    useDevice.setState(({id, idsToDelete}) => ({
      id: randomUUID(),
      idsToDelete: [...idsToDelete, id],
      shownMessageIds: [],
    })),
  confirmDeleted: (id: string) =>
    useDevice.setState(({idsToDelete}) => ({
      idsToDelete: idsToDelete.filter(each => each !== id),
    })),
  markShown: (messageId: string) =>
    useDevice.setState(({shownMessageIds}) => ({
      shownMessageIds: [...shownMessageIds, messageId].slice(-SHOWN_IDS_KEPT),
    })),
};
