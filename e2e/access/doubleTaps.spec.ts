import {centreOf} from '../support/driveApp';
import {expect, HONGDAE, test} from '../support/fixtures';
import {COURSE, STAR} from '../support/storedData';

const STARS = ['POI007', 'POI003', 'POI008', 'POI078'].map(neighborhoodId => ({
  ...STAR,
  neighborhoodId,
}));

test.beforeEach(({app}) => app.controlClock());

/** With a finger, and by the page's own clock, so that a slow machine cannot stretch the gap. */
async function tapTwice(app, target, {gap = 450, second} = {}) {
  const page = target.page();
  await target.tap({trial: true});
  const point = await centreOf(target);
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await app.touch('touchStart', point);
  await app.touch('touchEnd');
  for (let passed = 0; passed < gap; passed += 25) {
    await page.clock.runFor(25);
    await page.screenshot({clip: {x: 0, y: 0, width: 1, height: 1}});
  }
  await app.touch('touchStart', second ? await centreOf(second) : point);
  await app.touch('touchEnd');
  await page.clock.resume();
  await expect(page.getByTestId('tap-shield')).toHaveCount(0);
}

const inSheet = (page, name) =>
  page.getByRole('dialog').getByRole('button', {name});

test('two taps on "Delete my data" only ask', async ({app, page}) => {
  await app.store('stars', {stars: STARS});
  await app.open('/settings');
  for (const options of [{gap: 350}, {second: inSheet(page, 'Delete')}]) {
    await tapTwice(app, app.button('Delete my data'), options);
    await inSheet(page, 'Cancel').tap();
    expect((await app.stored('stars')).stars).toHaveLength(STARS.length);
  }
});

test('two taps neither choose a level nor confirm it, nor pass through the closing sheet', async ({
  app,
  page,
}) => {
  await app.store('stars', {stars: STARS});
  await app.open(`/place/${HONGDAE}`);
  await tapTwice(app, app.button('Report crowd level'));
  await tapTwice(app, inSheet(page, 'Busy'), {
    second: inSheet(page, "I'm here"),
  });
  await tapTwice(app, inSheet(page, 'Cancel'), {
    gap: 150,
    second: app.button('Unstar'),
  });
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await app.stored('stars')).stars).toHaveLength(STARS.length);
  expect((await app.get(`/reports?neighborhoodId=${HONGDAE}`)).busy).toBe(0);
});

test('two taps on a star remove one star', async ({app}) => {
  await app.store('stars', {stars: STARS});
  await app.open('/stars');
  await tapTwice(app, app.button('Unstar').first());
  expect((await app.stored('stars')).stars).toHaveLength(STARS.length - 1);
});

test('two taps move or remove one stop, and do not pass through the closing page onto a tab', async ({
  app,
  page,
}) => {
  await app.store('courses', {courses: [COURSE]});
  await app.open('/courses');
  await page.getByRole('button', {name: /Palace walk/}).tap();
  const stops = page.getByTestId('course-stop');
  await tapTwice(app, app.button('Move down').first(), {gap: 200});
  await tapTwice(app, app.button('Remove stop').first(), {gap: 200});
  await expect(stops).toContainText(['1. Gyeongbokgung', '2. Insa-dong']);

  await tapTwice(app, app.button('Save'), {gap: 200});
  await expect(app.tab('Courses')).toHaveAttribute('aria-selected', 'true');
});

test('two taps on the search button leave its field ready for typing', async ({
  app,
  page,
}) => {
  await app.openMap();
  await tapTwice(app, page.getByRole('button', {name: /^Search/}), {gap: 200});
  await expect(page.getByRole('textbox')).toBeFocused();
});

test('two taps on a place in the strip do not reach the card that opens under the finger', async ({
  app,
  page,
}) => {
  await app.openMap();
  await tapTwice(app, app.strip.getByRole('button').first());
  await expect(app.card).toBeVisible();
  await expect(page.getByTestId('place-verdict')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
});
