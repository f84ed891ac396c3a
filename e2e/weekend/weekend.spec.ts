import {DAY} from '../../src/core/seoulTime';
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

test('sites are romanised, rough ones have a heading, and the region sheet reopens on its choice', async ({
  app,
  page,
}) => {
  await app.open('/weekend?region=51110');
  const rows = page.getByTestId('site-row');
  await expect(rows.last()).toContainText(
    /^남이섬NamiseomChuncheon-si, Gangwon · roughly \d+\skm/,
  );
  await expect(rows.filter({hasText: 'roughly'})).toHaveCount(1);
  const heading = page.getByRole('heading', {name: 'Exact position unknown'});
  const tops = await Promise.all(
    [rows.nth(3), heading, rows.nth(4)].map(
      async each => (await each.boundingBox()).y,
    ),
  );
  expect(tops).toEqual(tops.toSorted((a, b) => a - b));

  await page.getByTestId('region-filter').click();
  await expect(page.getByRole('radio', {name: 'Chuncheon-si'})).toBeInViewport({
    ratio: 1,
  });
  await expect(app.button('Close')).toBeInViewport({ratio: 1});
});

test('another date keeps the place in the list, and shows no level until it has its own', async ({
  app,
  page,
}) => {
  await app.open('/weekend');
  const rows = page.getByTestId('site-row');
  await rows.first().hover();
  const row = rows.filter({hasText: '호암미술관'});
  await expect(async () => {
    await page.mouse.wheel(0, 200);
    await expect(row).toBeInViewport({timeout: 300});
  }).toPass();
  await row.hover();
  const {y} = await row.boundingBox();

  let release;
  const held = new Promise(resolve => (release = resolve));
  await page.route(/\/forecasts\?/, route => held.then(() => route.continue()));
  await page.getByRole('radio', {name: 'Sun 10 Jan'}).click();
  await expect(row).toHaveText(/km…$/);
  await expect(app.button('Share')).toBeDisabled();
  release();
  await expect(row).toHaveText(/km(Low|Medium|High)$/);
  expect((await row.boundingBox()).y).toBeCloseTo(y, -1);
});

test('sharing all regions says which sites it sends, and a date that passes is let go', async ({
  app,
  page,
}) => {
  await standInHandOffs(page);
  await app.controlClock();
  await app.open('/weekend?date=2027-01-08');
  await expect(chosenDate(page)).toHaveText('Fri 8 Jan');
  await app.button('Share').click();
  const [text] = await page.evaluate(() => window.shared);
  const {length} = await app.get('/forecasts?date=2027-01-08');
  expect(text).toContain(
    `The quietest 5 of ${length} sites forecast for Fri 8 Jan · All regions`,
  );

  await app.passTime(DAY / 2);
  await expect(chosenDate(page)).toHaveText('Sat 9 Jan');
  await expect(page.getByRole('radio', {name: 'Fri 8 Jan'})).toBeHidden();
});
