import {expect, HONGDAE, test} from '../support/fixtures';

test('the address follows the place and hour without growing the history, and a reload keeps them', async ({
  app,
  page,
  server,
}) => {
  await app.openMap();
  await app.pick('hongdae');
  await expect(page).toHaveURL(`${server.url}/?place=${HONGDAE}`);
  await app.pickDay('Saturday');
  await expect(page).toHaveURL(/day=6&hour=15$/);
  const entries = await page.evaluate(() => history.length);
  for (const hour of [9, 19]) {
    await app.tapStop(hour + 1);
    await expect(page).toHaveURL(
      `${server.url}/?place=${HONGDAE}&day=6&hour=${hour}`,
    );
  }
  expect(await page.evaluate(() => history.length)).toBe(entries);

  await page.reload();
  await expect(app.badge).toContainText('Typical · Sat 19:00');
  await expect(app.card.getByRole('heading')).toHaveText('Hongdae');
  await app.card.getByRole('button', {name: 'Close'}).tap();
  await expect(page).toHaveURL(`${server.url}/?day=6&hour=19`);
});

test('a link opens on its hour, which survives the detail page until the badge is tapped', async ({
  app,
  page,
}) => {
  await app.openMap('/?place=poi007&day=6&hour=19');
  await app.button('Details').click();
  await app.button('Back').click();
  await expect(app.badge).toContainText('Typical · Sat 19:00');
  await app.badge.click();
  await expect(app.slider).toHaveAttribute('aria-valuenow', '0');
  await expect(page).toHaveURL(/\/\?place=POI007$/);
});

test('a link to no real place or hour opens the city on Now', async ({
  app,
  page,
  server,
}) => {
  await app.openMap('/?place=POI999&day=9&hour=99');
  await expect(app.chip).toBeVisible();
  await expect(app.card).toBeHidden();
  await expect(app.area(HONGDAE)).toBeInViewport();
  await expect(page).toHaveURL(`${server.url}/`);
});
