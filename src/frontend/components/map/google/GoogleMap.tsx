import {useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {CITY_HALL} from '../../../../core/geometry';
import {useTheme} from '../../../contexts/ThemeContext';
import {FARTHEST_METRES_PER_DP} from '../camera';
import type {MapRendererProps} from '../MapRenderer';
import {AreaDot, AreaHatching, AreaPolygons} from './AreaOverlays';
import {metresPerDpAt, toGoogleCamera, toLatLng} from './coordinates';
import {mapStyleFor} from './mapStyle';
import {Circles, Dimming, Outline} from './MarkOverlays';

export function GoogleMap({
  scene,
  viewport,
  target,
  onTap,
  onUserMove,
  onSettle,
}: MapRendererProps) {
  const {colors, dark} = useTheme();
  const reducedMotion = useReducedMotion();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const [firstCamera] = useState(
    target ?? {center: CITY_HALL, metresPerDp: FARTHEST_METRES_PER_DP},
  );
  const [metresPerDp, setMetresPerDp] = useState(firstCamera.metresPerDp);
  const mapStyle = useMemo(() => mapStyleFor(colors), [colors]);
  const movable = onUserMove !== undefined;

  useEffect(() => {
    if (!ready || !target) return;
    if (reducedMotion) map.current?.setCamera(toGoogleCamera(target));
    else map.current?.animateCamera(toGoogleCamera(target), {duration: 380});
  }, [ready, target, reducedMotion]);

  async function settle() {
    const camera = await map.current?.getCamera();
    if (camera?.zoom === undefined) return;
    setMetresPerDp(metresPerDpAt(camera.zoom));
    onSettle?.(toLatLng(camera.center));
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={toGoogleCamera(firstCamera)}
      // Padding also lifts Google's logo clear of the sheets. Android needs the map ready first.
      mapPadding={ready ? {...viewport.covered, right: 0} : undefined}
      customMapStyle={mapStyle}
      userInterfaceStyle={dark ? 'dark' : 'light'}
      scrollEnabled={movable}
      zoomEnabled={movable}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setReady(true)}
      onPress={({nativeEvent}) =>
        onTap(toLatLng(nativeEvent.coordinate), metresPerDp)
      }
      onRegionChangeStart={(_region, {isGesture}) =>
        isGesture && onUserMove?.()
      }
      onRegionChangeComplete={() => void settle().catch(() => {})}>
      {ready && (
        <>
          {scene.areas.map(each => (
            <AreaPolygons key={each.area.id} {...each} />
          ))}
          {scene.areas.map(each => (
            <AreaDot key={each.area.id} {...each} metresPerDp={metresPerDp} />
          ))}
          {scene.areas.map(
            ({area, paint}) =>
              paint.level === 'none' && (
                <AreaHatching key={area.id} area={area} />
              ),
          )}
          {scene.spotlight && (
            <Dimming key={`dim ${scene.spotlight.id}`} area={scene.spotlight} />
          )}
          {scene.outlined && (
            <Outline
              key={scene.outlined.id}
              area={scene.outlined}
              color={scene.outlineColor}
            />
          )}
          <Circles circles={scene.circles} metresPerDp={metresPerDp} />
        </>
      )}
    </MapView>
  );
}
