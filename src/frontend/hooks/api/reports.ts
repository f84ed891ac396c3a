import {reportCountsOf} from '../../services/resources';
import {POLL_INTERVAL} from './crowds';
import {usePassingResource} from './useResource';

export function useReportCounts(neighborhoodId: string) {
  return usePassingResource(reportCountsOf(neighborhoodId), {
    refetchInterval: POLL_INTERVAL,
  });
}
