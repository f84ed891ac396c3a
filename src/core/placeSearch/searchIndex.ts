import type {FoundBy} from '../wire/places';
import {
  hasHangul,
  initialsOf,
  isInitials,
  keyOf,
  soundOf,
  wordsOf,
} from './keys';
import {FIT, SHORTEST_FREE_SLIP, termListOf, type OnFit} from './termList';

export type Hit<T> = {place: T; foundBy: FoundBy | null};

/** Something that can be searched for: a place, or a landmark or station that leads to some. */
export type Entry<T> = {
  names: string[];
  /** Its kind and where it is. */
  context: string[];
  kind: 'place' | 'otherName' | 'station';
  hits: () => Hit<T>[];
};

/** The entries that have one word of a query, and what it costs for each; undefined when none has. */
type Costs = {found: number[]; of: number[]} | undefined;
export type WordCosts = {inNames: Costs; inContext: Costs};

export type SearchIndex<T> = {
  entries: Entry<T>[];
  hasName: (key: string) => boolean;
  costsOf: (word: Word, allowSlip: boolean) => WordCosts;
};

const OTHER_SPELLING = 3;
export const SLIP = 5;
const WHOLE_CONTEXT = 2;
const PART_OF_CONTEXT = 4.5;

/** A word of a query, worked out once for every index. */
export type Word = ReturnType<typeof wordOf>;

export function wordOf(key: string) {
  const sound = hasHangul(key) ? '' : soundOf(key);
  return {
    key,
    sound: sound.length >= 3 ? sound : undefined,
    byInitials: isInitials(key),
    // A few Latin letters are inside too many words.
    worstFit: /^[a-z]{1,3}$/.test(key) ? FIT.laterStart : FIT.inside,
  };
}

/** Finds a key, however it is spelt, in the texts of each entry. */
function finderOf(textsByEntry: string[][], costOf: (fit: number) => number) {
  const entriesByText = new Map<string, number[]>();
  textsByEntry.forEach((texts, entry) => {
    for (const text of texts) {
      const entries = entriesByText.get(text) ?? [];
      entriesByText.set(text, entries);
      entries.push(entry);
    }
  });
  const noneFound = textsByEntry.map(() => Infinity);
  const owners = [...entriesByText.values()];
  const texts = [...entriesByText.keys()].map(wordsOf);
  const keys = texts.map(words => words.map(keyOf));
  const inScript = (hangul: boolean) =>
    keys.map(words => (words.some(hasHangul) === hangul ? words : []));
  const spelt = termListOf(keys);
  const sounded = termListOf(inScript(false).map(words => words.map(soundOf)));
  const initials = termListOf(texts.map(words => words.map(initialsOf)));

  function find(
    {key, sound, byInitials, worstFit}: Word,
    allowSlip: boolean,
  ): Costs {
    let costs: Costs;
    const note =
      (extra: number): OnFit =>
      (term, fit) => {
        const cost = costOf(fit) + extra;
        if (cost === Infinity) return;
        const {found, of} = (costs ??= {found: [], of: noneFound.slice()});
        for (const entry of owners[term]!) {
          if (of[entry] === Infinity) found.push(entry);
          if (cost < of[entry]!) of[entry] = cost;
        }
      };
    (byInitials ? initials : spelt).find(key, worstFit, note(0));
    if (sound) sounded.find(sound, FIT.laterStart, note(OTHER_SPELLING));
    if (allowSlip) spelt.findSlipped(key, note(SLIP));
    if (allowSlip && sound && sound.length >= SHORTEST_FREE_SLIP)
      sounded.findSlipped(sound, note(SLIP + OTHER_SPELLING));
    return costs;
  }

  return {find, wholeKeys: keys.map(words => words.join(''))};
}

function contextCost(fit: number): number {
  if (fit === FIT.whole) return WHOLE_CONTEXT;
  return fit > FIT.laterWords ? Infinity : PART_OF_CONTEXT;
}

/** Of entries that match equally well, the earlier is listed first. */
export function indexOf<T>(entries: Entry<T>[]): SearchIndex<T> {
  const names = finderOf(
    entries.map(entry => entry.names),
    fit => fit,
  );
  const context = finderOf(
    entries.map(entry => entry.context),
    contextCost,
  );
  const wholeNames = new Set([...names.wholeKeys, ...context.wholeKeys]);
  return {
    entries,
    hasName: key => wholeNames.has(key),
    costsOf: (word, allowSlip) => ({
      inNames: names.find(word, allowSlip),
      // One letter would bring up whole provinces.
      inContext:
        word.key.length > 1 ? context.find(word, allowSlip) : undefined,
    }),
  };
}
