import {distance} from 'fastest-levenshtein';
import {textFinderOf} from './textFinder';

/** How well a key fits a term. As with every cost in the search, less is better. */
export const FIT = {
  whole: 0,
  firstWords: 1,
  start: 2,
  laterWords: 2.5,
  laterStart: 3,
  inside: 4,
};
/** 강 may be 가오리 half typed, but is more likely 강남. */
const SPLIT_SYLLABLE = 0.25;

const SHORTEST_SLIP = 5;
/** A shorter key resembles too much, unless it is a whole word with the right first letter. */
export const SHORTEST_FREE_SLIP = 7;

const [WORD_EDGE, TERM_EDGE] = [1, 2];

export type OnFit = (term: number, fit: number) => void;
const isVowel = (letter = '') => letter >= 'ㅏ' && letter <= 'ㅣ';

function isOneSlip(key: string, other: string): boolean {
  const edits = distance(key, other);
  if (edits !== 2) return edits === 1;
  const at = [...key].findIndex((letter, index) => letter !== other[index]);
  return other === key.slice(0, at) + key[at + 1] + key[at] + key.slice(at + 2);
}

/** Terms, each given as the keys of its words. */
export function termListOf(terms: string[][]) {
  const text = terms.map(words => `${words.join('')}\n`).join('');
  const edges = new Uint8Array(text.length);
  const termAt = new Uint32Array(text.length);
  let end = 0;
  terms.forEach((words, term) => {
    const start = end;
    for (const word of words) edges[(end += word.length)] = WORD_EDGE;
    edges[start] = edges[end] = TERM_EDGE;
    termAt.fill(term, start, ++end);
  });

  function fitBetween(from: number, to: number): number {
    if (!edges[from]) return FIT.inside;
    if (edges[from] === WORD_EDGE)
      return edges[to] ? FIT.laterWords : FIT.laterStart;
    if (edges[to]) return edges[to] === TERM_EDGE ? FIT.whole : FIT.firstWords;
    return isVowel(text[to]) ? FIT.start + SPLIT_SYLLABLE : FIT.start;
  }

  const eachPlaceOf = textFinderOf(text, at => edges[at] !== 0);

  return {
    find(key: string, worstFit: number, onFit: OnFit) {
      eachPlaceOf(key, at => {
        const fit = fitBetween(at, at + key.length);
        if (fit <= worstFit) onFit(termAt[at]!, fit);
      });
    },

    /** With one letter wrong, extra, missing or swapped with the next. */
    findSlipped(key: string, onFit: OnFit) {
      const {length} = key;
      if (length < SHORTEST_SLIP) return;
      const isShort = length < SHORTEST_FREE_SLIP;
      const tryFrom = (from: number) => {
        if (!edges[from]) return;
        for (let to = from + length - 1; to <= from + length + 1; to++) {
          if (isShort && !edges[to]) continue;
          if (
            termAt[to] === termAt[from] &&
            isOneSlip(key, text.slice(from, to))
          ) {
            onFit(termAt[from]!, fitBetween(from, to));
          }
        }
      };
      if (isShort) return eachPlaceOf(key.charAt(0), tryFrom);

      // One slip leaves whole either what comes before the middle letter or what comes after.
      const middle = Math.floor(length / 2);
      eachPlaceOf(key.slice(0, middle), tryFrom);
      eachPlaceOf(key.slice(middle + 1), at => {
        for (let from = at - middle - 2; from <= at - middle; from++)
          tryFrom(from);
      });
    },
  };
}
