import {memo, useCallback, useEffect, useMemo, useRef} from 'react';
import {useIntl} from 'react-intl';
import type {LatLng} from '../../../core/geometry';

import type {Viewport} from '../../components/map/camera';
import {areasTapped, buildScene} from '../../components/map/scene';
import {SceneMap} from '../../components/map/SceneMap';
import {useCity} from '../../contexts/CityContext';
import {useTheme} from '../../contexts/ThemeContext';
import type {Area} from '../../lib/area';
import {mapViewActions, useMapView} from '../../stores/mapView';
import {useStars} from '../../stores/stars';
import {MapControls} from './MapControls';
import {useMapCamera} from './useMapCamera';
import {useShownPaints} from './useShownPaints';
import {useToolLayout} from './useToolLayout';

type Props = {
  viewport: Viewport;
  selected: Area | null;
  user: LatLng | undefined;
};

export const CrowdMap = memo(function CrowdMap({
  viewport,
  selected,
  user,
}: Props) {
  const intl = useIntl();
  const {areas, unusualIds} = useCity();
  const {dark, textScale} = useTheme();
  const stars = useStars(state => state.stars);
  const onNow = useMapView(view => view.slot === null);
  const paints = useShownPaints();
  const tools = useToolLayout(viewport, selected !== null);
  const {frame, zoomBy, ...camera} = useMapCamera(tools.framed, selected);

  const ringedIds = onNow || unusualIds.size === 0 ? unusualIds : undefined;
  const controls = tools.boxes;
  const scene = useMemo(() => {
    const starredIds = new Set(stars.map(star => star.neighborhoodId));
    return buildScene({
      frame,
      areas,
      paints,
      ringedIds,
      selected,
      dark,
      user,
      labelling: {intl, textScale, viewport, controls, unusualIds, starredIds},
    });
    // prettier-ignore
  }, [
    frame,
    areas,
    paints,
    ringedIds,
    selected,
    dark,
    user,
    intl,
    textScale,
    viewport,
    controls,
    unusualIds,
    stars,
  ]);

  // Read at the tap, so that a new scene does not rebuild the gestures.
  const shown = useRef(scene);
  useEffect(() => void (shown.current = scene), [scene]);
  const onTap = useCallback((point: LatLng, metresPerDp: number) => {
    const ids = areasTapped(shown.current, point, metresPerDp).map(
      ({id}) => id,
    );
    if (ids[0]) mapViewActions.select(ids[0], ids);
    else mapViewActions.deselect();
  }, []);

  return (
    <>
      <SceneMap
        scene={scene}
        viewport={tools.aboveLegend}
        onTap={onTap}
        onUserMove={mapViewActions.releaseFocus}
        {...camera}
      />
      {areas.length > 0 && (
        <MapControls
          layout={tools}
          metresPerDp={frame.metresPerDp}
          onZoom={zoomBy}
        />
      )}
    </>
  );
});
