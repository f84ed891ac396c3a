import {
  startTransition,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {CITY_HALL} from '../../../core/geometry';
import {
  cameraShowing,
  CLOSEST_METRES_PER_DP,
  FARTHEST_METRES_PER_DP,
  type Camera,
  type Viewport,
} from '../../components/map/camera';
import {cameraOf, frameFor, type Frame} from '../../components/map/frame';
import {useCity} from '../../contexts/CityContext';
import type {Area} from '../../lib/area';
import {clamp} from '../../lib/clamp';
import {mapViewActions, useMapView, type Focus} from '../../stores/mapView';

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
  areasById: ReadonlyMap<string, Area>,
): Camera {
  if (focus.kind === 'point')
    return {center: focus.center, metresPerDp: AROUND_USER_METRES_PER_DP};
  const area = focus.kind === 'area' && areasById.get(focus.id);
  return area
    ? cameraShowing(area.bounds, viewport, {share: 0.7, closest: 6})
    : cameraShowing(WHOLE_CITY, viewport, {share: 1});
}

/** Where the map should look, and the frame that it last asked to have drawn. */
export function useMapCamera(viewport: Viewport, selected: Area | null) {
  const {areasById} = useCity();
  const focus = useMapView(view => view.focus);
  /** With no focus: where the map last rested, or is on its way to. */
  const [free, setFree] = useState<{camera: Camera; followed: boolean}>();

  const followed = free?.followed ? free.camera : undefined;
  const target = useMemo(() => {
    const camera = focus ? cameraFor(focus, viewport, areasById) : followed;
    return camera ? frameFor(camera, viewport) : null;
  }, [focus, followed, viewport, areasById]);
  const [frame, setFrame] = useState(
    () =>
      target ??
      frameFor(cameraFor({kind: 'city'}, viewport, areasById), viewport),
  );

  // As a transition, the new picture does not hold up a finger that comes down again.
  const onReframe = useCallback(
    (next: Frame) => startTransition(() => setFrame(next)),
    [],
  );
  const onSettle = useCallback(
    (rested: Frame) => {
      const camera = cameraOf(rested, viewport);
      setFree({camera, followed: false});
      mapViewActions.settleAt(camera.center);
    },
    [viewport],
  );

  // Turning the phone, or resizing the window, keeps the selected place or else the middle.
  const lastWidth = useRef(viewport.width);
  useEffect(() => {
    if (lastWidth.current === viewport.width) return;
    lastWidth.current = viewport.width;
    if (focus) return;
    if (selected) mapViewActions.look({kind: 'area', id: selected.id});
    else setFree(last => last && {...last, followed: true});
  }, [viewport.width, focus, selected]);

  function zoomBy(factor: number) {
    const from = cameraOf(target ?? frame, viewport);
    const metresPerDp = clamp(
      from.metresPerDp / factor,
      CLOSEST_METRES_PER_DP,
      FARTHEST_METRES_PER_DP,
    );
    mapViewActions.releaseFocus();
    setFree({camera: {...from, metresPerDp}, followed: true});
  }

  return {frame, target, zoomBy, onReframe, onSettle};
}
