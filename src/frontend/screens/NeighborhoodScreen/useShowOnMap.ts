import {useNavigation} from '@react-navigation/native';
import {useSelectArea} from '../../hooks/useSelectArea';
import type {Area} from '../../lib/area';
import {BACK_TO_MAP} from '../../navigation/routes';
import {mapViewActions, type TimeChoice} from '../../stores/mapView';

/** Opens the map on this place, at an hour. */
export function useShowOnMap(area: Area) {
  const navigation = useNavigation();
  const selectArea = useSelectArea();
  return (choice: TimeChoice) => {
    mapViewActions.chooseTime(choice);
    selectArea(area);
    navigation.dispatch(BACK_TO_MAP);
  };
}
