import * as v from 'valibot';
import {AreaIdSchema, LatLngSchema} from './fields';

const RingsSchema = v.array(v.array(v.tuple([v.number(), v.number()])));

export const AREA_CATEGORIES = [
  'park',
  'mountain',
  'palace',
  'heritage',
  'museum',
  'square',
  'market',
  'shopping',
  'cafes',
  'food',
  'nightlife',
  'business',
  'stadium',
  'station',
  'airport',
] as const;
export type AreaCategory = (typeof AREA_CATEGORIES)[number];

/** The fame of an area that the city added after our table was written. */
export const UNRANKED = 1000;

const GateSchema = v.object({
  /** 0 is Sunday. */
  closedWeekdays: v.array(v.number()),
});
export type Gate = v.InferOutput<typeof GateSchema>;

export const NeighborhoodSchema = v.object({
  id: AreaIdSchema,
  name: v.string(),
  nameKo: v.string(),
  /** What people call it. Read both through `shortNamesOf`. */
  shortName: v.optional(v.string()),
  shortNameKo: v.optional(v.string()),
  category: v.optional(v.nullable(v.picklist(AREA_CATEGORIES)), null),
  /** Set where the whole area lies behind gates. */
  gate: v.optional(v.nullable(GateSchema), null),
  /** 1 is the best known. */
  fame: v.optional(v.number(), UNRANKED),
  district: v.string(),
  districtKo: v.string(),
  areaM2: v.number(),
  /** A point inside the shape. */
  centroid: LatLngSchema,
  polygon: v.variant('type', [
    v.object({type: v.literal('Polygon'), coordinates: RingsSchema}),
    v.object({
      type: v.literal('MultiPolygon'),
      coordinates: v.array(RingsSchema),
    }),
  ]),
});
export type Neighborhood = v.InferOutput<typeof NeighborhoodSchema>;
