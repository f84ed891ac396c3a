import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';
import {MINUTE} from '../../core/seoulTime';
import {useServices} from '../contexts/ServicesContext';

function subscribe(onTick: () => void) {
  const timer = setInterval(onTick, 5000);
  const stopWatchingFocus = focusManager.subscribe(onTick);
  return () => {
    clearInterval(timer);
    stopWatchingFocus();
  };
}

/** The time, which renders again only when the minute changes. */
export function useMinuteClock(): number {
  const {clock} = useServices();
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock() / MINUTE) * MINUTE,
  );
}
