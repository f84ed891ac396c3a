import fc from 'fast-check';
import {expect, test} from 'vitest';
import {kakaoLinks, naverLinks, routeThrough} from './directions';

const PARK = {name: 'Park', lat: 37.5, lng: 127};

test('one place is reached by transit, from a start that the map app finds', () => {
  const route = routeThrough([PARK]);
  expect(naverLinks(route, 'app')).toEqual({
    app: 'nmap://route/public?dlat=37.5&dlng=127&dname=Park&appname=app',
    web: 'https://map.naver.com/p/directions/-/127,37.5,Park,,/-/transit',
  });
  expect(kakaoLinks(route)).toEqual({
    app: 'kakaomap://route?ep=37.5,127&by=publictransit',
    web: 'https://map.kakao.com/link/to/Park,37.5,127',
  });
});

test.each([
  [37.517, 'walk'],
  [37.519, 'transit'],
])('a user at %f goes by %s, and is no part of the route', (lat, mode) => {
  expect(routeThrough([PARK], {lat, lng: 127})).toEqual({stops: [PARK], mode});
});

test('any names survive each directions link, with the stops in order', () => {
  const name = fc.string({
    unit: fc.constantFrom(...'궁a ,/:()[]&=?#%+🌊'),
    minLength: 1,
  });
  fc.assert(
    fc.property(fc.array(name, {minLength: 2, maxLength: 5}), names => {
      const stops = names.map((name, index) => ({
        name,
        lat: 37 + index,
        lng: 127,
      }));
      const between = stops.slice(1, -1).map((_, index) => index + 1);

      const route = routeThrough(stops);
      const naver = new URL(naverLinks(route, 'app').app).searchParams;
      const keys = ['s', ...between.map(index => `v${index}`), 'd'];
      expect(
        keys.map(key => ({
          name: naver.get(`${key}name`),
          lat: +naver.get(`${key}lat`),
          lng: +naver.get(`${key}lng`),
        })),
      ).toEqual(stops);

      expect([...new URL(kakaoLinks(route).app).searchParams.keys()]).toEqual([
        'sp',
        ...['vp', 'vp2', 'vp3'].slice(0, between.length),
        'ep',
        'by',
      ]);

      const web = decodeURIComponent(new URL(kakaoLinks(route).web).pathname)
        .split('/')
        .slice(3);
      expect(web).toEqual([
        'car',
        ...stops.map(
          ({name, lat}) => `${name.replace(/[,/:]/g, ' ')},${lat},127`,
        ),
      ]);

      const [start, end, via] = decodeURIComponent(
        new URL(naverLinks(route, 'app').web).pathname,
      )
        .split('/')
        .slice(3);
      expect(
        [start, ...(via === '-' ? [] : via.split(':')), end].map(
          stop => +stop.split(',')[1],
        ),
      ).toEqual(stops.map(({lat}) => lat));
    }),
  );
});
