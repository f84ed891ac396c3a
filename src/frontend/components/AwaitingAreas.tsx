import {useNeighborhoods} from '../hooks/api/crowds';
import {useRefresh} from '../hooks/api/useFeed';
import {Awaiting} from './PageMessage';

export function AwaitingAreas() {
  return (
    <Awaiting failed={useNeighborhoods().isError} onRetry={useRefresh()} />
  );
}
