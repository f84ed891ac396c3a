import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useLayoutEffect, useRef} from 'react';
import {useCity} from '../../contexts/CityContext';
import {rowSlotOf} from '../../hooks/shownLevels';
import {useSelectArea} from '../../hooks/useSelectArea';
import {mapQueryOf, slotInQuery, type MapQuery} from '../../lib/mapAddress';
import {mapViewActions, useMapView} from '../../stores/mapView';

/** Writing renders the navigator, and Safari throws when it happens too often. */
const WRITE_AFTER_MS = 450;

const keyOf = ({place, day, hour}: MapQuery) => [place, day, hour].join();

/** Opens a link's place and hour, and keeps the address in step without adding to the history. */
export function useMapAddress(query: MapQuery = {}) {
  const navigation = useNavigation<BottomTabNavigationProp<{Map: MapQuery}>>();
  const focused = useIsFocused();
  const city = useCity();
  const selectArea = useSelectArea();
  const key = keyOf(query);
  const written = useRef<string>(null);
  const areasKnown = city.areas.length > 0;

  const read = useEffectEvent(() => {
    if (key === written.current) return;
    const slot = slotInQuery(query);
    if (slot !== null) mapViewActions.showSlot(slot);
    const id = query.place && String(query.place).toUpperCase();
    if (!id) return;
    const area = city.areasById.get(id);
    if (area) selectArea(area);
    else if (!areasKnown) mapViewActions.select(id, [id]);
    else {
      mapViewActions.deselect();
      mapViewActions.look({kind: 'city'});
    }
  });
  useLayoutEffect(() => read(), [key, areasKnown]);

  const write = useEffectEvent(() => {
    const view = useMapView.getState();
    const {place, day, hour} = mapQueryOf(
      view.selectedId,
      rowSlotOf(view, city),
    );
    written.current = keyOf({place, day, hour});
    if (written.current !== key) navigation.setParams({place, day, hour});
  });
  useEffect(() => {
    if (!focused || !areasKnown) return;
    let timer = setTimeout(write, WRITE_AFTER_MS);
    const stopWatching = useMapView.subscribe((view, before) => {
      if (view.slot === before.slot && view.selectedId === before.selectedId)
        return;
      clearTimeout(timer);
      timer = setTimeout(write, WRITE_AFTER_MS);
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [focused, areasKnown, key]);
}
