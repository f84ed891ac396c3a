import {HOUR} from '../../../core/seoulTime';
import {gridOf} from '../../services/resources';
import {useResource} from './useResource';

export function useGrid(neighborhoodId: string) {
  return useResource(gridOf(neighborhoodId), {every: HOUR});
}
