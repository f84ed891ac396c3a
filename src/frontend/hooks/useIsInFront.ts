import {focusManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const subscribe = (listener: () => void) => focusManager.subscribe(listener);

/** A toast that is shown while the app is in the background is never seen. */
export function useIsInFront(): boolean {
  return useSyncExternalStore(subscribe, () => focusManager.isFocused());
}
