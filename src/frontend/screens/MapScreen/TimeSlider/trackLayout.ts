import {clamp} from '../../../lib/clamp';
import {TARGET} from '../../../lib/theme';
import {LAST_STOP} from './timeline';

/** Above the bars, for the calm windows and the peak. */
export const LANE_HEIGHT = 16;
export const BARS_HEIGHT = 34;
export const GROUND_Y = LANE_HEIGHT + BARS_HEIGHT;
/** How far the thumb reaches below the bars. */
export const THUMB_OVERHANG = 4;
/** Now is a button's width, set apart from the recorded hours. */
export const NOW_WIDTH = TARGET;
/** Keeps the last hour out of the system's back-gesture strip. */
const RIGHT_PADDING = 20;

export type Track = {width: number; pitch: number; barWidth: number};

export function trackOf(width: number): Track {
  const pitch = (width - NOW_WIDTH - RIGHT_PADDING) / LAST_STOP;
  return {width, pitch, barWidth: pitch * 0.78};
}

export function middleOf({pitch}: Track, stop: number): number {
  'worklet';
  return stop === 0 ? NOW_WIDTH / 2 : NOW_WIDTH + (stop - 0.5) * pitch;
}

/** Where an hour's column begins. The first is hour 0, and 24 gives the track's end. */
export function edgeOf({pitch}: Track, hour: number): number {
  return NOW_WIDTH + hour * pitch;
}

export function stopAt({pitch}: Track, x: number): number {
  'worklet';
  return clamp(1 + Math.floor((x - NOW_WIDTH) / pitch), 0, LAST_STOP);
}

export function barWidthAt({barWidth}: Track, stop: number): number {
  'worklet';
  return stop === 0 ? Math.max(14, barWidth) : barWidth;
}

/** The height at which a share of a full bar ends. */
export function topOf(share: number): number {
  return GROUND_Y - share * BARS_HEIGHT;
}

/** One part of every bar as one path. `heights` holds each stop's parts in turn. */
export function partPath(
  track: Track,
  heights: readonly number[],
  partCount: number,
  part: number,
): string {
  'worklet';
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
    const width = barWidthAt(track, stop);
    const left = middleOf(track, stop) - width / 2;
    path += `M${left} ${GROUND_Y - below}v${r - height}q0 ${-r} ${r} ${-r}h${width - 2 * r}q${r} 0 ${r} ${r}v${height - r}z`;
  }
  return path || 'M0 0';
}
