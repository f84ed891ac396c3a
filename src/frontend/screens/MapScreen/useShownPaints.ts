import {useMemo} from 'react';
import {useReducedMotion} from 'react-native-reanimated';
import {paintFor, type Paints} from '../../components/map/paints';
import {useCity} from '../../contexts/CityContext';
import {rowSlotOf, shownLevelsAt} from '../../hooks/shownLevels';
import {useMapView} from '../../stores/mapView';

const FADE_MS = 400;

/** The areas' colours at the chosen hour. Choosing another renders nothing here. */
export function useShownPaints(): Paints {
  const city = useCity();
  const reducedMotion = useReducedMotion();
  return useMemo(() => {
    const lookUpFor = (view = useMapView.getState()) => ({
      view,
      shown: shownLevelsAt(city, rowSlotOf(view, city)),
    });
    let latest = lookUpFor();
    return {
      of(areaId) {
        if (latest.view !== useMapView.getState()) latest = lookUpFor();
        return paintFor(latest.shown(areaId));
      },
      subscribe: onChange =>
        useMapView.subscribe((view, before) => {
          if (view.slot !== before.slot || view.day !== before.day) onChange();
        }),
      fadeMs: () =>
        useMapView.getState().playing && !reducedMotion ? FADE_MS : 0,
    };
  }, [city, reducedMotion]);
}
