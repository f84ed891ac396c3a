import {HOUR, MINUTE} from '../../src/core/seoulTime';
import {expect, HONGDAE, seoul, test} from '../support/fixtures';
import {switchFeed} from '../support/history';

test('refreshes on a tap, on a pull, on return, and every five minutes', async ({
  app,
  page,
  server,
}) => {
  await app.controlClock();
  await app.openMap();
  const ways = [
    ['quiet', () => app.chip.click()],
    ['crowded', () => app.drag({x: 30, y: 30}, {dy: 110})],
    [
      'normal',
      () =>
        page.evaluate(() =>
          [false, true].forEach(visible => {
            Object.defineProperty(document, 'visibilityState', {
              value: visible ? 'visible' : 'hidden',
              configurable: true,
            });
            document.dispatchEvent(new Event('visibilitychange'));
          }),
        ),
    ],
    ['busy', () => page.clock.fastForward(5 * MINUTE)],
  ];
  for (const [level, refresh] of ways) {
    await switchFeed(server, HONGDAE, level);
    await refresh();
    await expect(app.area(HONGDAE)).toHaveAttribute('data-level', level);
  }
  await expect(app.chip).toContainText('Updated 15:52');
});

test('a launch with the server out of reach paints from the cache', async ({
  app,
  page,
}) => {
  await app.openMap();
  const levels = await app.levels();
  await app.cutOffServer();
  await page.reload();
  await expect(app.banner).toHaveText('Offline — data from 15:00');
  expect(await app.levels()).toEqual(levels);

  await app.restoreServer();
  await app.chip.click();
  await expect(app.banner).toBeHidden();
});

test('a slow server gives the offline banner', async ({app, page}) => {
  await app.controlClock();
  await app.openMap();
  await page.route(/\/snapshots$/, () => {});
  await Promise.all([page.waitForRequest(/\/snapshots$/), app.chip.click()]);
  await page.clock.fastForward(9000);
  await expect(app.banner).toHaveText('Offline — data from 15:00');
});

test('a first launch with no network offers Retry', async ({app, page}) => {
  await app.cutOffServer();
  await app.open();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await app.restoreServer();
  await app.button('Retry').click();
  await expect(app.area(HONGDAE)).toHaveAttribute(
    'data-level',
    /quiet|normal|busy|crowded/,
  );
});

test('sample readings are dropped when the server turns out to be live', async ({
  app,
  page,
}) => {
  await app.openMap();
  const status = await app.get('/status');
  await page.route(/\/status$/, route =>
    route.fulfill({json: {...status, source: 'live'}}),
  );
  await page.route(/\/snapshots$/, route => route.abort());
  await page.reload();
  await expect(app.chip).toBeVisible();
  await expect(app.chip).not.toContainText('Sample data');
  await expect(app.area(HONGDAE)).toHaveAttribute('data-level', 'none');
});

test.describe('a feed that freezes', () => {
  test.use({serverOptions: {now: seoul('2027-01-08T14:37')}});

  test('faded colours, the delayed banner with the day, and no verdict', async ({
    app,
    page,
    server,
  }) => {
    await switchFeed(server, HONGDAE, 'busy');
    await app.controlClock();
    await app.openMap();
    const freshFill = await app.area(HONGDAE).getAttribute('fill');

    server.standIn.freeze();
    await app.passTime(12 * HOUR + 18 * MINUTE);
    await expect(app.banner).toHaveText('City data delayed — from Fri 14:10');
    await expect(app.area(HONGDAE)).toHaveAttribute('data-level', 'busy');
    await expect(app.area(HONGDAE)).toHaveAttribute(
      'fill',
      `${freshFill.slice(0, 7)}59`,
    );
    await expect(app.strip).toContainText('No current readings');
    await app.pick('hongdae');
    await expect(page.getByTestId('verdict')).toHaveText(
      'Last seen busy at Fri 14:10',
    );
  });
});
