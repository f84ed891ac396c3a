import {distanceKm, type LatLng} from './geometry';

export type Waypoint = LatLng & {name: string};
type TravelMode = 'walk' | 'transit' | 'car';

/** With one stop it has no start: the map app begins wherever its user is. */
export type Route = {stops: readonly Waypoint[]; mode: TravelMode};

/** The link that opens the installed app, and the same maker's web page. */
export type MapLinks = {app: string; web: string};

const LONGEST_WALK_KM = 2;

const MODE_WORDS = {
  walk: {naver: 'walk', naverWeb: 'walk', kakao: 'foot', kakaoWeb: 'walk'},
  car: {naver: 'car', naverWeb: 'car', kakao: 'car', kakaoWeb: 'car'},
  transit: {
    naver: 'public',
    naverWeb: 'transit',
    kakao: 'publictransit',
    kakaoWeb: 'traffic',
  },
} satisfies Record<TravelMode, unknown>;

const isWalk = (from: LatLng, to: LatLng) =>
  distanceKm(from, to) <= LONGEST_WALK_KM;

/** The user's position only chooses the mode, and is no part of the route. */
export function routeThrough(
  stops: readonly Waypoint[],
  userPosition?: LatLng,
): Route {
  if (stops.length === 1) {
    const near = userPosition && stops.every(to => isWalk(userPosition, to));
    return {stops, mode: near ? 'walk' : 'transit'};
  }
  // Never transit: the map apps drop the stops between on it.
  const onFoot = stops.every((to, index) => isWalk(stops[index - 1] ?? to, to));
  return {stops, mode: onFoot ? 'walk' : 'car'};
}

function keyedStops(
  stops: readonly Waypoint[],
  first: string,
  via: (index: number) => string,
  last: string,
) {
  return stops.map((stop, index) => ({
    ...stop,
    key: index === stops.length - 1 ? last : index === 0 ? first : via(index),
  }));
}

/** The web maps split a path on these marks even when they are percent-encoded. */
const nameInPath = (name: string) =>
  encodeURIComponent(name.replace(/[,/:]/g, ' '));

export function naverLinks({stops, mode}: Route, appId: string): MapLinks {
  const keyed = keyedStops(stops, 's', index => `v${index}`, 'd');
  const query = keyed.map(
    ({key, lat, lng, name}) =>
      `${key}lat=${lat}&${key}lng=${lng}&${key}name=${encodeURIComponent(name)}`,
  );
  const path = ['s', 'd', 'v'].map(
    role =>
      keyed
        .filter(({key}) => key.startsWith(role))
        .map(({name, lat, lng}) => `${lng},${lat},${nameInPath(name)},,`)
        .join(':') || '-',
  );
  const {naver, naverWeb} = MODE_WORDS[mode];
  return {
    app: `nmap://route/${naver}?${query.join('&')}&appname=${encodeURIComponent(appId)}`,
    web: `https://map.naver.com/p/directions/${path.join('/')}/${naverWeb}`,
  };
}

export function kakaoLinks({stops, mode}: Route): MapLinks {
  const query = keyedStops(
    stops,
    'sp',
    index => (index === 1 ? 'vp' : `vp${index}`),
    'ep',
  ).map(({key, lat, lng}) => `${key}=${lat},${lng}`);
  const path = stops.map(
    ({name, lat, lng}) => `${nameInPath(name)},${lat},${lng}`,
  );
  const {kakao, kakaoWeb} = MODE_WORDS[mode];
  // Without a start, Kakao's web page takes no mode.
  const action = stops.length === 1 ? 'to' : `by/${kakaoWeb}`;
  return {
    app: `kakaomap://route?${query.join('&')}&by=${kakao}`,
    web: `https://map.kakao.com/link/${action}/${path.join('/')}`,
  };
}
