import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import type {MapLinks} from '../../core/directions';

/** Naver Map asks who is calling. It is the same on both platforms. */
export const APP_ID = Constants.expoConfig?.android?.package ?? '';

export async function openWebMap({web}: MapLinks) {
  await Linking.openURL(web);
}

/** Tries and catches, as `canOpenURL` needs manifest entries on Android 11 and later. */
export async function openMapApp(links: MapLinks) {
  await Linking.openURL(links.app).catch(() => openWebMap(links));
}
