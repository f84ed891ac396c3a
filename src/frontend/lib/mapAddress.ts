import {hourOf, slotOf, weekdayOf, type Slot} from '../../core/seoulTime';

/** The map's query. From a link, each part may be any text. */
export type MapQuery = {place?: string; day?: string; hour?: string};

export function mapQueryOf(
  placeId: string | null,
  slot: Slot | null,
): MapQuery {
  return {
    ...(placeId !== null && {place: placeId}),
    ...(slot !== null && {
      day: String(weekdayOf(slot)),
      hour: String(hourOf(slot)),
    }),
  };
}

/** Null where the query names no real hour. */
export function slotInQuery({day = '', hour = ''}: MapQuery): Slot | null {
  return /^[0-6]$/.test(day) && /^([01]?\d|2[0-3])$/.test(hour)
    ? slotOf(Number(day), Number(hour))
    : null;
}

/** "/?place=POI068&day=6&hour=15" */
export function mapPath(placeId: string, slot: Slot | null): string {
  return `/?${new URLSearchParams(mapQueryOf(placeId, slot))}`;
}
