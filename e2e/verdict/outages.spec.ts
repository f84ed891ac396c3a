import {HOUR, MINUTE} from '../../src/core/seoulTime';
import {expect, HONGDAE, seoul, test} from '../support/fixtures';
import {switchFeed} from '../support/history';

const countOf = async (app, level) =>
  Object.values(await app.levels()).filter(each => each === level).length;

test('after the server was down, areas stay faded until the sweep is seen, within half a minute', async ({
  app,
  page,
  server,
}) => {
  await app.controlClock();
  await app.openMap(`/?place=${HONGDAE}`);
  await app.cutOffServer();
  server.setNow(server.now() + 90 * MINUTE);
  await page.clock.fastForward(90 * MINUTE);
  await page.clock.fastForward(20_000);
  await expect(app.banner).toHaveText('Offline — data from 15:00');

  await app.restoreServer();
  await page.clock.fastForward(20_000);
  await expect(app.banner).toHaveText('City data delayed — from 15:00');
  await expect(page.getByTestId('verdict')).toContainText('Last seen');
  expect(await countOf(app, 'none')).toBe(0);

  await server.sweep();
  await page.clock.fastForward(20_000);
  await expect(app.banner).toBeHidden();
  await expect(app.chip).toContainText('Updated 17:02');
  await expect(page.getByTestId('verdict')).not.toContainText('Last seen');
  expect(await countOf(app, 'none')).toBe(0);
});

test('one area that thaws in a frozen feed hides no other, and is not offered as quiet', async ({
  app,
  server,
}) => {
  server.standIn.freeze();
  server.standIn.thaw(HONGDAE);
  server.setNow(server.now() + 3 * HOUR);
  await switchFeed(server, HONGDAE, 'crowded');
  await app.openMap();
  await expect(app.banner).toHaveText('City data delayed — from 15:00');
  await expect(app.area(HONGDAE)).toHaveAttribute('data-level', 'crowded');
  expect(await countOf(app, 'none')).toBe(0);
  await expect(app.strip).toContainText('No current readings');
});

test.describe('a feed that froze on Friday at 14:10', () => {
  test.use({serverOptions: {now: seoul('2027-01-08T14:42')}});

  test('is dated so by the banner and the pill when the phone goes offline that night', async ({
    app,
    server,
  }) => {
    server.standIn.freeze();
    await app.passTime(12 * HOUR + 18 * MINUTE);
    await app.openMap();
    await app.cutOffServer();
    await app.chip.click();
    await expect(app.banner).toHaveText('Offline — data from Fri 14:10');
    await expect(app.chip).toContainText('Updated Fri 14:10');
  });
});

test('a typical week that hangs and then fails is never shown as too little data', async ({
  app,
  page,
}) => {
  const held = [];
  await page.route(/\/patterns$/, route => held.push(route));
  await app.open(`/?place=${HONGDAE}`);
  await expect(page.getByTestId('verdict')).toHaveText(/^\w+ now$/);
  await expect(page.getByText('Loading…').first()).toBeVisible();
  await expect(page.getByText(/not enough data/i)).toHaveCount(0);

  await page.route(/\/patterns$/, route => route.fulfill({status: 503}));
  await Promise.allSettled(held.map(route => route.fulfill({status: 503})));
  await expect(page.getByTestId('track-load')).toContainText('Retry');
  await app.open(`/?place=${HONGDAE}&day=5&hour=19`);
  await expect(app.strip).toContainText('Couldn’t load');
  await expect(page.getByText(/not enough data/i)).toHaveCount(0);

  await app.button('Details').click();
  await expect(page.getByTestId('place-verdict')).toHaveText(/^\w+ now$/);
  await expect(page.getByText(/not enough data/i)).toHaveCount(0);
  await page.unroute(/\/patterns$/);
  await app.button('Retry').last().click();
  await expect(page.getByTestId('week-chart')).toBeVisible();
});

test('readings that fail on a first launch are never shown as no data', async ({
  app,
  page,
}) => {
  await page.route(/\/snapshots$/, route => route.fulfill({status: 500}));
  await app.open(`/?place=${HONGDAE}`);
  await expect(app.card).toContainText('Couldn’t load the current levels.');
  await expect(app.banner).toContainText('The server couldn’t answer');
  await expect(page.getByText(/No data|No current readings/)).toHaveCount(0);
  await page.unroute(/\/snapshots$/);
  await app.card.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByTestId('verdict')).toBeVisible();
});

test('no level is shown until it is known whether it is a sample', async ({
  app,
  page,
}) => {
  await page.route(/\/status$/, route => route.abort());
  await app.open();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  expect(await app.levels()).toEqual({});
  await page.unroute(/\/status$/);
  await app.button('Retry').click();
  await expect(app.area(HONGDAE)).toBeAttached();
  await expect(app.chip).toContainText('Sample data');
});

test('on a phone whose clock is 20 minutes fast, ages go by the server’s', async ({
  app,
  page,
  server,
}) => {
  const now = server.now();
  server.setNow(now + 20 * MINUTE);
  await app.controlClock();
  server.setNow(now);
  await app.openMap(`/?place=${HONGDAE}`);
  await expect(page.getByTestId('verdict')).toHaveText(/^(Good|Busy|Calm)/);
  await expect(app.banner).toBeHidden();
  await expect(app.strip.getByRole('button')).toHaveCount(5);
});
