import {
  hourDigits,
  hourOf,
  weekdayOf,
  type Slot,
} from '../../../../core/seoulTime';
import {clamp} from '../../../lib/clamp';
import {estimateTextWidth, withoutCollisions} from '../../../lib/labelFitting';
import {slotAtStop, STOPS} from './timeline';
import {middleOf, type Track} from './trackLayout';

type Words = {now: string; weekday: (day: number) => string};

/** Now, the new day and as many hours as fit, the rounder first. */
export function trackLabels(
  track: Track,
  firstSlot: Slot,
  crossesMidnight: boolean,
  fontSize: number,
  words: Words,
) {
  const labels = STOPS.flatMap(stop => {
    if (stop === 0) return {stop, text: words.now, rank: 0};
    const slot = slotAtStop(firstSlot, stop);
    const hour = hourOf(slot);
    if (hour === 0 && crossesMidnight)
      return {stop, text: words.weekday(weekdayOf(slot)), rank: 1};
    const rank = [12, 6, 3].findIndex(every => hour % every === 0);
    return rank < 0 ? [] : {stop, text: hourDigits(hour), rank: 2 + rank};
  }).map(({stop, text, rank}) => {
    const width = estimateTextWidth(text, fontSize);
    const x = clamp(
      middleOf(track, stop),
      width / 2 + 2,
      track.width - width / 2,
    );
    return {stop, text, rank, strong: rank < 2, x, y: 0, width, height: 1};
  });
  return withoutCollisions(
    labels.sort((a, b) => a.rank - b.rank),
    fontSize * 0.4,
  );
}
