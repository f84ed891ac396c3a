import Constants from 'expo-constants';
import {SERVER_URL} from './serverUrl';

/** Each variant has its own, so that a widget's tap opens the app that drew it. */
export const APP_SCHEME = `${Constants.expoConfig?.scheme}://`;

export function placeLink(neighborhoodId: string): string {
  return `${APP_SCHEME}place/${encodeURIComponent(neighborhoodId)}`;
}

export const PRIVACY_LINK = `${SERVER_URL}/privacy`;

/** Opens in the app where it is installed, and on the web elsewhere. */
export function weekendLink(date: string, region: string | undefined): string {
  const query = new URLSearchParams(region ? {date, region} : {date});
  return `${SERVER_URL}/weekend?${query}`;
}
