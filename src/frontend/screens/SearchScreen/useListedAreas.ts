import {useMemo} from 'react';
import {useIntl} from 'react-intl';
import {distanceKm, type LatLng} from '../../../core/geometry';
import type {Hit} from '../../../core/placeSearch/searchIndex';
import {searchPlaces} from '../../../core/placeSearch/searchPlaces';
import {useCity} from '../../contexts/CityContext';
import {useAreaIndex} from '../../hooks/useAreaIndex';
import type {Area} from '../../lib/area';
import {shortNameOf} from '../../wording/placeNames';

/** The query's matches. With nothing typed, every area: the nearest first, or else by name. */
export function useListedAreas(
  query: string,
  position: LatLng | undefined,
): Hit<Area>[] {
  const intl = useIntl();
  const {areas} = useCity();
  const areaIndex = useAreaIndex();

  return useMemo(() => {
    if (query.trim()) return searchPlaces([areaIndex()], query);
    return areas
      .map(place => ({
        place,
        foundBy: null,
        order: position
          ? distanceKm(position, place.centroid)
          : shortNameOf(intl, place).toLowerCase(),
      }))
      .sort((a, b) => (a.order < b.order ? -1 : 1));
  }, [areaIndex, areas, intl, position, query]);
}
