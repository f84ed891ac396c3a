import * as v from 'valibot';
import {
  CityWeekSchema,
  GridCellSchema,
  LiveSnapshotSchema,
  NeighborhoodSchema,
} from '../../core/wire/crowds';
import {DateSchema} from '../../core/wire/fields';
import {TouristForecastSchema} from '../../core/wire/outings';
import {StatusSchema} from '../../core/wire/status';

export const STATUS = {path: '/status', schema: StatusSchema};
export const NEIGHBORHOODS = {
  path: '/neighborhoods',
  schema: v.array(NeighborhoodSchema),
};
export const SNAPSHOTS = {
  path: '/snapshots',
  schema: v.array(LiveSnapshotSchema),
};
export const CITY_WEEK = {path: '/patterns', schema: CityWeekSchema};
export const FORECAST_DATES = {
  path: '/forecast-dates',
  schema: v.array(DateSchema),
};

export const gridOf = (neighborhoodId: string) => ({
  path: `/grid?${new URLSearchParams({neighborhoodId})}`,
  schema: v.array(GridCellSchema),
  keep: 20,
});

/** A date's every region, so that the filter works at once and offline. */
export const forecastsOn = (date: string) => ({
  path: `/forecasts?${new URLSearchParams({date})}`,
  schema: v.array(TouristForecastSchema),
  keep: 3,
});

export const regionForecastsOn = (date: string, region: string) => ({
  path: `/forecasts?${new URLSearchParams({date, region})}`,
  schema: v.array(TouristForecastSchema),
});
