import {Platform} from 'react-native';
import type {Frame} from '../frame';

/** How far the picture runs past each edge of the map, in dp. A phone keeps it all as a bitmap. */
export const OVERDRAW = Platform.OS === 'web' ? 480 : 140;
const MOST_MAGNIFIED = 4;

/** Whether a picture drawn for one frame can be moved and scaled to fill another. */
export function canStandIn(
  drawn: Frame,
  live: Frame,
  size: {width: number; height: number},
): boolean {
  'worklet';
  const scale = live.metresPerDp / drawn.metresPerDp;
  const x = (live.left - drawn.left) / drawn.metresPerDp;
  const y = (live.top - drawn.top) / drawn.metresPerDp;
  return (
    scale >= 1 / MOST_MAGNIFIED &&
    Math.min(x, y) >= -OVERDRAW &&
    x + size.width * scale <= size.width + OVERDRAW &&
    y + size.height * scale <= size.height + OVERDRAW
  );
}
