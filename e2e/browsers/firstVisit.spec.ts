import {expect, test} from '../support/fixtures';

const OTHER_SCREENS = /otherScreens-.*\.js$/;

test('the app’s name shows before any script, and the map before any font or other screen', async ({
  app,
  page,
}) => {
  let releaseScript;
  const held = new Promise(resolve => (releaseScript = resolve));
  await page.route(/index-.*\.js$/, route => held.then(() => route.continue()));
  // Never answered.
  await page.route(/\.woff2$/, () => {});
  await page.route(OTHER_SCREENS, () => {});

  const opened = app.openMap();
  await expect(page.getByRole('status')).toContainText('Seoul Congestion Map');
  await expect(page.getByRole('link', {name: /Retry/})).toBeHidden();
  releaseScript();
  await opened;
  await expect(page.locator('#splash')).toHaveCount(0);
});

test('a screen whose code did not arrive says so, and Retry fetches it', async ({
  app,
  page,
}) => {
  await page.route(OTHER_SCREENS, route => route.abort());
  await app.openMap();
  await app.tab('Stars').click();
  await expect(page.getByText(/Can’t reach the server/)).toBeVisible();

  await page.unroute(OTHER_SCREENS);
  await app.button('Retry').click();
  await expect(page.getByRole('heading', {name: 'Stars'})).toBeVisible();
});

test('the privacy policy is a plain page in both languages', async ({
  app,
  page,
}) => {
  await app.open('/privacy');
  await expect(page.getByRole('heading', {level: 1})).toHaveText([
    'Privacy policy',
    '개인정보 처리방침',
  ]);
});
