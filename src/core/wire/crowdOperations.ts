import * as v from 'valibot';
import {NeighborhoodSchema} from './areas';
import {
  AreaReadingSchema,
  CityWeekSchema,
  GridCellSchema,
  LiveSnapshotSchema,
  TypicalPatternSchema,
} from './crowds';
import {AreaIdSchema} from './fields';
import {AreaQuerySchema, NO_SUCH_AREA, type Operation} from './operation';
import {StatusSchema} from './status';

export const CROWD_OPERATIONS = {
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
  readings: {
    method: 'GET',
    path: '/readings',
    summary: "An area's readings of the last 24 hours, oldest first",
    access: 'public',
    query: AreaQuerySchema,
    reply: v.array(AreaReadingSchema),
    refusals: NO_SUCH_AREA,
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
} as const satisfies Record<string, Operation>;
