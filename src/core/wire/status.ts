import * as v from 'valibot';
import {CountSchema, DateSchema, TimestampSchema} from './fields';

export const SOURCES = ['live', 'recording', 'sample'] as const;
export type Source = (typeof SOURCES)[number];

const FeedStatusSchema = v.object({
  updatedAt: v.nullable(TimestampSchema),
  ageSeconds: v.nullable(v.number()),
  lastError: v.nullable(v.string()),
});

export const StatusSchema = v.object({
  source: v.picklist(SOURCES),
  approximateOutlines: v.boolean(),
  feeds: v.object({
    crowds: FeedStatusSchema,
    grid: FeedStatusSchema,
    forecasts: FeedStatusSchema,
  }),
  history: v.object({
    since: v.nullable(DateSchema),
    days: CountSchema,
    readings: CountSchema,
  }),
  holidays: v.optional(
    v.object({
      /** The last date whose holidays are known. */
      through: v.nullable(DateSchema),
      lastError: v.nullable(v.string()),
    }),
    {through: null, lastError: null},
  ),
  database: v.optional(
    v.object({
      /** Changes when the database is a new one, which holds nothing of any device. */
      id: v.nullable(v.string()),
      lastError: v.nullable(v.string()),
      /** Readings that wait in memory to be stored. */
      backlog: CountSchema,
    }),
    {id: null, lastError: null, backlog: 0},
  ),
});
export type Status = v.InferOutput<typeof StatusSchema>;
