import * as v from 'valibot';
import {HOURS_IN_WEEK} from '../seoulTime';
import {TRENDS} from '../trend';
import {
  AreaIdSchema,
  CountSchema,
  DateSchema,
  LatLngSchema,
  LevelSchema,
  TimestampSchema,
} from './fields';

export const AreaReadingSchema = v.object({
  neighborhoodId: AreaIdSchema,
  level: LevelSchema,
  popMin: CountSchema,
  popMax: CountSchema,
  observedAt: TimestampSchema,
});
export type AreaReading = v.InferOutput<typeof AreaReadingSchema>;

export const LiveSnapshotSchema = v.object({
  ...AreaReadingSchema.entries,
  fetchedAt: TimestampSchema,
  trend: v.optional(v.nullable(v.picklist(TRENDS)), null),
});
export type LiveSnapshot = v.InferOutput<typeof LiveSnapshotSchema>;

export const TypicalPatternSchema = v.object({
  neighborhoodId: AreaIdSchema,
  weekday: CountSchema,
  hour: CountSchema,
  meanScore: v.number(),
  level: v.nullable(LevelSchema),
  sampleCount: CountSchema,
  dayCount: CountSchema,
  busyDayCount: CountSchema,
});
export type TypicalPattern = v.InferOutput<typeof TypicalPatternSchema>;

const SlotsSchema = v.pipe(v.string(), v.length(HOURS_IN_WEEK));

/** Every area's week, packed by `packWeek`. An area with no history may be absent. */
export const CityWeekSchema = v.object({
  recordingSince: v.nullable(DateSchema),
  areas: v.record(v.string(), v.tuple([SlotsSchema, SlotsSchema])),
  /** Packed by `packBusyDays`, for the same areas. */
  busyDays: v.optional(v.record(v.string(), SlotsSchema), {}),
  /** Public holidays from yesterday on, in order, weekends' included. */
  holidays: v.optional(v.array(DateSchema), []),
});
export type CityWeek = v.InferOutput<typeof CityWeekSchema>;

export const GridCellSchema = v.object({
  id: v.string(),
  neighborhoodId: AreaIdSchema,
  center: LatLngSchema,
  residents: CountSchema,
  /** The city hid the whole figure, as it does for 3 people or fewer. */
  masked: v.boolean(),
  dataDate: DateSchema,
});
export type GridCell = v.InferOutput<typeof GridCellSchema>;
