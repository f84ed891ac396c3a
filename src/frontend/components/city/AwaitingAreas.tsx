import {useNeighborhoods, useStatus} from '../../hooks/api/crowds';
import {useRefresh} from '../../hooks/useFeed';
import {Awaiting} from '../Awaiting';

export function AwaitingAreas() {
  const areasError = useNeighborhoods().error;
  const statusError = useStatus().error;
  return <Awaiting error={areasError ?? statusError} onRetry={useRefresh()} />;
}
