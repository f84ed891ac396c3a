import {MINUTE} from '../../src/core/seoulTime';
import {standInNotifications} from '../support/browserStandIns';
import {expect, HONGDAE, test} from '../support/fixtures';
import {switchFeed} from '../support/history';
import {STAR} from '../support/storedData';

async function starHongdae(app) {
  await app.openMap();
  await app.pick('hongdae');
  await app.button('Star').click();
  await app.tab('Stars').click();
}

const serverStars = async app => (await app.serverRecords())?.stars;

test('acceptance 5: a star and its alerts show in Stars and reach the server', async ({
  app,
  page,
}) => {
  await standInNotifications(page, 'granted');
  await app.open('/stars');
  await expect(
    page.getByText('Star a neighborhood from the map'),
  ).toBeVisible();

  await starHongdae(app);
  const row = page.getByTestId(`star-${HONGDAE}`);
  await expect(row).toContainText(/Hongdae(Quiet|Normal|Busy|Crowded)/);
  await row.getByRole('switch', {name: 'Quiet alert'}).click();
  await row.getByRole('switch', {name: 'Morning briefing'}).click();
  await expect(row.getByLabel('Briefing time')).toHaveValue('08:00');
  await expect(row).toContainText('Seoul time');
  await row.getByLabel('Briefing time').fill('07:30');
  await expect
    .poll(() => serverStars(app))
    .toMatchObject([
      {
        neighborhoodId: HONGDAE,
        quietAlert: true,
        briefing: true,
        briefingTime: '07:30',
        earlyWarn: false,
      },
    ]);

  await row.getByRole('button', {name: 'Unstar'}).click();
  await expect.poll(() => serverStars(app)).toEqual([]);
});

test('acceptance 6: one push when a star turns quiet, and none for a second time within 3 hours', async ({
  app,
  page,
  server,
}) => {
  const shown = () =>
    page.evaluate(() =>
      window.shown.map(({title, body}) => `${title} ${body}`),
    );
  async function feedTurns(level) {
    await switchFeed(server, HONGDAE, level);
    await server.evaluateAlerts();
    await Promise.all([
      page.waitForResponse(/\/messages$/).then(reply => reply.finished()),
      page.clock.fastForward(5 * MINUTE),
    ]);
  }

  await standInNotifications(page, 'granted');
  await app.controlClock();
  await starHongdae(app);
  await page.getByRole('switch', {name: 'Quiet alert'}).click();
  await expect
    .poll(async () => JSON.stringify(await app.serverRecords()))
    .toMatch(/"pushToken":"local".*"quietAlert":true/);

  await feedTurns('crowded');
  await feedTurns('quiet');
  await expect.poll(shown).toEqual([expect.stringMatching(/Hongdae.*quiet/i)]);

  await feedTurns('crowded');
  await feedTurns('quiet');
  await feedTurns('quiet');
  expect(await shown()).toHaveLength(1);

  await page.evaluate(() => window.shown[0].onclick());
  await expect(page).toHaveURL(/\/place\/POI007$/);
  await Promise.all([page.waitForResponse(/\/messages$/), page.reload()]);
  await expect(page.getByTestId('place-verdict')).toBeVisible();
  expect(await shown()).toEqual([]);
});

test('a star made offline reaches the server after a restart', async ({
  app,
  page,
}) => {
  await app.controlClock();
  await app.open(`/place/${HONGDAE}`);
  await expect(page.getByTestId('place-verdict')).toBeVisible();
  await app.cutOffServer();
  await app.button('Star').click();
  await page.reload();
  await expect(app.button('Unstar')).toBeVisible();
  expect(await app.serverRecords()).toBeNull();

  await app.restoreServer();
  await page.clock.fastForward(MINUTE);
  await expect
    .poll(() => serverStars(app))
    .toMatchObject([{neighborhoodId: HONGDAE}]);
});

test('two browser tabs keep each other’s stars', async ({
  app,
  context,
  server,
}) => {
  const other = await context.newPage();
  await other.goto(`${server.url}/place/POI003`);
  await app.open(`/place/${HONGDAE}`);
  await app.button('Star').click();
  await other.getByRole('button', {name: 'Star', exact: true}).click();
  await expect.poll(() => serverStars(app)).toHaveLength(2);
  await other.close();
});

test('denied notifications bring a prompt', async ({app, page}) => {
  await standInNotifications(page, 'denied');
  await starHongdae(app);
  await page.getByRole('switch', {name: 'Early warning'}).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await app.button('Open settings').click();
  await expect(page.getByText('your browser’s settings')).toBeVisible();
});

test('Undo brings a star back in its place, with its alerts', async ({
  app,
  page,
}) => {
  const stars = [STAR, {...STAR, neighborhoodId: 'POI014', briefing: false}];
  await app.store('stars', {stars});
  await app.open('/stars');
  const rows = page.locator('[data-testid^="star-"]');
  await expect(rows.first()).toContainText('Hongdae');
  await app.button('Unstar').first().click();
  await expect(page.getByTestId('toast')).toContainText('Unstarred Hongdae');
  await expect.poll(() => serverStars(app)).toEqual([stars[1]]);

  await app.button('Undo').click();
  await expect(rows).toHaveCount(2);
  await expect(page.getByTestId('toast')).toBeHidden();
  await expect.poll(() => serverStars(app)).toEqual(stars);
});

test('with storage full, a star and a switch stay as they were, and the user is told', async ({
  app,
  page,
}) => {
  await app.store('stars', {stars: [STAR]});
  await app.open('/stars');
  await expect.poll(() => serverStars(app)).toEqual([STAR]);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  const quietAlert = page.getByRole('switch', {name: 'Quiet alert'});
  await quietAlert.click();
  await app.button('Unstar').click();
  await expect(page.getByTestId('toast')).toContainText('couldn’t be saved');
  await expect(quietAlert).toBeChecked();
  expect(await serverStars(app)).toEqual([STAR]);
});

test.describe('on a new server', () => {
  test.use({serverOptions: {history: 'none'}});

  test('a star says that it has no history', async ({app, page}) => {
    await app.store('stars', {stars: [STAR]});
    await app.open('/stars');
    await expect(page.getByText('No history here yet')).toBeVisible();
  });
});
