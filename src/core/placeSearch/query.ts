import {hasHangul, initialsOf, keyOf, wordsOf} from './keys';
import {KIND_WORDS} from './kindWords';
import {wordOf, type Word} from './searchIndex';

/** One way to read a query. */
export type Reading = {
  naming: Word[];
  /** Too short to find a place by, such as a word just begun. They narrow what the others find. */
  brief: Word[];
  /** A place may lack these: Station, 동, a kind. */
  describing: Word[];
};

const SHORTEST_NAMING = 4;

/** More words than any name has; the rest would only cost time. */
const MAX_WORDS = 10;

const keysOf = (words: string[]) =>
  new Set(words.map(word => keyOf(wordsOf(word).join(''))));

const FILLERS = keysOf(
  `the a an of in at on to and near nearby around me area exit line subway metro quiet
   근처 주변 근방 일대 쪽 앞 에서 지하철 출구 한산한 조용한`.split(/\s+/),
);
const EXIT_OR_LINE = /^\d+(호선|번|번출구)$/;

/** 강ㄴㅇ or ㄱ남역. One consonant at the end is a syllable being typed. */
const SOME_INITIALS = /^[가-힣]*[ㄱ-ㅎ][ㄱ-ㅎ가-힣]+$/;

const DESCRIBING = keysOf([
  ...Object.values(KIND_WORDS).flat(),
  ...`seoul korea dong ro gil street st road stn village district temple tower university univ
      서울 동 길 거리 골목 마을 입구`.split(/\s+/),
]);

const isCommon = (word: string) =>
  FILLERS.has(keyOf(word)) ||
  DESCRIBING.has(keyOf(word)) ||
  EXIT_OR_LINE.test(word);

/** Korean writes 성수동 and 잠실롯데월드 as one word: splits off a common ending, or else a known name. */
function splitUp(word: string, isName: (key: string) => boolean): string[] {
  if (isCommon(word)) return [word];
  const shortest = hasHangul(word) ? 2 : 4;
  const cuts = Array.from(
    {length: Math.max(0, word.length - shortest)},
    (_, at) => shortest + at,
  );
  const beforeEnding = cuts.find(
    cut =>
      isCommon(word.slice(cut)) && (hasHangul(word) || word.length - cut > 2),
  );
  if (beforeEnding)
    return [
      ...splitUp(word.slice(0, beforeEnding), isName),
      word.slice(beforeEnding),
    ];
  if (!hasHangul(word) || isName(keyOf(word))) return [word];
  const afterName = cuts
    .reverse()
    .find(cut => isName(keyOf(word.slice(0, cut))));
  return afterName ? [word.slice(0, afterName), word.slice(afterName)] : [word];
}

function sorted(words: Word[]): Reading {
  const described = words.filter(
    ({key}) => DESCRIBING.has(key) || /^\d+$/.test(key),
  );
  const describing = described.length < words.length ? described : [];
  const rest = words.filter(word => !describing.includes(word));
  const longest = Math.max(...rest.map(({key}) => key.length));
  const naming = rest.filter(
    ({key}) => key.length >= Math.min(SHORTEST_NAMING, longest),
  );
  return {
    naming,
    brief: rest.filter(word => !naming.includes(word)),
    describing,
  };
}

/** The query as one name, then word by word. Punctuation alone has no reading. */
export function readingsOf(
  query: string,
  isName: (key: string) => boolean,
): Reading[] {
  const typed = query
    .split(/[\s,·]+/)
    .map(word => wordsOf(word).join(''))
    .filter(keyOf);
  if (typed.length === 0) return [];
  const joined = typed.join('');
  const asOne = (key: string) => ({
    naming: [wordOf(key)],
    brief: [],
    describing: [],
  });
  const whole = asOne(keyOf(joined));
  if (SOME_INITIALS.test(joined)) return [whole, asOne(initialsOf(joined))];

  const words = typed
    .flatMap(word => splitUp(word, isName))
    .filter(word => !EXIT_OR_LINE.test(word))
    .map(keyOf)
    .filter(key => key && !FILLERS.has(key))
    .slice(0, MAX_WORDS)
    .map(wordOf);
  if (words.length === 0 || words[0]?.key === keyOf(joined)) return [whole];

  return [whole, sorted(words)];
}
