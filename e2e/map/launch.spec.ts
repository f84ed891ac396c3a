import {CITY_HALL} from '../../src/core/geometry';
import {centreOf} from '../support/driveApp';
import {expect, IN_BUSAN, IN_SEOUL, test} from '../support/fixtures';
import {levelsOf} from '../support/history';

test.describe('inside Seoul', () => {
  test.use(IN_SEOUL);

  test('acceptance 1: a fresh install shows every area in colour, just updated', async ({
    app,
    page,
  }) => {
    await app.openMap();
    const levels = await app.levels();
    expect(Object.keys(levels).length).toBeGreaterThanOrEqual(120);
    expect(levels).toEqual(levelsOf(await app.get('/snapshots')));
    await expect(app.chip).toContainText('Updated 15:32');
    await expect(app.chip).toContainText('Sample data');
    await expect(page.getByTestId('legend')).toContainText(
      'Outlines are approximate',
    );
    await expect(app.banner).toBeHidden();
  });

  test('centres on the user, and a button returns there', async ({
    app,
    page,
  }) => {
    await app.openMap();
    const user = page.getByTestId('user-position');
    const offCentre = async () => Math.abs((await centreOf(user)).x - 195);
    await expect.poll(offCentre).toBeLessThan(2);

    await app.drag({x: 100, y: 250}, {dx: 120});
    await expect.poll(offCentre).toBeGreaterThan(80);
    await app.button('Go to my position').click();
    await expect.poll(offCentre).toBeLessThan(2);
  });

  test('the position is neither sent nor stored', async ({app, page}) => {
    const sent = [];
    page.on('request', request =>
      sent.push(
        request.url(),
        request.postData(),
        JSON.stringify(request.headers()),
      ),
    );
    await app.openMap();
    await app.tab('Weekend').click();
    await expect(page.getByTestId('site-row').first()).toBeVisible();
    const stored = await page.evaluate(() =>
      Object.entries(localStorage).filter(([key]) => key.startsWith('user')),
    );
    expect([...sent, ...stored].join()).not.toMatch(/37\.55|126\.92/);
  });
});

test('with location denied, opens on City Hall with a banner that can be dismissed', async ({
  app,
  page,
}) => {
  await app.openMap();
  expect((await app.screenPoint(CITY_HALL)).x).toBeCloseTo(195, 0);
  await expect(app.button('Enable location')).toBeVisible();
  await app.button('Close').click();
  await page.reload();
  await expect(app.strip).toBeVisible();
  await expect(app.button('Enable location')).toBeHidden();
});

test('asks for permission once, and draws the map without waiting for the answer', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({state: 'prompt'});
    navigator.geolocation.getCurrentPosition = () =>
      (sessionStorage.prompts = Number(sessionStorage.prompts ?? 0) + 1);
  });
  await app.openMap();
  await app.openMap();
  await expect(app.button('Enable location')).toBeVisible();
  expect(await page.evaluate(() => sessionStorage.prompts)).toBe('1');
});

test.describe('outside Seoul', () => {
  test.use(IN_BUSAN);

  test('acceptance 4: Weekend opens with the nearest site first', async ({
    app,
    page,
  }) => {
    await app.open();
    await expect(app.tab('Weekend')).toHaveAttribute('aria-selected', 'true');
    const rows = page.getByTestId('site-row');
    await expect(rows.first()).toContainText('Haeundae-gu, Busan');
    const located = (await rows.allInnerTexts()).filter(
      text => !text.includes('roughly'),
    );
    const distances = located.map(text => {
      const [, figure, kilo] = text.match(/([\d.]+)\s(k?)m\b/);
      return figure * (kilo ? 1000 : 1);
    });
    expect(distances.length).toBeGreaterThan(3);
    expect(distances).toEqual([...distances].sort((a, b) => a - b));
  });

  test('a link to an hour wins over the position', async ({app, page}) => {
    await app.openMap('/?day=5&hour=19');
    await expect(page.getByTestId('user-position')).toBeAttached();
    await expect(app.badge).toBeVisible();
  });

  test('a position that arrives after the first touch moves nothing', async ({
    app,
    page,
  }) => {
    await page.addInitScript(() => {
      const locate = navigator.geolocation.getCurrentPosition.bind(
        navigator.geolocation,
      );
      navigator.geolocation.getCurrentPosition = (...call) =>
        (window.answer = () => locate(...call));
    });
    await app.openMap();
    await page.touchscreen.tap(30, 150);
    const before = await app.stillMap();
    await page.evaluate(() => window.answer());
    await expect(page.getByTestId('user-position')).toBeAttached();
    expect(await app.stillMap()).toEqual(before);
    await expect(app.tab('Map')).toHaveAttribute('aria-selected', 'true');
  });
});
