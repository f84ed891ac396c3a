import * as v from 'valibot';
import {expect, test} from 'vitest';
import {PushMessageSchema} from '../../core/wire/device';
import {phoneAt, seoul, starOf} from '../testing/client';
import {database, liveServer} from '../testing/perTest';
import {typicalHour} from '../testing/readings';
import {AREA, friday, scene, wantsQuiet} from './testing/scene';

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
      title: 'Hongdae is now quiet · Sample data',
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
  expect(await first.phone.messages()).toHaveLength(1);
  await first.at('12:10', 'crowded');
  await first.app.close();

  const standInData = {crowd: async () => null};
  const second = await scene('12:12', null, {...options, standInData});
  await second.phone.register(wantsQuiet);
  expect(await second.at('12:15', 'quiet')).toBe(1);
  expect(await second.phone.messages()).toHaveLength(1);
  expect(await phoneAt(second.app, first.phone.id).messages()).toEqual([]);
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
  expect(await phone.messages()).toMatchObject([
    {
      title: 'Hongdae is usually busy from 14:00 · Sample data',
      body: 'It is normal now. That hour was busy on 1 of 1 recorded day, and today may differ.',
    },
  ]);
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
      body: `Hongdae: busy · usually quietest at 20:00
Bosingak: last seen quiet at 05:30 · not enough history for today
Gangnam Station: quiet · not enough history for today`,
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
    {
      title: '오늘의 브리핑',
      body: '홍대: 여유 · 오늘에 맞는 기록이 아직 부족해요',
      neighborhoodId: AREA,
    },
    {
      title: '홍대, 지금 한산해요',
      body: '지금은 ‘여유’ 단계예요 (11:30 측정).',
    },
  ]);
});

test('after a restart the briefing waits for the first sweep', async () => {
  const options = {database: await database('live')};
  const first = await liveServer({now: friday('07:00'), ...options});
  const {id, register} = phoneAt(first.live);
  await register([starOf(AREA, {briefing: true})]);
  await first.live.sweep();
  await first.live.close();

  const {city, live} = await liveServer({now: friday('08:05'), ...options});
  city.setLevel(AREA, 'normal');
  expect(await live.evaluateAlerts()).toBe(0);
  await live.sweep();
  expect(await live.evaluateAlerts()).toBe(1);
  expect((await phoneAt(live, id).messages())[0].body).toMatch(
    /^Hongdae: normal/,
  );
});

test('on a weekday holiday the warning and the briefing go by Sundays, and say so', async () => {
  const monday = clock => `2027-03-01 ${clock}`;
  const {app, phone, at} = await scene(monday('12:00'), [
    starOf(AREA, {earlyWarn: true, briefing: true, briefingTime: '13:00'}),
  ]);
  await app.addReadings([
    ...typicalHour(AREA, '2027-02-22 13:00', 'crowded'),
    ...typicalHour(AREA, '2027-02-22 14:00', 'quiet'),
    ...typicalHour(AREA, '2027-02-28 14:00', 'busy'),
    ...typicalHour(AREA, '2027-02-28 21:00', 'normal'),
  ]);
  expect(await at(monday('12:00'), 'quiet')).toBe(0);
  expect(await at(monday('13:00'))).toBe(2);
  const note = 'Today is a public holiday, so this goes by Sundays.';
  expect(await phone.messages()).toMatchObject([
    {body: `Hongdae: quiet · usually quietest at 21:00\n${note}`},
    {
      title: expect.stringContaining('from 14:00'),
      body: expect.stringContaining(note),
    },
  ]);
});

test('a palace that empties at closing time is not announced, nor briefed as quiet', async () => {
  const PALACE = 'POI008';
  const {app, phone, at} = await scene('2027-01-07 16:50', [
    starOf(PALACE, {quietAlert: true, briefing: true}),
  ]);
  await app.addReadings([
    ...typicalHour(PALACE, '2027-01-01 08:00', 'quiet'),
    ...typicalHour(PALACE, '2027-01-01 10:00', 'normal'),
    ...typicalHour(PALACE, '2027-01-01 19:00', 'quiet'),
  ]);
  app.standIn.setLevel(PALACE, 'busy');
  await at('2027-01-07 16:55');
  app.standIn.setLevel(PALACE, 'quiet');
  expect(await at('2027-01-07 17:05')).toBe(0);

  expect(await at('08:00')).toBe(1);
  expect((await phone.messages())[0].body).toMatch(
    /^Gyeongbokgung.*: may be closed now · usually quietest at 10:00$/,
  );
});
