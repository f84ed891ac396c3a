import {disassemble, getChoseong} from 'es-hangul';

const HANGUL = /[가-힣ㄱ-ㅣ]/;
// The last is a vowel of old Korean that is typed for a middle dot.
const BETWEEN_WORDS = /[\s\p{P}\p{Z}\p{Sm}\p{Sc}\p{Sk}ㆍ]+/u;

/** Spells a text letter by letter. es-hangul is too slow to ask about each letter twice. */
function spelling(spell: (letter: string) => string) {
  const known = new Map<string, string>();
  return (text: string) => {
    let spelt = '';
    for (const letter of text) {
      const letters = known.get(letter) ?? spell(letter);
      if (HANGUL.test(letter) || letter < '\u0100') known.set(letter, letters);
      spelt += letters;
    }
    return spelt;
  };
}

export const hasHangul = (text: string) => HANGUL.test(text);
export const isInitials = (key: string) => /^[ㄱ-ㅎ]+$/.test(key);

/** The city itself writes both Shinchon and Sinchon. */
export function wordsOf(text: string): string[] {
  return text
    .normalize('NFC')
    .replace(/['’]/g, '')
    .replace(/shi/gi, 'si')
    .split(BETWEEN_WORDS)
    .filter(Boolean);
}

/** Hangul as its keystrokes, so that 이탱 is the start of 이태원; the rest without case or accents. */
export const keyOf = spelling(letter =>
  HANGUL.test(letter)
    ? disassemble(letter)
    : letter
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[\p{M}\p{Cf}\s]/gu, ''),
);

/** 강남역 is ㄱㄴㅇ. */
export const initialsOf = spelling(letter =>
  HANGUL.test(letter) ? getChoseong(letter) : '',
);

// prettier-ignore
const SAME_SOUND: Record<string, string> = {
  eo: 'o', eu: 'o', u: 'o', ae: 'e', ee: 'i',
  ch: 'j', z: 'j', sh: 's', k: 'g', c: 'g', t: 'd', p: 'b', f: 'b', r: 'l',
};

/** One key for the ways to romanise a name: Myeong, Myong and Myung; Jongno and Chongro. */
export function soundOf(key: string): string {
  return key
    .replace(/e[oue]|ae|[cs]h|[uzkctpfr]/g, letters => SAME_SOUND[letters]!)
    .replace(/n?gl/g, 'ngn')
    .replace(/bl/g, 'mn')
    .replace(/nl/g, 'l')
    .replace(/(.)\1+/g, '$1');
}
