import iconv from 'iconv-lite';
import {LEVELS_BY_CITY_WORD} from '../providers/fields';

/** All that is not ASCII in the columns that we read: the levels, and a Korean date's words. */
const KOREAN_WORDS = [
  ...[...LEVELS_BY_CITY_WORD.keys()].flatMap(words => words.split(' ')),
  ...['오전', '오후', '년', '월', '일'],
];

const bytesOf = (word: string, encoding: string) =>
  iconv.encode(word, encoding).toString('latin1');

const UTF8_BY_CP949 = new Map(
  KOREAN_WORDS.map(word => [bytesOf(word, 'cp949'), bytesOf(word, 'utf8')]),
);
const CP949_WORD = new RegExp([...UTF8_BY_CP949.keys()].join('|'), 'g');

/** A cell's text from its bytes, one to a character. Korean Excel saves CP949, so our words are known in that too. */
export function cellText(bytes: string): string {
  const utf8 = bytes.replace(
    CP949_WORD,
    word => UTF8_BY_CP949.get(word) ?? word,
  );
  return Buffer.from(utf8, 'latin1').toString().trim();
}
