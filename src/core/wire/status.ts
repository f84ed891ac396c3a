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
});
export type Status = v.InferOutput<typeof StatusSchema>;
