import {useEffect, useState} from 'react';
import {interpolateColor} from 'react-native-reanimated';
import type {Paints} from '../paints';
import {usePaint} from '../usePaint';
import type {Look} from './looks';

/** A phone draws the whole picture again for each, so a fade has few frames. */
const FADE_FRAMES = 6;

/** Renders only the shape whose paint has changed. */
export function usePaintedProps(paints: Paints, areaId: string, look: Look) {
  const paint = usePaint(paints, areaId);
  const [fade, setFade] = useState({from: paint, to: paint, left: 0});
  if (fade.to !== paint) {
    const left = paints.fadeMs() > 0 ? FADE_FRAMES - 1 : 0;
    setFade({from: fade.to, to: paint, left});
  }

  useEffect(() => {
    if (fade.left === 0) return;
    const timer = setTimeout(
      () => setFade({...fade, left: fade.left - 1}),
      paints.fadeMs() / FADE_FRAMES,
    );
    return () => clearTimeout(timer);
  }, [fade, paints]);

  const to = look(paint);
  if (fade.left === 0) return to;
  const from = look(fade.from);
  const part = 1 - fade.left / FADE_FRAMES;
  return {
    fill: interpolateColor(part, [0, 1], [from.fill, to.fill]),
    stroke: interpolateColor(part, [0, 1], [from.stroke, to.stroke]),
    r: from.r && to.r && from.r + (to.r - from.r) * part,
  };
}
