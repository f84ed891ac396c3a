import * as v from 'valibot';
import {expect, test} from 'vitest';
import {PushMessageSchema} from '../../core/wire/device';
import {phoneAt, seoul, starOf} from '../testing/client';
import {database, liveServer, server} from '../testing/perTest';
import {typicalHour} from '../testing/readings';

const AREA = 'POI008';
const friday = clock => seoul(`2027-01-08 ${clock}`);
const timeOf = when => (when.includes(' ') ? seoul(when) : friday(when));

async function scene(start, stars, options = {}) {
  const app = await server({now: timeOf(start), history: 'none', ...options});
  const phone = phoneAt(app);
  if (stars) await phone.register(stars);
  /** Moves the clock, sweeps, and resolves to how many alerts were sent. */
  async function at(when, level) {
    app.setNow(timeOf(when));
    if (level !== undefined) app.standIn.setLevel(AREA, level);
    await app.sweep();
    return app.evaluateAlerts();
  }
  return {app, phone, at};
}
const wantsQuiet = [starOf(AREA, {quietAlert: true})];

test('check 6: one quiet alert, and none for a second change within 3 hours', async () => {
  const {app, phone, at} = await scene('12:00', wantsQuiet);
  await phoneAt(app).register([starOf(AREA)]);
  await phoneAt(app).call('PUT', '/stars', wantsQuiet);
  expect([
    await at('12:00', 'crowded'),
    await at('12:05', 'quiet'),
    await at('12:10'),
  ]).toEqual([0, 1, 0]);
  expect(
    v.parse(v.array(PushMessageSchema), await phone.messages()),
  ).toMatchObject([
    {
      kind: 'quiet',
      neighborhoodId: AREA,
      title: 'Gyeongbokgung Palace is now quiet · Sample data',
      expiresAt: '2027-01-08T12:35:00+09:00',
    },
  ]);

  await phone.call('PUT', '/stars', []);
  await phone.call('PUT', '/stars', wantsQuiet);
  expect([
    await at('14:50', 'busy'),
    await at('14:55', 'normal'),
    await at('15:10'),
  ]).toEqual([0, 0, 0]);
  expect(await phone.messages()).toEqual([]);
  expect([await at('15:15', 'busy'), await at('15:20', 'normal')]).toEqual([
    0, 1,
  ]);
});

test('a star that is added after the change hears nothing of it', async () => {
  const {phone, at} = await scene('12:00');
  await at('12:00', 'crowded');
  await at('12:05', 'quiet');
  await at('12:10');
  await phone.register(wantsQuiet);
  expect(await at('12:15')).toBe(0);
});

test('limits, and the level before a change, survive a restart', async () => {
  const options = {database: await database('sample')};
  const first = await scene('12:00', wantsQuiet, options);
  await first.at('12:00', 'crowded');
  expect(await first.at('12:05', 'quiet')).toBe(1);
  await first.at('12:10', 'crowded');
  await first.app.close();

  const standInData = {crowd: async () => null};
  const second = await scene('12:12', null, {...options, standInData});
  await second.phone.register(wantsQuiet);
  expect(await second.at('12:15', 'quiet')).toBe(1);
  expect(await second.phone.messages()).toHaveLength(1);
  expect(await phoneAt(second.app, first.phone.id).messages()).toHaveLength(1);
});

test('a refused send uses up no limit, and is tried again only while it is true', async () => {
  const answers = [false, false, false, true];
  const pushChannel = {send: async pushes => pushes.map(() => answers.shift())};
  const {at} = await scene('12:00', wantsQuiet, {pushChannel});
  await at('12:00', 'busy');
  expect([
    await at('12:05', 'quiet'),
    await at('12:10'),
    await at('12:15', 'busy'),
  ]).toEqual([0, 0, 0]);
  expect(answers).toHaveLength(2);
  expect([
    await at('12:20', 'quiet'),
    await at('12:25'),
    await at('12:30'),
  ]).toEqual([0, 1, 0]);
});

test('an alert expires at 23:00, and what happens in quiet hours is never sent', async () => {
  const {phone, at} = await scene('22:45', wantsQuiet);
  await at('22:45', 'busy');
  await at('22:50', 'quiet');
  expect((await phone.messages())[0].expiresAt).toBe(
    '2027-01-08T23:00:00+09:00',
  );
  const sent = [];
  for (const [clock, level] of [
    ['06:00', 'busy'],
    ['06:30', 'quiet'],
    ['07:00'],
    ['07:05'],
  ]) {
    sent.push(await at(`2027-01-09 ${clock}`, level));
  }
  expect(sent).toEqual([0, 0, 0, 0]);
});

