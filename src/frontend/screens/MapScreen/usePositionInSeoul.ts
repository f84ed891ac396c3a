import {SEOUL_BOUNDS, withinBounds} from '../../../core/geometry';
import {useUserPosition} from '../../hooks/useUserPosition';

export function usePositionInSeoul() {
  const {position} = useUserPosition();
  return position && withinBounds(position, SEOUL_BOUNDS)
    ? position
    : undefined;
}
