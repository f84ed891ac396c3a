import {readingsOf, type Reading} from './query';
import {
  SLIP,
  type Entry,
  type Hit,
  type SearchIndex,
  type WordCosts,
} from './searchIndex';
import {FIT} from './termList';

/** A landmark's whole name ranks between a place's own first word and the start of one. */
const INDIRECT = 1.5;
const LACKS_DESCRIPTION = 2.5;
const LACKS_WORD = 10;
/** What matches this much worse than the best is noise. */
const MAX_SPREAD = {place: 4.5, otherName: 3, station: 0.75};
/** A place whose short name matches nearly as well needs no explaining. */
const SHORT_NAME_MARGIN = 1;

function costOf<T>(
  {naming, describing}: Record<keyof Reading, WordCosts[]>,
  at: number,
  entries: Entry<T>[],
): number {
  let sum = 0;
  let found = 0;
  let bestName = Infinity;
  for (const {inNames, inContext} of naming) {
    const inName = inNames?.[at] ?? Infinity;
    const cost = Math.min(inName, inContext?.[at] ?? Infinity);
    if (cost === Infinity) continue;
    sum += cost;
    found++;
    bestName = Math.min(bestName, inName);
  }
  if (found === 0) return Infinity;
  const indirect = entries[at]!.kind !== 'place';
  const lacking = naming.length - found;
  let undescribed = 0;
  for (const {inNames, inContext} of describing) {
    if (
      Math.min(inNames?.[at] ?? Infinity, inContext?.[at] ?? Infinity) ===
      Infinity
    )
      undescribed++;
  }

  // Words are overlooked only for a name that plainly matches.
  if (lacking > 0 && bestName > FIT.laterWords) return Infinity;
  if ((indirect || undescribed > 0) && bestName === Infinity) return Infinity;
  return (
    sum / found +
    lacking * LACKS_WORD +
    undescribed * (bestName <= FIT.start ? LACKS_DESCRIPTION : LACKS_WORD) +
    (indirect ? INDIRECT : 0)
  );
}

/** The readings of which this index has any naming word, with what each word costs. */
function waysIn<T>(
  {costsOf}: SearchIndex<T>,
  readings: Reading[],
  allowSlip: boolean,
) {
  return readings.flatMap(reading => {
    const naming = reading.naming.map(word => costsOf(word, allowSlip));
    if (!naming.some(({inNames, inContext}) => inNames ?? inContext)) return [];
    return {
      naming,
      describing: reading.describing.map(word => costsOf(word, allowSlip)),
    };
  });
}

/** The entries that match, grouped by their cost under the best reading, the lowest first. */
function matchesIn<T>(
  indexes: SearchIndex<T>[],
  readings: Reading[],
  allowSlip: boolean,
) {
  const byCost = new Map<number, Entry<T>[]>();
  for (const index of indexes) {
    const ways = waysIn(index, readings, allowSlip);
    if (ways.length === 0) continue;
    index.entries.forEach((entry, at) => {
      let cost = Infinity;
      for (const way of ways)
        cost = Math.min(cost, costOf(way, at, index.entries));
      if (cost === Infinity) return;
      const equals = byCost.get(cost);
      if (equals) equals.push(entry);
      else byCost.set(cost, [entry]);
    });
  }
  return [...byCost].sort(([a], [b]) => a - b);
}

type Options<T> = {limit?: number; keep?: (place: T) => boolean};

/** The best match first, and of equal ones the best known. Each place is listed once. */
export function searchPlaces<T>(
  indexes: SearchIndex<T>[],
  query: string,
  {limit = Infinity, keep}: Options<T> = {},
): Hit<T>[] {
  const readings = readingsOf(query, key =>
    indexes.some(index => index.hasName(key)),
  );
  const asTyped = matchesIn(indexes, readings, false);
  const matches =
    (asTyped[0]?.[0] ?? Infinity) < SLIP
      ? asTyped
      : matchesIn(indexes, readings, true);
  const best = matches[0]?.[0] ?? 0;
  // What is named in full is never noise, though many stations share their initials.
  const inFull = readings[0]?.naming[0]?.byInitials ? 0 : INDIRECT;

  const listed = new Map<T, {hit: Hit<T>; cost: number}>();
  for (const [cost, entries] of matches) {
    for (const {kind, hits} of entries) {
      if (listed.size >= limit) break;
      if (cost > inFull && cost - best > MAX_SPREAD[kind]) continue;
      for (const hit of hits()) {
        const earlier = listed.get(hit.place);
        if (earlier) {
          if (!hit.foundBy && cost <= earlier.cost + SHORT_NAME_MARGIN)
            earlier.hit = hit;
        } else if (keep?.(hit.place) !== false) {
          listed.set(hit.place, {hit, cost});
        }
      }
    }
  }
  return [...listed.values()].slice(0, limit).map(({hit}) => hit);
}
