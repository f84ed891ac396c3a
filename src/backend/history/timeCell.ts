import {DateTime, FixedOffsetZone} from 'luxon';
import {SEOUL_ZONE} from '../../core/seoulTime';

export const DATE_ORDERS = ['dmy', 'mdy'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const TIME = new RegExp(
  [
    /^(?<date>.+?)(?:T|,? )/,
    /(?<before>오전|오후)? ?/,
    /(?<hour>\d\d?):(?<minute>\d\d)(?::(?<second>\d\d)(?:[.,]\d+)?)?/,
    / ?(?<after>AM|PM)? ?/,
    /(?<zone>Z|UTC|KST|[+-]\d\d(?::?\d\d)?)?$/,
  ]
    .map(part => part.source)
    .join(''),
);
const YEAR_FIRST = /^(\d{4})(?:[-/.]|년) ?(\d\d?)(?:[-/.]|월) ?(\d\d?)[.일]?$/;
const YEAR_LAST = /^(\d\d?)([-/.]) ?(\d\d?)[-/.] ?(\d{4}|\d\d)$/;
const NAMED_MONTH = ['d MMM y', 'd-MMM-y', 'MMM d, y', 'd MMMM y', 'MMMM d, y'];
/** Days since 1899-12-30, which a spreadsheet shows once a cell loses its format. */
const SERIAL = /^\d{5}([.,]\d+)?$/;

const UNREADABLE = 'is not a date and time such as 2026-06-04 08:20';

function dayOf(text: string, order: DateOrder | undefined) {
  const [, year, month, day] = YEAR_FIRST.exec(text) ?? [];
  if (year) return {year: Number(year), month: Number(month), day: Number(day)};

  const [, first, separator, second, last] = YEAR_LAST.exec(text) ?? [];
  if (last) {
    // Only day-first countries write dots. With a short year, Koreans put the year first.
    const known = separator === '.' && last.length === 4 ? 'dmy' : undefined;
    if (!order && !known) {
      throw new Error(
        'could be day or month first; write the year first, or import with --date-order dmy or --date-order mdy',
      );
    }
    const dayFirst = (order ?? known) === 'dmy';
    return {
      year: Number(last.padStart(4, '20')),
      month: Number(dayFirst ? second : first),
      day: Number(dayFirst ? first : second),
    };
  }

  for (const format of NAMED_MONTH) {
    const date = DateTime.fromFormat(text, format, {locale: 'en-US'});
    if (date.isValid)
      return {year: date.year, month: date.month, day: date.day};
  }
  throw new Error(UNREADABLE);
}

function zoneOf(text: string | undefined) {
  if (!text || text === 'KST') return SEOUL_ZONE;
  if (text === 'Z' || text === 'UTC') return FixedOffsetZone.utcInstance;
  const offset = text.replace(/^(.\d\d)(\d\d)$/, '$1:$2');
  return FixedOffsetZone.parseSpecifier(`UTC${offset}`);
}

/** A time as we write it or as a spreadsheet saves it. Without an offset it is Seoul's. */
export function parseTimeCell(cell: string, order?: DateOrder): number {
  if (SERIAL.test(cell)) {
    // Readings fall on whole minutes, and a serial number is rounded.
    const minutes = Math.round(Number(cell.replace(',', '.')) * 24 * 60);
    return DateTime.fromISO('1899-12-30', {zone: SEOUL_ZONE})
      .plus({minutes})
      .toMillis();
  }

  const parts = TIME.exec(cell.toUpperCase().replace(/\s+/g, ' '))?.groups;
  if (!parts?.date) throw new Error(UNREADABLE);
  const half = parts.before ?? parts.after;
  const hour = Number(parts.hour);
  const time = DateTime.fromObject(
    {
      ...dayOf(parts.date, order),
      hour: half
        ? (hour % 12) + (['PM', '오후'].includes(half) ? 12 : 0)
        : hour,
      minute: Number(parts.minute),
      second: Number(parts.second ?? 0),
    },
    {zone: zoneOf(parts.zone)},
  );
  if (!time.isValid || (half && hour > 12)) throw new Error('does not exist');
  return time.toMillis();
}
