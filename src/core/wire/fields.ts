import * as v from 'valibot';
import {LEVELS} from '../levels';

export const AreaIdSchema = v.pipe(v.string(), v.nonEmpty(), v.maxLength(32));
export const LevelSchema = v.picklist(LEVELS);
export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const UuidSchema = v.pipe(v.string(), v.uuid());
export const LatLngSchema = v.object({lat: v.number(), lng: v.number()});

// Date rolls 31 February over into March. Luxon is too slow for a forecast's thousands of rows.
const isRealDate = (date: string) =>
  new Date(date).getUTCDate() === Number(date.slice(8));

export const DateSchema = v.pipe(
  v.string(),
  v.isoDate('Expected a date as YYYY-MM-DD'),
  v.check(isRealDate, 'No such date'),
);

export const ClockSchema = v.pipe(
  v.string(),
  v.isoTime('Expected a time as HH:mm'),
);

export const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp('Expected an ISO 8601 time with an offset'),
  v.check(
    time => isRealDate(time.slice(0, 10)) && !Number.isNaN(Date.parse(time)),
    'No such time',
  ),
);
