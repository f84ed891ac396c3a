import type {Reading} from './query';
import type {Entry, SearchIndex, WordCosts} from './searchIndex';
import {FIT} from './termList';

/** A landmark's whole name ranks between a place's own first word and the start of one. */
export const INDIRECT = 1.5;
const LACKS_DESCRIPTION = 2.5;
const LACKS_WORD = 10;

const costAt = ({inNames, inContext}: WordCosts, at: number) =>
  Math.min(inNames?.of[at] ?? Infinity, inContext?.of[at] ?? Infinity);

function costOf(
  {naming, brief, describing}: Record<keyof Reading, WordCosts[]>,
  at: number,
  indirect: boolean,
): number {
  let sum = 0;
  let lacking = 0;
  let bestName = Infinity;
  let undescribed = 0;
  for (const word of naming) {
    const cost = costAt(word, at);
    if (cost === Infinity) lacking++;
    else sum += cost;
    bestName = Math.min(bestName, word.inNames?.of[at] ?? Infinity);
  }
  const mean = sum / (naming.length - lacking);
  for (const word of brief) if (costAt(word, at) === Infinity) lacking++;
  for (const word of describing)
    if (costAt(word, at) === Infinity) undescribed++;

  // Words are overlooked only for a name that plainly matches.
  if (lacking > 0 && bestName > FIT.laterWords) return Infinity;
  if ((indirect || undescribed > 0) && bestName === Infinity) return Infinity;
  return (
    mean +
    lacking * LACKS_WORD +
    undescribed * (bestName <= FIT.start ? LACKS_DESCRIPTION : LACKS_WORD) +
    (indirect ? INDIRECT : 0)
  );
}

/** Each entry's cost under the reading that suits it best; empty when none has a naming word. */
function costsIn<T>(
  {entries, costsOf}: SearchIndex<T>,
  readings: Reading[],
  allowSlip: boolean,
) {
  let lowest: number[] = [];
  for (const reading of readings) {
    const naming = reading.naming.map(word => costsOf(word, allowSlip));
    const candidates = naming.flatMap(({inNames, inContext}) => [
      inNames,
      inContext,
    ]);
    if (!candidates.some(Boolean)) continue;
    const words = {
      naming,
      brief: reading.brief.map(word => costsOf(word, false)),
      describing: reading.describing.map(word => costsOf(word, false)),
    };
    if (lowest.length === 0)
      lowest = new Array<number>(entries.length).fill(Infinity);
    for (const costs of candidates) {
      for (const at of costs?.found ?? []) {
        const cost = costOf(words, at, entries[at]!.kind !== 'place');
        if (cost < lowest[at]!) lowest[at] = cost;
      }
    }
  }
  return lowest;
}

/** The entries that match, grouped by cost, the lowest first. */
export function matchesIn<T>(
  indexes: SearchIndex<T>[],
  readings: Reading[],
  allowSlip: boolean,
) {
  const byCost = new Map<number, Entry<T>[]>();
  for (const index of indexes) {
    const costs = costsIn(index, readings, allowSlip);
    for (let at = 0; at < costs.length; at++) {
      const cost = costs[at]!;
      if (cost === Infinity) continue;
      const equals = byCost.get(cost);
      if (equals) equals.push(index.entries[at]!);
      else byCost.set(cost, [index.entries[at]!]);
    }
  }
  return [...byCost].sort(([a], [b]) => a - b);
}
