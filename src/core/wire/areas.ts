import * as v from 'valibot';
import {AreaIdSchema, LatLngSchema} from './fields';

const RingsSchema = v.array(v.array(v.tuple([v.number(), v.number()])));

export const NeighborhoodSchema = v.object({
  id: AreaIdSchema,
  name: v.string(),
  nameKo: v.string(),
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
