import {distanceKm, type LatLng} from './geometry';

export type Waypoint = LatLng & {name: string};

const LONGEST_WALK_KM = 2;

/** Transit is never asked for: the map apps drop the stops between on it. */
function isWalk(stops: readonly Waypoint[]): boolean {
  return stops.every(
    (stop, index) =>
      distanceKm(stops[index - 1] ?? stop, stop) <= LONGEST_WALK_KM,
  );
}

function keyedStops(
  stops: readonly Waypoint[],
  first: string,
  via: (index: number) => string,
  last: string,
) {
  return stops.map((stop, index) => ({
    ...stop,
    key: index === 0 ? first : index === stops.length - 1 ? last : via(index),
  }));
}

export function naverMapLink(
  stops: readonly Waypoint[],
  appId: string,
): string {
  const query = keyedStops(stops, 's', index => `v${index}`, 'd').map(
    ({key, lat, lng, name}) =>
      `${key}lat=${lat}&${key}lng=${lng}&${key}name=${encodeURIComponent(name)}`,
  );
  return `nmap://route/${isWalk(stops) ? 'walk' : 'car'}?${query.join('&')}&appname=${encodeURIComponent(appId)}`;
}

export function kakaoMapLink(stops: readonly Waypoint[]): string {
  const query = keyedStops(
    stops,
    'sp',
    index => (index === 1 ? 'vp' : `vp${index}`),
    'ep',
  ).map(({key, lat, lng}) => `${key}=${lat},${lng}`);
  return `kakaomap://route?${query.join('&')}&by=${isWalk(stops) ? 'foot' : 'car'}`;
}

export function kakaoWebLink(stops: readonly Waypoint[]): string {
  // Kakao splits on commas and slashes even when they are percent-encoded.
  const path = stops.map(
    ({name, lat, lng}) =>
      `${encodeURIComponent(name.replace(/[,/]/g, ' '))},${lat},${lng}`,
  );
  return `https://map.kakao.com/link/by/${isWalk(stops) ? 'walk' : 'car'}/${path.join('/')}`;
}
