import {ReportCountsSchema} from '../../../core/wire/device';
import {POLL_INTERVAL} from './crowds';
import {usePassingResource} from './useResource';

export function reportCountsPath(neighborhoodId: string): string {
  return `/reports?${new URLSearchParams({neighborhoodId})}`;
}

export function useReportCounts(neighborhoodId: string) {
  return usePassingResource(
    {path: reportCountsPath(neighborhoodId), schema: ReportCountsSchema},
    {refetchInterval: POLL_INTERVAL},
  );
}
