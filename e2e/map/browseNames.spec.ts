import {CITY_HALL} from '../../src/core/geometry';
import {MINUTE} from '../../src/core/seoulTime';
import {centreOf} from '../support/driveApp';
import {expect, HONGDAE, OFFICIAL_AREAS, test} from '../support/fixtures';

const AT_CITY_HALL = {
  geolocation: {latitude: CITY_HALL.lat, longitude: CITY_HALL.lng},
  permissions: ['geolocation'],
};

const boxesOf = locator =>
  locator.evaluateAll(all =>
    all.map(each => ({
      ...each.getBoundingClientRect().toJSON(),
      text: each.textContent || each.ariaLabel,
    })),
  );

/** Returns the areas' names. */
async function expectNamesInTheClear({app, page}) {
  await page.waitForFunction(() => document.fonts.size === 2);
  await app.stillMap();
  const names = await boxesOf(page.getByTestId(/-name$|^line-badge$/));
  const map = page.getByTestId('map');
  const others = await boxesOf(
    map
      .getByRole('button')
      .or(map.getByTestId(/^(legend|scale-bar|user-position)$/)),
  );
  const sheet = await app.strip.boundingBox();
  const clashes = names.flatMap((a, index) =>
    [...names.slice(index + 1), ...others]
      .filter(
        b =>
          Math.min(a.right, b.right) > Math.max(a.left, b.left) &&
          Math.min(a.bottom, b.bottom) > Math.max(a.top, b.top),
      )
      .map(b => `${a.text} × ${b.text}`),
  );
  expect(clashes).toEqual([]);
  expect(names.filter(name => name.bottom > sheet.y)).toEqual([]);
  return app.names.allTextContents();
}

for (const [title, options] of Object.entries({
  'ovals, in Korean and the dark': {locale: 'ko-KR', colorScheme: 'dark'},
  'the official shapes': {serverOptions: {areasFile: OFFICIAL_AREAS}},
})) {
  test.describe(`on ${title}`, () => {
    test.use({...AT_CITY_HALL, ...options});

    test('names show at every zoom, clear of all else, and a tap on one opens it', async ({
      app,
      page,
    }) => {
      await app.openMap();
      const atCityHall = await expectNamesInTheClear({app, page});
      expect(atCityHall.length).toBeGreaterThanOrEqual(12);

      await page.getByRole('button', {name: /all of Seoul|서울 전체/}).click();
      const acrossTheCity = await expectNamesInTheClear({app, page});
      expect(acrossTheCity.length).toBeGreaterThanOrEqual(12);
      expect(acrossTheCity.length).toBeLessThanOrEqual(15);
      await expect(page.getByTestId('subway')).toBeAttached();

      const name = app.names.filter({hasText: /^(Hongdae|홍대)$/});
      const {x, y} = await centreOf(name);
      await page.touchscreen.tap(x, y);
      await expect(app.card.getByRole('heading')).toHaveText(
        /^(Hongdae|홍대)$/,
      );
      await expectNamesInTheClear({app, page});
      await expect(name).toBeVisible();
      await expect(
        page.getByTestId('station-name').filter({hasText: /Sangsu|상수/}),
      ).toBeVisible();
      await expect(
        page.getByTestId('line-badge').filter({hasText: '6'}).first(),
      ).toBeVisible();
    });
  });
}

test('at 200% text names stay clear, and a little-known star is named', async ({
  app,
  page,
}) => {
  await app.store('settings', {textScale: 2});
  await app.openMap();
  await app.pick('godeok');
  await app.card.getByRole('button', {name: /^Star/}).click();
  await app.card.getByRole('button', {name: 'Close'}).click();
  await app.button('Show all of Seoul').click();
  expect(await expectNamesInTheClear({app, page})).toContain('Godeok');
});

test('an unusual crowd is ringed, named and explained, on Now only', async ({
  app,
  page,
  server,
}) => {
  const ring = page.getByTestId('unusual-POI011');
  const legend = page.getByTestId('legend');
  server.standIn.setLevel('POI011', 'crowded');
  await app.passTime(5 * MINUTE);
  await app.openMap();
  await expect(ring).toBeVisible();
  await expect(page.getByTestId(`unusual-${HONGDAE}`)).toHaveCount(0);
  await expect(legend).toContainText('Unusual crowd');
  await expect(app.names.filter({hasText: 'Amsa'})).toBeVisible();

  await app.slider.press('ArrowRight');
  await expect(ring).toHaveCount(0);
  await expect(legend).not.toContainText('Unusual crowd');
});

test('the legend does not call a week that failed to load too little data', async ({
  app,
  page,
}) => {
  await page.route(/\/patterns$/, route => route.fulfill({status: 500}));
  await app.open('/?day=5&hour=19');
  await expect(app.area(HONGDAE)).toHaveAttribute('data-level', 'none');
  await expect(page.getByTestId('legend')).toContainText('Quiet');
  await expect(page.getByTestId('legend')).not.toContainText('Not enough');
});
