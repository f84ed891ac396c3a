import {create} from 'zustand';
import type {FailureKind} from '../lib/failures';

type Trouble = Record<'stars' | 'reports', FailureKind | null>;

/** Why the last try to send each failed. Not stored, so a launch tries afresh. */
export const useSyncTrouble = create<Trouble>(() => ({
  stars: null,
  reports: null,
}));

export const syncTroubleActions = {
  note: (what: keyof Trouble, kind: FailureKind | null) =>
    useSyncTrouble.setState({[what]: kind}),
  clear: () => useSyncTrouble.setState(useSyncTrouble.getInitialState()),
};
