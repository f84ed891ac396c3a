import type {NavigationContainerRef} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {Dimensions, Platform, type ViewProps} from 'react-native';
import {SEOUL_BOUNDS, withinBounds} from '../../core/geometry';
import {useUserPosition} from '../hooks/useUserPosition';
import {mapViewActions, useMapView} from '../stores/mapView';
import type {StackParams} from './routes';

/** A window this wide shows the whole city well, so it stays on that. */
const WIDE_WINDOW = 800;
const WEB_INPUT_EVENTS = ['pointerdown', 'keydown', 'wheel'];

/**
 * The first position centres the map, or opens Weekend outside Seoul, unless a link
 * or the user has chosen first. Returns the props by which the root view hears of a touch.
 */
export function useLaunchByPosition(
  navigation: NavigationContainerRef<StackParams>,
  ready: boolean,
): ViewProps {
  const {position} = useUserPosition();
  const decided = useRef(false);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const listening = new AbortController();
    for (const type of WEB_INPUT_EVENTS) {
      window.addEventListener(type, () => (decided.current = true), {
        capture: true,
        passive: true,
        signal: listening.signal,
      });
    }
    return () => listening.abort();
  }, []);

  useEffect(() => {
    if (!ready || !position || decided.current) return;
    decided.current = true;
    // A screen reader's actions are not touches, but they leave these traces.
    const {slot, selectedId} = useMapView.getState();
    const untouchedMap =
      navigation.getCurrentRoute()?.name === 'Map' &&
      slot === null &&
      selectedId === null;
    if (!untouchedMap) return;
    if (!withinBounds(position, SEOUL_BOUNDS))
      navigation.navigate('Home', {screen: 'Weekend'});
    else if (Dimensions.get('window').width < WIDE_WINDOW)
      mapViewActions.look({kind: 'point', center: position});
  }, [ready, position, navigation]);

  return {onTouchStart: () => (decided.current = true)};
}
