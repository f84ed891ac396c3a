import {useLayoutEffect} from 'react';
import type {GestureResponderEvent} from 'react-native';
import {create} from 'zustand';

type Point = {x: number; y: number};
type Reach = 'nearLastTap' | 'everywhere';

/** A hurried second tap comes up to half a second after the first. */
const PAUSE_MS = 600;

/** Where taps are being ignored, for `TapShield` to cover. */
export const usePausedTaps = create<{near: Point | null; everywhere: boolean}>(
  () => ({near: null, everywhere: false}),
);

let lastTap: Point | null = null;
const timers: Partial<Record<Reach, ReturnType<typeof setTimeout>>> = {};

/** Never claims the touch. */
export function noteTap({nativeEvent}: GestureResponderEvent) {
  lastTap = {x: nativeEvent.pageX, y: nativeEvent.pageY};
  return false;
}

export function pauseTaps(reach: Reach = 'nearLastTap') {
  const setPaused = (paused: boolean) =>
    usePausedTaps.setState(
      reach === 'everywhere'
        ? {everywhere: paused}
        : {near: paused ? lastTap : null},
    );
  setPaused(true);
  clearTimeout(timers[reach]);
  timers[reach] = setTimeout(() => setPaused(false), PAUSE_MS);
}

/**
 * Keeps the second of two taps from whatever has moved under the finger: taps pause
 * when the caller appears, when it goes, and whenever `content` changes.
 */
export function useTapPause(content?: unknown, reach?: Reach) {
  useLayoutEffect(() => {
    pauseTaps(reach);
    return () => pauseTaps(reach);
  }, [content, reach]);
}
