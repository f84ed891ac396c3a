import {useNavigation} from '@react-navigation/native';
import type {BottomTabNavigationProp} from '@react-navigation/bottom-tabs';
import {useLayoutEffect} from 'react';
import {slotOf} from '../../../core/seoulTime';
import {mapViewActions, useMapView} from '../../stores/mapView';
import type {TabParams} from '../../navigation/routes';

/** Opens `/?day=5&hour=19` on its hour. A link that names no real hour opens on Now. */
export function useLinkedHour(params: TabParams['Map']) {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Map'>>();
  const {day = '', hour = ''} = params ?? {};

  useLayoutEffect(() => {
    if (!/^[0-6]$/.test(day) || !/^([01]?\d|2[0-3])$/.test(hour)) return;
    const linked = slotOf(Number(day), Number(hour));
    mapViewActions.showSlot(linked);
    // Once the user moves on, the address no longer claims that hour.
    return useMapView.subscribe(({slot}) => {
      if (slot !== linked)
        navigation.setParams({day: undefined, hour: undefined});
    });
  }, [day, hour, navigation]);
}
