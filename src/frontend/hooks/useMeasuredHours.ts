import {useMemo} from 'react';
import {measuredHours} from '../../core/measuredHours';
import {useCity} from '../contexts/CityContext';
import {useRecentReadings} from './api/readings';
import {useLoad} from './api/useLoad';

/** What was measured at a place, by hours ago. */
export function useMeasuredHours(areaId: string | undefined) {
  const {now} = useCity();
  const readings = useRecentReadings(areaId);
  const {data} = readings;
  return {
    measured: useMemo(() => measuredHours(data ?? [], now), [data, now]),
    load: useLoad(readings),
  };
}
