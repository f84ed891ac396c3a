import {standInHandOffs} from '../support/browserStandIns';
import {expect, test} from '../support/fixtures';

const chosenDate = page => page.getByRole('radio', {checked: true});

test('opens on the coming weekend, filters by region, and shares a link to the same view', async ({
  app,
  page,
}) => {
  await standInHandOffs(page);
  await app.open('/weekend');
  await expect(chosenDate(page)).toHaveText('Sat 9 Jan');
  await expect(
    page.getByText('A level compares a site with its own peak.'),
  ).toBeVisible();

  await page.getByRole('radio', {name: 'Sun 10 Jan'}).click();
  await page.getByTestId('region-filter').click();
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(57);
  await page.getByRole('radio', {name: 'Haeundae-gu'}).click();
  const sites = await app.get('/forecasts?date=2027-01-10&region=26350');
  const rows = page.getByTestId('site-row');
  await expect(rows).toHaveCount(sites.length);
  for (const {siteName, level} of sites) {
    await expect(
      rows.filter({has: page.getByText(siteName, {exact: true})}),
    ).toContainText(new RegExp(`Haeundae-gu, Busan.*km${level}`, 'i'));
  }

  await app.button('Share').click();
  const [text] = await page.evaluate(() => window.shared);
  expect(text).toContain('Sun 10 Jan · Haeundae-gu, Busan · Sample data');
  expect(text).toContain(sites[0].siteName);
  expect(text).not.toContain('km');
  await page.goto(text.split('\n').at(-1));
  await expect(chosenDate(page)).toHaveText('Sun 10 Jan');
  await expect(page.getByTestId('region-filter')).toContainText(
    'Haeundae-gu, Busan',
  );
});

test('a date without a forecast says so, and a garbled link opens the weekend', async ({
  app,
  page,
}) => {
  await app.open('/weekend?date=2027-06-05');
  await expect(page.getByText('No forecast for this date')).toBeVisible();
  await expect(app.button('Share')).toBeDisabled();
  await app.open('/weekend?date=2027-02-31&region=%3Cb%3E');
  await expect(chosenDate(page)).toHaveText('Sat 9 Jan');
  await expect(page.getByTestId('region-filter')).toContainText('All regions');
});

test('offline, shows the saved list, and Retry for a date that was never loaded', async ({
  app,
  page,
}) => {
  await app.open('/weekend');
  await expect(page.getByRole('radio', {name: 'Sun 10 Jan'})).toBeVisible();
  const first = await page.getByTestId('site-row').first().textContent();
  await app.cutOffServer();
  await page.reload();
  await expect(
    page.getByText('Offline — showing the saved forecast'),
  ).toBeVisible();
  await expect(page.getByTestId('site-row').first()).toHaveText(first);

  await page.getByRole('radio', {name: 'Sun 10 Jan'}).click();
  await expect(page.getByText('Can’t reach the server')).toBeVisible();
  await app.restoreServer();
  await app.button('Retry').click();
  await expect(page.getByTestId('site-row').first()).toBeVisible();
});
