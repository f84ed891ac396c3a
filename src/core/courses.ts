import * as v from 'valibot';
import {distanceKm, type LatLng} from './geometry';
import {HOUR, MINUTE} from './seoulTime';
import {CountSchema, TimestampSchema, UuidSchema} from './wire/fields';
import {PlaceSchema} from './wire/outings';

export const MIN_STOPS = 2;
export const MAX_STOPS = 5;
export const MAX_NAME_LENGTH = 40;
export const DEFAULT_STAY_MINUTES = 60;
const TRAVEL_KMH = 15;

const CourseStopSchema = v.object({
  ...PlaceSchema.entries,
  stayMinutes: CountSchema,
});
export type CourseStop = v.InferOutput<typeof CourseStopSchema>;

export const CourseSchema = v.object({
  id: UuidSchema,
  name: v.string(),
  departAt: TimestampSchema,
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
  /** In the order of travel. */
  stops: v.pipe(v.array(CourseStopSchema), v.minLength(MIN_STOPS)),
});
export type Course = v.InferOutput<typeof CourseSchema>;

export type CourseProblems = {
  name?: 'nameMissing' | 'nameTooLong';
  departAt?: 'departureMissing' | 'departurePast';
  stops?: 'tooFewStops' | 'tooManyStops' | 'repeatedStop';
};

export function courseProblems(
  draft: {name: string; departAt: number; stops: readonly {refId: string}[]},
  now: number,
): CourseProblems {
  const problems: CourseProblems = {};
  const nameLength = [...draft.name.trim().normalize()].length;
  if (nameLength === 0) problems.name = 'nameMissing';
  if (nameLength > MAX_NAME_LENGTH) problems.name = 'nameTooLong';
  if (Number.isNaN(draft.departAt)) problems.departAt = 'departureMissing';
  // Departures are chosen by the minute, so the current minute is not past.
  if (draft.departAt + MINUTE <= now) problems.departAt = 'departurePast';
  if (draft.stops.some(({refId}, at) => refId === draft.stops[at - 1]?.refId))
    problems.stops = 'repeatedStop';
  if (draft.stops.length < MIN_STOPS) problems.stops = 'tooFewStops';
  if (draft.stops.length > MAX_STOPS) problems.stops = 'tooManyStops';
  return problems;
}

/** A course starts at its first stop, so that one's arrival is the departure. */
export function withArrivals<Stop extends LatLng & {stayMinutes: number}>(
  stops: readonly Stop[],
  departAt: number,
): {stop: Stop; arrival: number}[] {
  let arrival = departAt;
  return stops.map((stop, index) => {
    const previous = stops[index - 1];
    if (previous) {
      arrival +=
        previous.stayMinutes * MINUTE +
        (distanceKm(previous, stop) / TRAVEL_KMH) * HOUR;
    }
    return {stop, arrival: Math.round(arrival / MINUTE) * MINUTE};
  });
}
