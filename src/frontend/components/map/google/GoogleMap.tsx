import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import MapView, {PROVIDER_GOOGLE} from 'react-native-maps';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../../contexts/ThemeContext';
import {logFailureOf} from '../../../platform/failureLog';
import {cameraOf, frameFor, type Frame} from '../frame';
import {GLIDE_MS, type MapRendererProps} from '../MapRenderer';
import {metresPerDpAt, toGoogleCamera, toLatLng} from './coordinates';
import {mapStyleFor} from './mapStyle';
import {Overlays} from './Overlays';

export function GoogleMap({
  scene,
  viewport,
  target,
  onTap,
  onUserMove,
  onReframe,
  onSettle,
}: MapRendererProps) {
  const {colors, dark} = useTheme();
  const reducedMotion = useReducedMotion();
  const map = useRef<MapView>(null);
  // Android gets ready again each time it comes back into sight, and then
  // restores every overlay as it was first mounted. So they are mounted afresh.
  const [timesReady, setTimesReady] = useState(0);
  const ready = timesReady > 0;
  const [firstCamera] = useState(() => cameraOf(scene.frame, viewport));
  const mapStyle = useMemo(() => mapStyleFor(colors), [colors]);
  const movable = onUserMove !== undefined;

  const moveTo = useEffectEvent((frame: Frame) => {
    const camera = toGoogleCamera(cameraOf(frame, viewport));
    if (reducedMotion) map.current?.setCamera(camera);
    else map.current?.animateCamera(camera, {duration: GLIDE_MS});
  });
  useEffect(() => {
    if (timesReady > 0 && target) moveTo(target);
  }, [timesReady, target]);

  async function settle() {
    const camera = await map.current?.getCamera();
    if (camera?.zoom === undefined) return;
    const frame = frameFor(
      {
        center: toLatLng(camera.center),
        metresPerDp: metresPerDpAt(camera.zoom),
      },
      viewport,
    );
    onReframe?.(frame);
    onSettle?.(frame);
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
      moveOnMarkerPress={false}
      onMapReady={() => setTimesReady(times => times + 1)}
      onPress={({nativeEvent}) =>
        onTap(toLatLng(nativeEvent.coordinate), scene.frame.metresPerDp)
      }
      onRegionChangeStart={(_region, {isGesture}) =>
        isGesture && onUserMove?.()
      }
      onRegionChangeComplete={() =>
        void settle().catch(logFailureOf('Reading the map’s camera'))
      }>
      {ready && <Overlays key={timesReady} scene={scene} onTap={onTap} />}
    </MapView>
  );
}
