import * as v from 'valibot';
import {REGIONS} from '../regions';
import {DateSchema} from './fields';
import type {Operation} from './operation';
import {TouristForecastSchema} from './outings';
import {FoundPlaceSchema, PlaceQuerySchema} from './places';

export const OUTING_OPERATIONS = {
  forecastDates: {
    method: 'GET',
    path: '/forecast-dates',
    summary: 'The dates that have a forecast, from today on',
    access: 'public',
    reply: v.array(DateSchema),
  },
  forecasts: {
    method: 'GET',
    path: '/forecasts',
    summary: "Tourist sites' forecasts for a date, in one region or all",
    access: 'public',
    query: v.object({
      date: DateSchema,
      region: v.optional(
        v.picklist(
          ['', ...REGIONS.map(region => region.code)],
          'Expected the code of a forecast region, such as 26350',
        ),
      ),
    }),
    reply: v.array(TouristForecastSchema),
  },
  places: {
    method: 'GET',
    path: '/places',
    summary:
      'Up to 30 neighborhoods and located sites that match a search; with rough=true, unlocated sites too',
    access: 'search',
    query: PlaceQuerySchema,
    reply: v.array(FoundPlaceSchema),
  },
} as const satisfies Record<string, Operation>;
