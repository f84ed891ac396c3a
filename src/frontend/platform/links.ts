import {SERVER_URL} from './serverUrl';

export const APP_SCHEME = 'seoulcongestion://';

export function placeLink(neighborhoodId: string): string {
  return `${APP_SCHEME}place/${encodeURIComponent(neighborhoodId)}`;
}

/** Opens in the app where it is installed, and on the web elsewhere. */
export function weekendLink(date: string, region: string | undefined): string {
  const query = new URLSearchParams(region ? {date, region} : {date});
  return `${SERVER_URL}/weekend?${query}`;
}
