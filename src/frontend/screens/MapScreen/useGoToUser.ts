import {SEOUL_BOUNDS, withinBounds} from '../../../core/geometry';
import {useLocation} from '../../hooks/useLocation';
import {mapViewActions} from '../../hooks/useMapView';
import {showToast} from '../../hooks/useToast';
import {defineMessages} from '../../lib/defineMessages';

const m = defineMessages({
  unavailable: {
    id: 'map.positionUnavailable',
    defaultMessage: 'Can’t find your position right now.',
  },
  outside: {
    id: 'map.outsideSeoul',
    defaultMessage: 'You’re outside Seoul. Weekend shows places near you.',
  },
});

export function useGoToUser() {
  const {locate} = useLocation();
  return async () => {
    const position = await locate();
    if (position === 'denied') return;
    if (position === 'unavailable') showToast(m.unavailable);
    else if (withinBounds(position, SEOUL_BOUNDS))
      mapViewActions.look({kind: 'point', center: position});
    else showToast(m.outside);
  };
}
