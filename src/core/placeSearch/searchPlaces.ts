import {INDIRECT, matchesIn} from './matching';
import {readingsOf} from './query';
import {SLIP, type Hit, type SearchIndex} from './searchIndex';

/** What matches this much worse than the best is noise. */
const MAX_SPREAD = {place: 4.5, otherName: 3, station: 0.75};
/** A place whose short name matches nearly as well needs no explaining. */
const SHORT_NAME_MARGIN = 1;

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
