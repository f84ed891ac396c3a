import {useCallback, useEffect, useMemo, useRef} from 'react';
import {useSharedValue, withTiming} from 'react-native-reanimated';
import type {Slot} from '../../../../core/seoulTime';
import {useMapView} from '../../../stores/mapView';
import {timelineOf} from './timeline';
import {middleOf, type Track} from './trackLayout';

const SNAP = {duration: 120};

function chosenX(track: Track, nowSlot: Slot): number {
  return middleOf(track, timelineOf(useMapView.getState(), nowSlot).stop);
}

export type Thumb = ReturnType<typeof useThumb>;

/** The thumb's place, which follows the chosen hour whenever no finger leads it. */
export function useThumb(track: Track, nowSlot: Slot) {
  // A gesture that is under way may not get new callbacks in time, so they ask for the hour.
  const latestNow = useRef(nowSlot);
  const currentSlot = useCallback(() => latestNow.current, []);
  const x = useSharedValue(chosenX(track, nowSlot));
  const held = useSharedValue(false);
  /** Held at an end, while the hours run on without the finger. */
  const running = useSharedValue(false);

  const settle = useCallback(() => {
    if (running.get() || !held.get())
      x.set(withTiming(chosenX(track, currentSlot()), SNAP));
  }, [track, currentSlot, x, held, running]);

  useEffect(() => {
    latestNow.current = nowSlot;
    settle();
    return useMapView.subscribe((view, before) => {
      if (view.slot !== before.slot || view.day !== before.day) settle();
    });
  }, [settle, nowSlot]);

  return useMemo(
    () => ({x, held, running, settle, currentSlot}),
    [x, held, running, settle, currentSlot],
  );
}
