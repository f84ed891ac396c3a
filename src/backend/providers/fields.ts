import * as v from 'valibot';
import type {Level} from '../../core/levels';
import {DateSchema} from '../../core/wire/fields';

export const CITY_WORDS: Record<Level, string> = {
  quiet: '여유',
  normal: '보통',
  busy: '약간 붐빔',
  crowded: '붐빔',
};

export const LEVELS_BY_CITY_WORD: ReadonlyMap<string, Level> = new Map([
  ...Object.entries(CITY_WORDS).map(
    ([level, word]) => [word, level as Level] as const,
  ),
  ['매우 붐빔', 'crowded'],
]);

/** The services send most numbers as strings, and a few as numbers. */
export const NumeralSchema = v.pipe(
  v.union([v.pipe(v.string(), v.trim(), v.decimal()), v.number()]),
  v.transform(Number),
);

/** YYYYMMDD, read as YYYY-MM-DD. */
export const CompactDateSchema = v.pipe(
  v.string(),
  v.transform(date => date.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')),
  DateSchema,
);
