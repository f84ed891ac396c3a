// What a release has written must open whole in every later one. Add to this; never edit it.
const FORMAT_1 = {
  settings: {
    theme: 'dark',
    language: 'ko',
    textScale: 1.5,
    askedForLocation: true,
    locationBannerDismissed: true,
  },
  device: {
    id: '3f2b8c1e-5a47-4d39-9c11-7e0f6a2b4d58',
    idsToDelete: ['8a6d2f40-1b3c-4e57-8f90-2c4e6a8b0d13'],
    shownMessageIds: ['m1'],
  },
  stars: {
    stars: [
      {
        neighborhoodId: 'POI007',
        createdAt: '2027-01-06T09:00:00+09:00',
        quietAlert: true,
        briefing: true,
        briefingTime: '07:30',
        earlyWarn: false,
      },
    ],
    unsent: true,
  },
  reports: {
    reports: [
      {
        id: '5c1d7e92-3f48-4a6b-b0c2-9d8e7f6a5b43',
        neighborhoodId: 'POI007',
        level: 'busy',
        createdAt: '2027-01-06T09:05:00+09:00',
        status: 'rejected',
        tooSoon: true,
      },
    ],
  },
  courses: {
    courses: [
      {
        id: '9e8d7c6b-5a49-4382-a1b0-c9d8e7f6a5b4',
        name: '주말 🌊',
        departAt: '2027-01-09T10:00:00+09:00',
        createdAt: '2027-01-06T09:10:00+09:00',
        updatedAt: '2027-01-06T09:12:00+09:00',
        stops: [
          ['neighborhood', 'POI008', null],
          ['site', 's1', '11110'],
        ].map(([kind, refId, regionCode]) => ({
          kind,
          refId,
          regionCode,
          name: 'Palace',
          nameKo: '궁',
          locality: 'Jongno-gu',
          localityKo: '종로구',
          lat: 37.58,
          lng: 126.98,
          stayMinutes: 45,
        })),
      },
    ],
  },
};

jest.mock('react-native-mmkv', () => {
  const values = new Map();
  return {
    values,
    createMMKV: () => ({
      getString: key => values.get(key),
      set: (key, value) => values.set(key, value),
    }),
  };
});

test.each(Object.entries(FORMAT_1))(
  'format 1 of %s opens whole',
  (name, state) => {
    require('react-native-mmkv').values.set(
      name,
      JSON.stringify({state, version: 1}),
    );
    const store = require(`./${name}`)[
      `use${name[0].toUpperCase()}${name.slice(1)}`
    ];
    expect(store.getState()).toMatchObject(state);
  },
);

test.each([
  [1, {minutes: 2}],
  [2, {seconds: 120}],
  [3, {ms: 120_000}],
])(
  'a store at version %i goes through each migration that it lacks',
  (version, state) => {
    const v = require('valibot');
    require('react-native-mmkv').values.set(
      'timer',
      JSON.stringify({state, version}),
    );
    const store = require('./createStoredState').createStoredState(
      {
        key: 'timer',
        migrations: [
          ({minutes}) => ({seconds: minutes * 60}),
          ({seconds}) => ({ms: seconds * 1000}),
        ],
      },
      {ms: v.fallback(v.number(), 0)},
    );
    expect(store.getState()).toEqual({ms: 120_000});
  },
);
