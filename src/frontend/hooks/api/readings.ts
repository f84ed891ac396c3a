import {API} from '../../../core/wire/api';
import {resourceOf} from '../../services/resources';
import {POLL_INTERVAL} from './crowds';
import {usePassingResource} from './useResource';

/** An area's last 24 hours. Without an area nothing is asked for. */
export function useRecentReadings(neighborhoodId: string | undefined) {
  return usePassingResource(
    resourceOf(API.readings, {neighborhoodId: neighborhoodId ?? ''}),
    {refetchInterval: POLL_INTERVAL, enabled: neighborhoodId !== undefined},
  );
}
