import {
  squareAreas,
  squareAround,
  writeBoundaryZip,
} from '../../src/backend/testing/boundaryZip';
import {startTestServer} from '../../src/backend/testing/startTestServer';
import {HOUR} from '../../src/core/seoulTime';
import {expect, HONGDAE, test} from '../support/fixtures';
import {STAR} from '../support/storedData';

test('a new database gets the stars without a relaunch, and a place that its list lacks keeps its name', async ({
  app,
  page,
  server,
}, testInfo) => {
  const plaza = {
    id: 'POI099',
    nameKo: '서울광장',
    rings: [squareAround(37.5657, 126.978)],
  };
  const earlier = await startTestServer({
    now: server.now(),
    history: 'none',
    areasFile: await writeBoundaryZip(testInfo.outputPath(), [
      ...squareAreas(7),
      plaza,
    ]),
  });
  try {
    await page.route(
      ({pathname}) => /^\/\w+$/.test(pathname),
      async route => {
        if (route.request().isNavigationRequest()) return route.fallback();
        const url = route.request().url().replace(server.url, earlier.url);
        await route.fulfill({response: await route.fetch({url})});
      },
    );
    await app.controlClock();
    await app.store('stars', {
      stars: [{...STAR, neighborhoodId: plaza.id}, STAR],
    });
    const sent = page.waitForResponse(
      reply => reply.status() === 204 && reply.url().endsWith('/stars'),
    );
    await app.open('/stars');
    await sent;
    await expect(page.getByTestId('star-POI099')).toContainText(
      /(Plaza|광장)(Quiet|Normal|Busy|Crowded)/,
    );
    await page.unrouteAll({behavior: 'wait'});
  } finally {
    await earlier.close();
  }
  const row = page.getByTestId('star-POI099');
  const name = await row.getAttribute('aria-label');
  expect(name).toMatch(/Plaza|서울광장/);
  expect(await app.serverRecords()).toBeNull();

  await app.passTime(HOUR);
  await expect(row).toContainText(`${name}No longer listed`);
  await expect
    .poll(async () => (await app.serverRecords())?.stars)
    .toMatchObject([{neighborhoodId: plaza.id}, {neighborhoodId: HONGDAE}]);
  await page.reload();
  await expect(row).toContainText(name);
});
