import {clamp} from '../../../lib/clamp';
import {LAST_STOP} from './timeline';

export const BARS_HEIGHT = 44;
/** Room above and below the bars for the thumb. */
export const THUMB_OVERHANG = 4;
export const GROUND_Y = THUMB_OVERHANG + BARS_HEIGHT;

const LEFT_PADDING = 8;
/** Keeps the last hour out of the system's back-gesture strip. */
const RIGHT_PADDING = 20;
/** Sets Now apart from the recorded hours. */
const GAP_AFTER_NOW = 8;

export type Track = {width: number; pitch: number; barWidth: number};

export function trackOf(width: number): Track {
  const pitch =
    (width - LEFT_PADDING - RIGHT_PADDING - GAP_AFTER_NOW) / (LAST_STOP + 1);
  return {width, pitch, barWidth: pitch * 0.78};
}

export function middleOf({pitch}: Track, stop: number): number {
  'worklet';
  return LEFT_PADDING + (stop + 0.5) * pitch + (stop > 0 ? GAP_AFTER_NOW : 0);
}

export function stopAt(track: Track, x: number): number {
  'worklet';
  if (x < (middleOf(track, 0) + middleOf(track, 1)) / 2) return 0;
  return clamp(
    1 + Math.round((x - middleOf(track, 1)) / track.pitch),
    1,
    LAST_STOP,
  );
}

/** One part of every bar as one path. `heights` holds each stop's parts in turn. */
export function partPath(
  track: Track,
  heights: readonly number[],
  partCount: number,
  part: number,
): string {
  'worklet';
  const width = track.barWidth;
  let path = '';
  for (let stop = 0; stop <= LAST_STOP; stop++) {
    let below = 0;
    let above = 0;
    for (let other = 0; other < partCount; other++) {
      const otherHeight =
        (heights[stop * partCount + other] ?? 0) * BARS_HEIGHT;
      if (other < part) below += otherHeight;
      if (other > part) above += otherHeight;
    }
    const height = (heights[stop * partCount + part] ?? 0) * BARS_HEIGHT;
    if (height < 0.1) continue;
    // Only the top of a stack is rounded.
    const r = above < 0.5 ? Math.min(2.5, height) : 0;
    const left = middleOf(track, stop) - width / 2;
    path += `M${left} ${GROUND_Y - below}v${r - height}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - r}z`;
  }
  return path || 'M0 0';
}
