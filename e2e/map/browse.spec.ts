import {MINUTE} from '../../src/core/seoulTime';
import {centreOf} from '../support/driveApp';
import {
  expect,
  HONGDAE,
  OFFICIAL_AREAS,
  seoul,
  test,
} from '../support/fixtures';
import {switchFeed} from '../support/history';

test('a tap near a dot opens its card, below the strip, and brings the area into sight', async ({
  app,
  page,
}) => {
  await app.openMap();
  const zoo = (await app.get('/neighborhoods')).find(
    area => area.id === 'POI100',
  );
  const {x, y} = await app.screenPoint(zoo.centroid);
  await page.touchscreen.tap(x - 20, y - 6);

  await expect(app.card).toContainText(zoo.name);
  await expect(app.card).toContainText(/[\d,]+–[\d,]+ people · measured 15:00/);
  await app.stillMap();
  const [area, strip, card] = await Promise.all(
    [app.area(zoo.id), app.strip, app.card].map(each => each.boundingBox()),
  );
  expect(area.y).toBeGreaterThan(56);
  expect(area.y + area.height).toBeLessThan(strip.y);
  expect(strip.y + strip.height).toBeLessThanOrEqual(card.y);
  await expect(page.getByTestId('map-dimming')).toHaveCount(0);
});

test('the strip and the card open every time, on a slow phone too', async ({
  app,
  page,
  context,
}) => {
  await app.openMap();
  const devTools = await context.newCDPSession(page);
  for (const rate of [1, 1, 4, 4]) {
    await devTools.send('Emulation.setCPUThrottlingRate', {rate});
    await app.strip.getByRole('button').first().click();
    await expect(page.getByTestId('verdict')).toBeInViewport();
    await expect(app.strip.getByRole('heading')).toBeInViewport();
    await app.card.getByRole('button', {name: 'Close'}).click();
  }
});

test('a swipe down closes the card', async ({app}) => {
  await app.openMap();
  await app.pick('hongdae');
  const {x, y} = await app.card.boundingBox();
  await app.drag({x: x + 80, y: y + 25}, {dy: 150});
  await expect(app.card).toBeHidden();
});

test('pans, pinches and zooms by wheel; dots give way to shapes', async ({
  app,
  page,
}) => {
  await app.openMap();
  const whole = await app.stillMap();
  await expect(page.getByTestId(`dot-${HONGDAE}`)).toBeAttached();

  await app.touch(
    'touchStart',
    {x: 170, y: 330, id: 0},
    {x: 220, y: 330, id: 1},
  );
  for (let spread = 10; spread <= 120; spread += 10) {
    await app.touch(
      'touchMove',
      {x: 170 - spread, y: 330, id: 0},
      {x: 220 + spread, y: 330, id: 1},
    );
  }
  await app.touch('touchEnd');
  const pinched = await app.stillMap();
  expect(pinched.scale).toBeGreaterThan(whole.scale * 2);

  await page.mouse.move(195, 330);
  await page.mouse.wheel(0, -520);
  await expect
    .poll(async () => (await app.stillMap()).scale / pinched.scale)
    .toBeCloseTo(4);
  await expect(page.getByTestId(`dot-${HONGDAE}`)).toHaveCount(0);

  await app.button('Show all of Seoul').click();
  await expect
    .poll(async () => (await app.stillMap()).scale)
    .toBeCloseTo(whole.scale, 6);
});

test('search lists every area with its level, and finds Korean and English names', async ({
  app,
  page,
}) => {
  await app.openMap();
  await app.button('Search neighborhoods').click();
  const results = page.getByTestId('search-result');
  await expect(results.first()).toContainText(
    /Achasan.*(Quiet|Normal|Busy|Crowded)/,
  );

  for (const query of ['홍대 관광', 'HONGDAE culture', '홍대관ㄱ']) {
    await page.getByRole('textbox').fill(query);
    await expect(results).toHaveText([/Hongdae Culture/]);
  }
  await page.getByRole('textbox').fill('<b>(.*');
  await page.getByRole('textbox').pressSequentially('zzz');
  await expect(page.getByText('No neighborhood matches')).toBeVisible();
});

test('the strip offers five quiet areas, and one opens its card', async ({
  app,
}) => {
  await app.openMap();
  await expect(app.strip.getByRole('heading')).toHaveText('Quietest now');
  await expect(app.strip.getByRole('button', {name: /, Quiet, /})).toHaveCount(
    5,
  );
  const first = app.strip.getByRole('button').first();
  const [name] = (await first.innerText()).split('\n');
  await first.tap();
  await expect(app.card.getByRole('heading')).toHaveText(name);
});

test('an area that the feed leaves out is hatched and says "No data"', async ({
  app,
  page,
  server,
}) => {
  server.standIn.setLevel(HONGDAE, null);
  await app.passTime(70 * MINUTE);
  await app.openMap();
  await expect(app.area(HONGDAE)).toHaveAttribute('data-level', 'none');
  await expect(page.getByTestId(`hatching-${HONGDAE}`)).toBeAttached();
  await expect(page.getByTestId('legend')).toContainText('No data');
  await app.pick('hongdae');
  await expect(page.getByTestId('verdict')).toHaveText('No data');
});

test.describe('at night', () => {
  test.use({serverOptions: {now: seoul('2027-01-06T04:10')}});

  test('the strip lists the crowded and busy areas, or says that there are none', async ({
    app,
    server,
  }) => {
    for (const {id} of await app.get('/neighborhoods'))
      server.standIn.setLevel(id, 'quiet');
    await app.passTime(5 * MINUTE);
    await app.openMap();
    await expect(app.strip).toContainText('Crowded right now');
    await expect(app.strip).toContainText('Nowhere is crowded right now');

    server.standIn.setLevel('POI003', 'busy');
    await switchFeed(server, HONGDAE, 'crowded');
    await app.chip.click();
    await expect(app.strip.getByRole('button')).toHaveText([
      /Hongdae/,
      /Myeong-dong/,
    ]);
  });
});

test.describe('in dark mode', () => {
  test.use({colorScheme: 'dark'});

  test('all outside the selected area is dimmed by half', async ({
    app,
    page,
  }) => {
    await app.openMap();
    await app.pick('hongdae');
    const dimming = page.getByTestId('map-dimming');
    await expect(dimming).toHaveAttribute('fill', 'rgba(0, 0, 0, 0.5)');
    const covers = point =>
      dimming.evaluate(
        (path, {x, y}) =>
          path.isPointInFill(
            new DOMPoint(x, y).matrixTransform(path.getScreenCTM().inverse()),
          ),
        point,
      );
    expect(await covers(await centreOf(app.area(HONGDAE)))).toBe(false);
    expect(await covers({x: 4, y: 80})).toBe(true);
  });
});

test.describe('on the official boundaries', () => {
  test.use({serverOptions: {areasFile: OFFICIAL_AREAS}});

  test('ten taps inside POI119 pick it and offer the areas around it', async ({
    app,
  }) => {
    const areas = Object.fromEntries(
      (await app.get('/neighborhoods')).map(area => [area.id, area]),
    );
    await app.openMap();
    for (let tap = 0; tap < 10; tap++) {
      await app.tapMap(areas.POI119.centroid);
      await expect(app.card.getByRole('heading')).toHaveText(
        areas.POI119.shortName,
      );
    }
    await expect(
      app.card.getByRole('button', {name: areas.POI120.shortName}),
    ).toBeVisible();
    await app.card
      .getByRole('button', {name: `${areas.POI005.shortName},`})
      .click();
    await expect(app.card.getByRole('heading')).toHaveText(
      areas.POI005.shortName,
    );
  });
});
