import {useMemo, useState} from 'react';
import {CITY_HALL, type LatLng} from '../../../core/geometry';
import type {Region} from '../../../core/regions';
import {nearestFirst} from '../../../core/weekend';
import type {useForecasts} from '../../hooks/api/forecasts';

/** The list's rows. While a date loads, the last one's stay, so that the list keeps its place. */
export function useSites(
  {sites, error}: ReturnType<typeof useForecasts>,
  region: Region | undefined,
  position: LatLng | undefined,
) {
  const [shown, setShown] = useState(sites);
  const waiting = !sites && !error;
  if (!waiting && shown !== sites) setShown(sites);

  const rows = useMemo(
    () =>
      nearestFirst(
        (shown ?? []).filter(
          site => !region || site.regionCode === region.code,
        ),
        position ?? CITY_HALL,
      ),
    [shown, region, position],
  );
  return {rows, waiting};
}
