import {keepPreviousData} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  MAX_FOUND_PLACES,
  siteIndexOf,
} from '../../../core/placeSearch/foundPlaces';
import {searchPlaces} from '../../../core/placeSearch/searchPlaces';
import {HOUR} from '../../../core/seoulTime';
import {API} from '../../../core/wire/api';
import type {FoundPlace} from '../../../core/wire/places';
import type {Area} from '../../lib/area';
import {resourceOf} from '../../services/resources';
import {useAreaIndex} from '../useAreaIndex';
import {usePassingResource} from './useResource';

/**
 * Neighborhoods are on the phone, and sites on the server. Those that it last sent are searched
 * with them, so each key shows at once, in the server's order, and none lingers that no longer matches.
 */
export function useFoundPlaces(query: string) {
  const areaIndex = useAreaIndex();
  const {data, error, isPlaceholderData, refetch} = usePassingResource(
    resourceOf(API.places, {q: query, rough: 'true'}),
    {enabled: query !== '', staleTime: HOUR, placeholderData: keepPreviousData},
  );
  const siteIndex = useMemo(
    () => siteIndexOf(data?.filter(({kind}) => kind === 'site') ?? []),
    [data],
  );
  const hits = useMemo(
    () =>
      query
        ? searchPlaces<Area | FoundPlace>([areaIndex(), siteIndex], query, {
            limit: MAX_FOUND_PLACES,
          })
        : [],
    [areaIndex, query, siteIndex],
  );
  return {
    hits,
    sitesAreIn: data !== undefined && !isPlaceholderData,
    error,
    retry: () => void refetch(),
  };
}
