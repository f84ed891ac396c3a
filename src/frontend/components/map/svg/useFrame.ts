import {useEffect, useMemo, useRef, useState} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {CITY_HALL} from '../../../../core/geometry';
import {FARTHEST_METRES_PER_DP, visiblePart} from '../camera';
import type {MapControls} from '../MapRenderer';
import {between, frameFor, keptNearCity, pointAt, type Frame} from './frame';

const GLIDE_MS = 380;
const SETTLED_AFTER_MS = 150;

export type FrameControl = ReturnType<typeof useFrame>[1];

/** Where the drawn map is looking, and the ways to move it. */
export function useFrame({target, viewport, onSettle}: MapControls) {
  const reducedMotion = useReducedMotion();
  const [frame, setFrame] = useState(() =>
    frameFor(
      target ?? {center: CITY_HALL, metresPerDp: FARTHEST_METRES_PER_DP},
      viewport,
    ),
  );
  // Gestures can report several times between two renders.
  const latest = useRef(frame);
  const glide = useRef(0);

  const control = useMemo(() => {
    const stop = () => cancelAnimationFrame(glide.current);
    const show = (next: Frame) =>
      setFrame((latest.current = keptNearCity(next, viewport)));
    return {
      current: () => latest.current,
      stop,
      jumpTo(next: Frame) {
        stop();
        show(next);
      },
      glideTo(to: Frame) {
        stop();
        const from = latest.current;
        const startedAt = performance.now();
        const step = () => {
          const elapsed = reducedMotion
            ? 1
            : Math.min(1, (performance.now() - startedAt) / GLIDE_MS);
          show(between(from, to, 1 - (1 - elapsed) ** 3));
          if (elapsed < 1) glide.current = requestAnimationFrame(step);
        };
        step();
      },
    };
  }, [viewport, reducedMotion]);

  useEffect(() => {
    if (target) control.glideTo(frameFor(target, viewport));
  }, [target, viewport, control]);

  useEffect(() => () => cancelAnimationFrame(glide.current), []);

  useEffect(() => {
    const {middleX, middleY} = visiblePart(viewport);
    const timer = setTimeout(
      () => onSettle?.(pointAt(frame, middleX, middleY)),
      SETTLED_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [frame, viewport, onSettle]);

  return [frame, control] as const;
}
