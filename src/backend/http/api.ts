import * as v from 'valibot';
import {REGIONS} from '../../core/regions';
import {
  CityWeekSchema,
  GridCellSchema,
  LiveSnapshotSchema,
  NeighborhoodSchema,
  TypicalPatternSchema,
} from '../../core/wire/crowds';
import {
  DeviceRecordSchema,
  DeviceSettingsSchema,
  NewReportSchema,
  PushMessageSchema,
  ReportCountsSchema,
  StarSchema,
} from '../../core/wire/device';
import {AreaIdSchema, DateSchema} from '../../core/wire/fields';
import {
  MAX_QUERY_LENGTH,
  PlaceSchema,
  TouristForecastSchema,
} from '../../core/wire/outings';
import {StatusSchema} from '../../core/wire/status';

export const MAX_BODY_BYTES = 64 * 1024;
const MAX_STARS = 300;

/** The router checks requests by these, and docs/openapi.json is written from them. */
export type Operation = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  summary: string;
  /** `device` needs the device's id; it and `search` are rate-limited. */
  access: 'public' | 'search' | 'device';
  query?: v.ObjectSchema<v.ObjectEntries, undefined>;
  body?: v.GenericSchema;
  /** 200 unless given. */
  status?: 201 | 204;
  reply?: v.GenericSchema;
  refusals?: Record<number, string>;
};

const AreaQuerySchema = v.object({neighborhoodId: AreaIdSchema});
const NO_SUCH_AREA = {404: 'There is no such neighborhood.'};

export const API = {
  status: {
    method: 'GET',
    path: '/status',
    summary: 'The source, the state of each feed and the extent of the history',
    access: 'public',
    reply: StatusSchema,
  },
  neighborhoods: {
    method: 'GET',
    path: '/neighborhoods',
    summary: "The city's current areas with their outlines",
    access: 'public',
    reply: v.array(NeighborhoodSchema),
  },
  snapshots: {
    method: 'GET',
    path: '/snapshots',
    summary: 'The latest reading of each area that has one',
    access: 'public',
    reply: v.array(LiveSnapshotSchema),
  },
  patterns: {
    method: 'GET',
    path: '/patterns',
    summary: "One area's typical values as rows, or every area's week packed",
    access: 'public',
    query: v.object({neighborhoodId: v.optional(AreaIdSchema)}),
    reply: v.union([v.array(TypicalPatternSchema), CityWeekSchema]),
    refusals: NO_SUCH_AREA,
  },
  grid: {
    method: 'GET',
    path: '/grid',
    summary: 'The 250 m cells that touch an area',
    access: 'public',
    query: AreaQuerySchema,
    reply: v.array(GridCellSchema),
    refusals: {...NO_SUCH_AREA, 503: 'No grid has been loaded yet.'},
  },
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
    summary: 'Up to 30 neighborhoods and located sites that match a search',
    access: 'search',
    query: v.object({q: v.pipe(v.string(), v.maxLength(MAX_QUERY_LENGTH))}),
    reply: v.array(PlaceSchema),
  },
  reportCounts: {
    method: 'GET',
    path: '/reports',
    summary: "The last hour's reports of an area, one for each device",
    access: 'public',
    query: AreaQuerySchema,
    reply: ReportCountsSchema,
    refusals: NO_SUCH_AREA,
  },
  addReport: {
    method: 'POST',
    path: '/reports',
    summary: 'Report a level; the same id may be sent again',
    access: 'device',
    body: NewReportSchema,
    status: 201,
    refusals: {
      429: 'REPORT_TOO_SOON: within 30 minutes of another report of the area. RATE_LIMITED: too many requests; see Retry-After.',
    },
  },
  putStars: {
    method: 'PUT',
    path: '/stars',
    summary: "Replace the device's stars",
    access: 'device',
    body: v.pipe(
      v.array(StarSchema),
      v.maxLength(MAX_STARS, `Expected at most ${MAX_STARS} stars`),
    ),
    status: 204,
  },
  putDevice: {
    method: 'PUT',
    path: '/device',
    summary: "Set the device's push token, platform and language",
    access: 'device',
    body: v.pipe(
      DeviceSettingsSchema,
      v.check(
        ({pushToken}) => !/[\p{Cc}\p{Cs}]/u.test(pushToken ?? ''),
        'pushToken holds a character that is not text',
      ),
    ),
    status: 204,
  },
  device: {
    method: 'GET',
    path: '/device',
    summary: 'All that is held for the device',
    access: 'device',
    reply: DeviceRecordSchema,
    refusals: {404: 'Nothing is held.'},
  },
  deleteDevice: {
    method: 'DELETE',
    path: '/device',
    summary: 'Delete all that is held for the device',
    access: 'device',
    status: 204,
  },
  messages: {
    method: 'GET',
    path: '/messages',
    summary: "The device's unexpired alerts, oldest first",
    access: 'device',
    reply: v.array(PushMessageSchema),
  },
} as const satisfies Record<string, Operation>;
