import type * as v from 'valibot';
import {API, WHOLE_WEEK} from '../../core/wire/api';
import type {PartOf} from '../../core/wire/operation';

/** An operation with its query filled in. The path names it in both caches. */
export type Resource<T> = {
  path: string;
  schema: v.GenericSchema<unknown, T>;
  /** How many replies of this route stay on the phone, where it takes a query. */
  keep?: number;
};

export function resourceOf<Op extends {path: string; reply: v.GenericSchema}>(
  {path, reply}: Op,
  ...[query]: Op extends {query: unknown} ? [PartOf<Op, 'query'>] : [undefined?]
): Resource<v.InferOutput<Op['reply']>> {
  const search = query && new URLSearchParams(query as Record<string, string>);
  return {path: search ? `${path}?${search}` : path, schema: reply};
}

export const STATUS = resourceOf(API.status);
export const NEIGHBORHOODS = resourceOf(API.neighborhoods);
export const SNAPSHOTS = resourceOf(API.snapshots);
export const CITY_WEEK = resourceOf(WHOLE_WEEK);
export const FORECAST_DATES = resourceOf(API.forecastDates);
export const MESSAGES = resourceOf(API.messages);

export const gridOf = (neighborhoodId: string) => ({
  ...resourceOf(API.grid, {neighborhoodId}),
  keep: 20,
});

/** A date's every region, so that the filter works at once and offline. */
export const forecastsOn = (date: string) => ({
  ...resourceOf(API.forecasts, {date}),
  keep: 3,
});

export const reportCountsOf = (neighborhoodId: string) =>
  resourceOf(API.reportCounts, {neighborhoodId});
