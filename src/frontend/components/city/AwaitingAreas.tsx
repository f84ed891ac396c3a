import {useNeighborhoods} from '../../hooks/api/crowds';
import {useRefresh} from '../../hooks/useFeed';
import {Awaiting} from '../Awaiting';

export function AwaitingAreas() {
  return <Awaiting error={useNeighborhoods().error} onRetry={useRefresh()} />;
}
