import * as v from 'valibot';
import {MAX_QUERY_LENGTH, PlaceSchema} from './outings';

export const PlaceQuerySchema = v.object({
  q: v.pipe(v.string(), v.maxLength(MAX_QUERY_LENGTH)),
  /** Also lists the sites whose position is unknown. */
  rough: v.optional(v.picklist(['true', 'false'], 'Expected true or false')),
});

/** What a search matched, where that is none of the place's own names. */
const FoundBySchema = v.object({
  name: v.string(),
  nameKo: v.string(),
  relation: v.picklist(['alias', 'in', 'near']),
  /** From a station to the edge of an area that it is near. */
  km: v.nullable(v.number()),
});
export type FoundBy = v.InferOutput<typeof FoundBySchema>;

export const FoundPlaceSchema = v.object({
  ...PlaceSchema.entries,
  /** The site's position is unknown, so lat and lng are its region's centre. */
  rough: v.optional(v.boolean(), false),
  foundBy: v.optional(v.nullable(FoundBySchema), null),
});
export type FoundPlace = v.InferOutput<typeof FoundPlaceSchema>;
