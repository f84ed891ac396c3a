import {expect, test} from '../support/fixtures';
import {COURSE} from '../support/storedData';
import {addStop, edit, stops} from './driveEditor';

const MAY_BE_CLOSED = 'May be closed — check opening hours';

test.beforeEach(({app}) => app.store('courses', {courses: [COURSE]}));

test('a stop on a weekday holiday goes by Sundays, and a gated one says when it may be closed', async ({
  app,
  page,
}) => {
  await app.open(`/courses/${COURSE.id}`);
  const [palace, village] = [stops(page).first(), stops(page).nth(1)];
  await expect(palace).toContainText('of 9 Saturdays');
  await expect(palace).not.toContainText(MAY_BE_CLOSED);

  await page.getByLabel('Departure time').fill('18:40');
  await expect(palace).toContainText(MAY_BE_CLOSED);
  await expect(village).not.toContainText(MAY_BE_CLOSED);
  await page.getByLabel('Departure time').fill('14:00');
  await page.getByLabel('Departure date').fill('2027-01-12');
  await expect(palace).toContainText(RegExp(`Tuesdays${MAY_BE_CLOSED}`));

  await page.getByLabel('Departure date').fill('2027-03-01');
  const rows = await app.get('/patterns?neighborhoodId=POI008');
  const sunday = rows.find(row => row.weekday === 0 && row.hour === 14);
  await expect(palace).toContainText(
    `Usually ${sunday.level} · busy on ${sunday.busyDayCount} of ${sunday.dayCount} SundaysPublic holiday`,
  );
});

test('until the typical levels come, a stop shows loading, then an error with Retry', async ({
  app,
  page,
}) => {
  let fail;
  const failed = new Promise(resolve => (fail = resolve));
  await page.route(/\/patterns$/, route =>
    failed.then(() => route.fulfill({status: 503, json: {}})),
  );
  await app.open(`/courses/${COURSE.id}`);
  const first = stops(page).first();
  await expect(first).toContainText('Loading…');
  fail();
  await expect(first).toContainText('Couldn’t load the typical levels.');
  await expect(page.getByText('Not enough data')).toHaveCount(0);

  await first.getByRole('button', {name: 'Retry'}).click({trial: true});
  await page.unroute(/\/patterns$/);
  await first.getByRole('button', {name: 'Retry'}).click();
  await expect(stops(page)).toContainText(Array(3).fill('Usually'));
});

test('offline, a site’s stop shows the saved forecast, and says when it has none', async ({
  app,
  page,
}) => {
  await app.open('/courses');
  await edit(page);
  await addStop(app, page, '광장시장', 'Tourist site');
  const site = stops(page).last();
  await expect(site).toContainText(/Gwangjangsijang.*That day’s forecast/);
  await app.button('Save').click();

  await app.cutOffServer();
  await page.reload();
  await edit(page);
  await expect(site).toContainText(/That day’s forecast: (Low|Medium|High)/);
  await page.getByLabel('Departure date').fill('2027-01-12');
  await expect(site).toContainText('The forecast couldn’t be loaded.');
});
