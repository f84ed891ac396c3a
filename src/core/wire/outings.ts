import * as v from 'valibot';
import {FORECAST_LEVELS} from '../levels';
import {DateSchema} from './fields';

export const TouristForecastSchema = v.object({
  siteId: v.string(),
  siteName: v.string(),
  regionCode: v.string(),
  regionName: v.string(),
  lat: v.number(),
  lng: v.number(),
  /** The site's place is unknown, so lat and lng are its region's centre. */
  rough: v.boolean(),
  date: DateSchema,
  level: v.picklist(FORECAST_LEVELS),
  rate: v.nullable(v.number()),
});
export type TouristForecast = v.InferOutput<typeof TouristForecastSchema>;

/** The forecast feed's `lastError` on a server that is not set up for forecasts. */
export const NO_FORECAST_KEY = 'TOUR_API_KEY is not set.';

export const MAX_QUERY_LENGTH = 100;

/** Somewhere a course can stop. */
export const PlaceSchema = v.object({
  kind: v.picklist(['neighborhood', 'site']),
  refId: v.string(),
  name: v.string(),
  nameKo: v.string(),
  /** A neighborhood's district or a site's region. */
  locality: v.string(),
  localityKo: v.string(),
  /** Sites only: the `region` to ask `/forecasts` for. */
  regionCode: v.nullable(v.string()),
  lat: v.number(),
  lng: v.number(),
});
export type Place = v.InferOutput<typeof PlaceSchema>;
