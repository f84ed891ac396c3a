import {useCallback} from 'react';
import {withAreasAtItsDot} from '../../core/hitTest';
import {useCity} from '../contexts/CityContext';
import type {Area} from '../lib/area';
import {mapViewActions} from '../stores/mapView';

/** Selects an area that was picked by name, as a tap on its middle would. */
export function useSelectArea(select = mapViewActions.select) {
  const {areas} = useCity();
  return useCallback(
    (area: Area) =>
      select(
        area.id,
        withAreasAtItsDot(areas, area).map(({id}) => id),
      ),
    [areas, select],
  );
}
