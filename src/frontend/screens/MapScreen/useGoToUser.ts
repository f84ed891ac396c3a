import {SEOUL_BOUNDS, withinBounds} from '../../../core/geometry';
import {defineMessages} from '../../../core/wording/defineMessages';
import {useUserPosition} from '../../hooks/useUserPosition';
import {mapViewActions} from '../../stores/mapView';
import {showToast} from '../../stores/toast';

const m = defineMessages({
  unavailable: {
    id: 'map.positionUnavailable',
    defaultMessage: 'Can’t find your position right now.',
    description: 'A toast, when the phone gives no location',
  },
  outside: {
    id: 'map.outsideSeoul',
    defaultMessage: 'You’re outside Seoul. Weekend shows places near you.',
    description: 'A toast. Weekend is the name of a tab.',
  },
});

export function useGoToUser() {
  const {locate} = useUserPosition();
  return async () => {
    const position = await locate();
    if (position === 'denied') return;
    if (position === 'unavailable') showToast(m.unavailable);
    else if (withinBounds(position, SEOUL_BOUNDS))
      mapViewActions.look({kind: 'point', center: position});
    else showToast(m.outside);
  };
}
