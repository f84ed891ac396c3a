import {useEffect, useMemo, useRef} from 'react';
import {
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {sameFrame, type Frame} from '../frame';
import {GLIDE_MS, type MapRendererProps} from '../MapRenderer';
import {canStandIn} from './overdraw';

/** Long enough for the next swipe or turn of the wheel to come first. */
const SETTLED_AFTER_MS = 120;
const GLIDE = {duration: GLIDE_MS, easing: Easing.out(Easing.cubic)};

export type LiveFrame = ReturnType<typeof useLiveFrame>;

/** Where the drawn map is looking. It changes on the UI thread, and React hears when it rests. */
export function useLiveFrame({
  scene,
  target,
  viewport,
  onReframe,
  onSettle,
}: MapRendererProps) {
  const live = useSharedValue(scene.frame);
  /** The frame of the newest picture that has been asked for. */
  const drawn = useSharedValue(scene.frame);
  const destination = useSharedValue<Frame | null>(null);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const rest = useMemo(() => {
    const cancel = () => clearTimeout(timer.current);
    function now(frame: Frame) {
      drawn.set(frame);
      onReframe?.(frame);
      onSettle?.(frame);
    }
    function soon() {
      cancel();
      timer.current = setTimeout(() => now(live.get()), SETTLED_AFTER_MS);
    }
    return {now, soon, cancel};
  }, [live, drawn, onReframe, onSettle]);

  // A long move outruns its picture. A glide takes its destination's as soon as that will do.
  const {width, height} = viewport;
  useAnimatedReaction(
    () => live.get(),
    frame => {
      const size = {width, height};
      const end = destination.get();
      const next = end && canStandIn(end, frame, size) ? end : frame;
      if (next === frame && canStandIn(drawn.get(), frame, size)) return;
      if (!onReframe || sameFrame(next, drawn.get())) return;
      drawn.set(next);
      scheduleOnRN(onReframe, next);
    },
    [width, height, onReframe],
  );

  const control = useMemo(() => {
    const {now} = rest;
    function stop() {
      'worklet';
      cancelAnimation(live);
      destination.set(null);
    }
    function glideTo(frame: Frame) {
      'worklet';
      live.set(
        withTiming(frame, GLIDE, finished => {
          if (finished) scheduleOnRN(now, frame);
        }),
      );
    }
    return {live, rest, stop, glideTo};
  }, [live, destination, rest]);

  useEffect(() => {
    if (!target) return;
    rest.cancel();
    destination.set(target);
    control.glideTo(target);
  }, [target, destination, rest, control]);

  return control;
}
