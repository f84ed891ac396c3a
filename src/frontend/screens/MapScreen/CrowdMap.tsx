import {useCallback, useMemo} from 'react';
import {CITY_HALL, type LatLng} from '../../../core/geometry';
import {areasAtTap} from '../../../core/hitTest';
import {
  cameraShowing,
  type Camera,
  type Viewport,
} from '../../components/map/camera';
import {buildScene} from '../../components/map/scene';
import {SceneMap} from '../../components/map/SceneMap';
import {useCity, type City} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';

import {shownLevelsAt} from '../../hooks/shownLevels';
import {mapViewActions, useMapView, type Focus} from '../../stores/mapView';
import type {Area} from '../../lib/area';

/** Centred on City Hall, and wide enough for every area. */
const WHOLE_CITY = {
  south: CITY_HALL.lat - 0.15,
  north: CITY_HALL.lat + 0.15,
  west: CITY_HALL.lng - 0.19,
  east: CITY_HALL.lng + 0.19,
};
const AROUND_USER_METRES_PER_DP = 36;

function cameraFor(
  focus: Focus,
  viewport: Viewport,
  areasById: City['areasById'],
): Camera | null {
  if (focus.kind === 'city')
    return cameraShowing(WHOLE_CITY, viewport, {share: 1});
  if (focus.kind === 'point')
    return {center: focus.center, metresPerDp: AROUND_USER_METRES_PER_DP};
  const area = areasById.get(focus.id);
  return area
    ? cameraShowing(area.bounds, viewport, {share: 0.7, closest: 6})
    : null;
}

type Props = {
  viewport: Viewport;
  selected: Area | null;
  user: LatLng | undefined;
};

export function CrowdMap({viewport, selected, user}: Props) {
  const {areas, areasById, readings, weekOf} = useCity();
  const {dark} = useTheme();

  const slot = useMapView(view => view.slot);
  const focus = useMapView(view => view.focus);

  const target = useMemo(
    () => focus && cameraFor(focus, viewport, areasById),
    [focus, viewport, areasById],
  );
  const scene = useMemo(
    () =>
      buildScene({
        areas,
        shown: shownLevelsAt({readings, weekOf}, slot),
        selected,
        dark,
        user,
      }),
    [areas, slot, readings, weekOf, selected, dark, user],
  );

  const onTap = useCallback(
    (point: LatLng, metresPerDp: number) => {
      const ids = areasAtTap(areas, point, metresPerDp).map(area => area.id);
      if (ids[0]) mapViewActions.select(ids[0], ids);
      else mapViewActions.deselect();
    },
    [areas],
  );

  return (
    <SceneMap
      scene={scene}
      viewport={viewport}
      target={target}
      onTap={onTap}
      onUserMove={mapViewActions.releaseFocus}
      onSettle={mapViewActions.settleAt}
    />
  );
}
