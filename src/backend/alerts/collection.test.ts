import {expect, test} from 'vitest';
import {starOf} from '../testing/client';
import {typicalHour} from '../testing/readings';
import {AREA, friday, scene, wantsQuiet} from './testing/scene';

async function withAlertWaiting() {
  const story = await scene('12:00', wantsQuiet);
  await story.at('12:00', 'crowded');
  expect(await story.at('12:05', 'quiet')).toBe(1);
  return story;
}

test('an alert that has stopped being true is withdrawn, and does not hold back the next', async () => {
  const {phone, at} = await withAlertWaiting();
  await at('12:10', 'crowded');
  expect(await phone.messages()).toEqual([]);

  expect(await at('12:15', 'quiet')).toBe(1);
  expect(await phone.messages()).toMatchObject([
    {createdAt: '2027-01-08T12:15:00+09:00'},
  ]);
  expect([await at('12:20', 'busy'), await at('12:25', 'quiet')]).toEqual([
    0, 0,
  ]);
});

test('an alert that expires unseen is not sent again, and does not hold back the next', async () => {
  const {app, phone, at} = await withAlertWaiting();
  await phone.call('GET', '/device');
  await fetch(`${app.url}/messages`, {
    method: 'HEAD',
    headers: {'x-device-id': phone.id},
  });
  expect([await at('12:40'), await at('12:45')]).toEqual([0, 0]);
  expect(await phone.messages()).toEqual([]);
  expect([await at('12:50', 'busy'), await at('12:55', 'quiet')]).toEqual([
    0, 1,
  ]);
});

test('an alert can be read again under its id, and says how things now stand', async () => {
  const {app, phone, at} = await withAlertWaiting();
  const [first] = await phone.messages();
  expect(await phone.messages()).toEqual([first]);
  await at('12:10', 'normal');
  expect(await phone.messages()).toMatchObject([
    {id: first.id, title: 'Hongdae has calmed down · Sample data'},
  ]);

  // With no sweep, the reading goes stale.
  app.setNow(friday('12:30'));
  expect(await phone.messages()).toEqual([]);
});

test.each([
  ['unstarring', [starOf('POI001', {quietAlert: true})]],
  ['switching it off', [starOf(AREA, {earlyWarn: true})]],
])('%s withdraws an alert', async (_, stars) => {
  const {phone} = await withAlertWaiting();
  await phone.call('PUT', '/stars', stars);
  expect(await phone.messages()).toEqual([]);
});

test('a warning goes when its hour comes, and an unseen one leaves the day’s warning unspent', async () => {
  const {app, phone, at} = await scene('10:00', [
    starOf(AREA, {earlyWarn: true}),
  ]);
  for (const hour of ['14:00', '18:00', '20:00']) {
    await app.addReadings(typicalHour(AREA, `2027-01-01 ${hour}`, 'crowded'));
  }
  expect([
    await at('13:50', 'quiet'),
    await at('13:55'),
    await at('14:00'),
  ]).toEqual([1, 0, 0]);
  expect(await phone.messages()).toEqual([]);

  expect(await at('17:00')).toBe(1);
  expect(await phone.messages()).toHaveLength(1);
  expect(await at('19:00')).toBe(0);
});

test('a briefing that is collected late has the levels and the stars of that moment', async () => {
  const briefed = starOf(AREA, {briefing: true});
  const {phone, at} = await scene('07:55', [briefed, starOf('POI014')]);
  expect(await at('08:00', 'quiet')).toBe(1);
  await phone.call('PUT', '/stars', [briefed]);
  expect(await at('09:30', 'busy')).toBe(0);
  expect(await phone.messages()).toMatchObject([
    {
      body: 'Hongdae: busy · not enough history for today',
      neighborhoodId: AREA,
    },
  ]);

  await phone.call('PUT', '/stars', [starOf(AREA)]);
  expect(await phone.messages()).toEqual([]);
});
