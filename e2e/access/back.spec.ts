import {standInNotifications} from '../support/browserStandIns';
import {expect, HONGDAE, test} from '../support/fixtures';
import {switchFeed} from '../support/history';
import {STAR} from '../support/storedData';

/** The page that a user came to the site from. */
const ELSEWHERE = 'about:blank';

test('Back closes a place card, and only the next one leaves the site', async ({
  app,
  page,
}) => {
  await app.openMap();
  for (const name of ['hongdae', 'insa']) {
    await app.pick(name);
    await page.goBack();
    await expect(app.card).toBeHidden();
    await expect(app.strip).toBeVisible();
  }
  await page.goBack();
  await expect(page).toHaveURL(ELSEWHERE);
});

test('Back and Forward still go between an open card and its page', async ({
  app,
  page,
}) => {
  await app.openMap();
  await app.pick('hongdae');
  await app.card.getByTestId('verdict').click();
  const report = app.button('Report crowd level');
  await expect(report).toBeVisible();
  await page.goBack();
  await expect(app.card).toBeVisible();
  await page.goForward();
  await expect(report).toBeVisible();
  await app.button('Back').click();
  await expect(page).not.toHaveURL(/\/place\//);
  await expect(app.card).toBeVisible();
});

test('Back closes a sheet and stays on its page, be it the first or a later one', async ({
  app,
  page,
}) => {
  const sheet = page.getByRole('dialog');
  async function openAndGoBack(opener) {
    await opener.click();
    await expect(sheet).toBeVisible();
    await page.goBack();
    await expect(sheet).toBeHidden();
    await expect(opener).toBeVisible();
  }

  await app.open(`/place/${HONGDAE}`);
  await openAndGoBack(app.button('Report crowd level'));
  await expect(page).toHaveURL(/\/place\/POI007$/);

  await app.button('Back').click();
  await app.tab('Settings').click();
  await openAndGoBack(app.button('Delete my data'));
  await expect(page).toHaveURL(/\/settings$/);
  await page.goBack();
  await expect(app.strip).toBeVisible();
});

test('Back closes a sheet in a visit that never showed the map', async ({
  app,
  page,
}) => {
  await app.open('/courses');
  await app.button('New course').click();
  await page.getByRole('textbox', {name: 'Name'}).fill('Walk');
  await app.button('Back').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.button('Back').click();
  await app.button('Discard').click();
  await expect(page).toHaveURL(/\/courses$/);
  await page.goBack();
  await expect(page).toHaveURL(ELSEWHERE);
});

test('a tapped alert leaves no sheet over the page that it opens', async ({
  app,
  page,
  server,
}) => {
  await page.addInitScript(() => (sessionStorage.notifications = 'granted'));
  await standInNotifications(page, 'granted');
  await app.store('stars', {stars: [{...STAR, briefing: false}]});
  await app.controlClock();
  await app.open('/settings');
  await expect
    .poll(async () => JSON.stringify(await app.serverRecords().catch(String)))
    .toMatch(/"pushToken":"local".*"quietAlert":true/);
  for (const level of ['crowded', 'quiet']) {
    await switchFeed(server, HONGDAE, level);
    await server.evaluateAlerts();
  }
  await page.clock.fastForward('05:00');
  await page.waitForFunction(() => window.shown.length > 0);

  await app.button('Delete my data').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.evaluate(() => window.shown[0].onclick());
  await expect(page.getByRole('dialog')).toBeHidden();
  await app.button('Report crowd level').click({trial: true});
});
