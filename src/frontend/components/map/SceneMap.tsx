import Constants from 'expo-constants';
import {Platform} from 'react-native';
import {GoogleMap} from './google/GoogleMap';
import type {MapRendererProps} from './MapRenderer';
import {SvgMap} from './svg/SvgMap';

export function SceneMap(props: MapRendererProps) {
  // Google's map crashes on Android in a build that has no key.
  const hasKey =
    Constants.expoConfig?.extra?.googleMaps?.[Platform.OS] === true;
  return hasKey ? <GoogleMap {...props} /> : <SvgMap {...props} />;
}
