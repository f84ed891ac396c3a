import {useSyncExternalStore} from 'react';
import type {Paints} from './paints';

export function usePaint(paints: Paints, areaId: string) {
  return useSyncExternalStore(paints.subscribe, () => paints.of(areaId));
}

export function useIsHatched(paints: Paints, areaId: string): boolean {
  return useSyncExternalStore(
    paints.subscribe,
    () => paints.of(areaId).level === 'none',
  );
}