test('an early warning comes once a day, from a fresh calm reading before a busy hour', async () => {
  const {app, phone, at} = await scene('10:00', [
    starOf(AREA, {earlyWarn: true}),
  ]);
  for (const hour of [
    '01 12:00',
    '01 13:00',
    '01 14:00',
    '01 18:00',
    '02 07:00',
    '02 08:00',
  ]) {
    await app.addReadings(typicalHour(AREA, `2027-01-${hour}`, 'crowded'));
  }
  expect(await at('10:30', 'quiet')).toBe(0);
  expect(await at('11:00', null)).toBe(0);
  expect(await at('12:00', 'busy')).toBe(0);
  expect(await at('13:00', 'normal')).toBe(1);
  expect((await phone.messages())[0].body).toBe(
    'It is normal now, and usually crowded at 14:00.',
  );
  expect([
    await at('17:30'),
    await at('2027-01-09 06:30'),
    await at('2027-01-09 07:00'),
  ]).toEqual([0, 0, 1]);
});

test('a briefing lists every star, once a day for each distinct time', async () => {
  const briefing = briefingTime => ({briefing: true, briefingTime});
  const stars = [
    starOf(AREA, briefing('06:30')),
    starOf('POI010', briefing('06:30')),
    starOf('POI014', briefing('23:50')),
  ];
  const {app, phone, at} = await scene('06:00', stars);
  await app.addReadings([
    ...typicalHour(AREA, '2027-01-01 05:00', 'quiet'),
    ...typicalHour(AREA, '2027-01-01 09:00', 'busy'),
    ...typicalHour(AREA, '2027-01-01 20:00', 'normal'),
  ]);
  app.standIn.setLevel('POI010', 'quiet');
  await at('06:00');
  app.standIn.setLevel('POI010', null);
  app.standIn.setLevel('POI014', 'quiet');

  expect([
    await at('06:29', 'busy'),
    await at('06:34'),
    await at('06:39'),
  ]).toEqual([0, 1, 0]);
  expect(await phone.messages()).toMatchObject([
    {
      kind: 'briefing',
      neighborhoodId: null,
      expiresAt: '2027-01-08T08:34:00+09:00',
      body: `Gyeongbokgung Palace: busy · usually quietest at 20:00
Bosingak: last seen quiet at 05:30
Gangnam Station: quiet`,
    },
  ]);
  const nextDay = clock => at(`2027-01-09 ${clock}`);
  expect([
    await nextDay('00:20'),
    await nextDay('00:25'),
    await nextDay('07:31'),
  ]).toEqual([1, 0, 0]);
});

test('no briefing goes for a time that had passed when it was set', async () => {
  const stars = [starOf(AREA, {briefing: true, briefingTime: '08:00'})];
  const {app, phone, at} = await scene('08:10', stars);
  expect(await at('08:15')).toBe(0);
  await phone.call('PUT', '/stars', [{...stars[0], briefingTime: '08:12'}]);
  expect(await at('08:20')).toBe(0);

  // Sending the same list again is not setting the time again.
  app.setNow(seoul('2027-01-09 08:13'));
  await phone.call('PUT', '/stars', [
    {...stars[0], briefingTime: '08:12'},
    starOf('POI001'),
  ]);
  expect(await at('2027-01-09 08:15')).toBe(1);
});

test("live messages are unlabelled, and in the device's language", async () => {
  const {city, live} = await liveServer({now: friday('12:00')});
  const phone = phoneAt(live);
  await phone.register(
    [starOf(AREA, {quietAlert: true, briefing: true, briefingTime: '12:00'})],
    'ko',
  );
  for (const level of ['crowded', 'quiet']) {
    city.setLevel(AREA, level);
    await live.sweep();
  }
  await live.evaluateAlerts();
  expect(await phone.messages()).toMatchObject([
    {title: '오늘의 브리핑', body: '경복궁: 여유', neighborhoodId: AREA},
    {
      title: '경복궁, 지금 한산해요',
      body: '지금은 ‘여유’ 단계예요 (11:30 측정).',
    },
  ]);
});
