import {DAY, HOUR} from '../../src/core/seoulTime';
import {centreOf} from '../support/driveApp';
import {
  expect,
  HONGDAE,
  OFFICIAL_AREAS,
  seoul,
  sharedData,
  test,
} from '../support/fixtures';
import {recordLastWeek} from '../support/history';

const LEVELS = {1: 'quiet', 2: 'normal', 3: 'busy', 4: 'crowded'};
const SATURDAY = seoul('2027-01-09T00:00');
const GYEONGBOKGUNG = 'POI008';

/** A score for each hour, a week before `day`. */
const recordDay = (server, id, day, scores) =>
  recordLastWeek(
    server,
    id,
    day,
    [...scores].map(score => LEVELS[score]),
  );
const marks = (page, kind) =>
  page
    .locator(`[data-testid^="track-${kind}-"]`)
    .evaluateAll(all => all.map(mark => mark.dataset.testid));

test.describe('on a history of our own', () => {
  test.use({serverOptions: {history: 'none'}});

  test('the card says the day, and the track marks its calm, peak and unsteady hours', async ({
    app,
    page,
    server,
  }) => {
    await recordDay(server, HONGDAE, SATURDAY, '111111111113333443333333');
    await recordDay(
      server,
      HONGDAE,
      SATURDAY - 7 * DAY,
      '111111111111333443333333',
    );
    await app.openMap(`/?place=${HONGDAE}&day=6&hour=15`);
    await expect(page.getByTestId('day-sentence')).toHaveText(
      'Saturdays: usually calm before 12:00, busiest 15:00–17:00',
    );
    expect(await marks(page, 'calm')).toEqual(['track-calm-0-12']);
    expect(await marks(page, 'peak')).toEqual(['track-peak-15-17']);

    const unsteady = await centreOf(page.getByTestId('track-unsteady'));
    await page.touchscreen.tap(unsteady.x, unsteady.y);
    await expect(app.bubble).toHaveText('Sat 11:00 · usually normal');
    await expect(app.card).toContainText(
      'Usually normal · busy on 1 of 2 Saturdays',
    );

    await app.button('Details').tap();
    await expect(page.getByTestId('week-unsteady')).toBeAttached();
    await expect(page.getByTestId('week')).toContainText('Sometimes busy');
    await app.button('Saturday 08:00–12:00, show on the map').tap();
    await expect(app.badge).toContainText('Sat 08:00');
  });

  test('a gated place is judged by its own hours, and one area cannot speak for the city', async ({
    app,
    page,
    server,
  }) => {
    const busyWhileOpen = '111111111333443331111111';
    await recordDay(server, GYEONGBOKGUNG, SATURDAY, busyWhileOpen);
    await app.openMap(`/?place=${GYEONGBOKGUNG}&day=6&hour=19`);
    await expect(app.bubble).toHaveText(
      'Sat 19:00 · usually quiet · may be closed',
    );
    expect(await marks(page, 'calm')).toEqual([]);

    await app.button('Details').tap();
    await expect(page.getByTestId('best-times')).toHaveText(
      'No best time: usually busy at every recorded hour of 09:00–17:00',
    );
    await app.openMap('/?day=6&hour=19');
    await expect(app.bubble).toHaveText('Sat 19:00 · Not enough data');
  });

  test('the Now bar is compared with the hour in which it was measured', async ({
    app,
    page,
    server,
  }) => {
    await recordDay(server, HONGDAE, seoul('2027-01-08T15:00'), '41');
    server.standIn.setLevel(HONGDAE, 'crowded');
    server.setNow(seoul('2027-01-08T16:05'));
    await server.sweep();
    await app.openMap(`/?place=${HONGDAE}`);
    const usual = await centreOf(page.getByTestId('track-usual'));
    const live = await page.getByTestId('track-bars-crowded').boundingBox();
    expect(Math.abs(usual.y - live.y)).toBeLessThan(2);
  });

  test('a new server shows today so far, and when this weekday will appear', async ({
    app,
    page,
    server,
  }) => {
    const nextFriday = seoul('2027-01-15T09:00');
    await recordDay(server, HONGDAE, nextFriday, '123');
    await app.open(`/?place=${HONGDAE}&day=5&hour=11`);
    await expect(app.bubble).toHaveText('Fri 11:00 · measured busy');
    await expect(page.getByTestId('track-measured')).toBeAttached();
    await expect(app.timePanel).toContainText('Fridays appear from 15 Jan');

    await app.button('Details').tap();
    const trend = page.getByTestId('trend');
    await expect(trend).toContainText('Today so far');
    await expect(trend).toContainText('Fridays appear from 15 Jan');
    await expect(page.getByTestId('week')).toHaveCount(0);
    await trend.getByRole('button', {name: 'Show as text'}).tap();
    await expect(trend).toContainText('10:00–10:59 measured normal');
  });

  test('a weekday holiday goes by Sundays in the next 24 hours and the trend, but not on its own track', async ({
    app,
    page,
    server,
  }) => {
    const holiday = seoul('2027-03-01T00:00');
    server.setNow(holiday + 12.5 * HOUR);
    await recordDay(server, HONGDAE, holiday, '1'.repeat(24));
    await recordDay(server, HONGDAE, holiday - DAY, '3'.repeat(24));
    await server.sweep();
    await app.openMap(`/?place=${HONGDAE}`);
    await app.tapStop(3);
    await expect(app.bubble).toHaveText('Holiday 15:00 · usually busy');
    await expect(app.area(HONGDAE)).toHaveAttribute('data-level', 'busy');
    await expect(page.getByTestId('day-sentence')).toContainText(
      'Holiday, like Sundays: usually busy',
    );
    await app.pickDay('Monday');
    await expect(app.bubble).toHaveText('Mon 15:00 · usually quiet');

    await app.button('Details').tap();
    const trend = page.getByTestId('trend');
    await expect(trend).toContainText('Public holiday — going by Sundays');
    const {x, y} = await centreOf(page.getByTestId('trend-hour-16'));
    await page.touchscreen.tap(x, y);
    await expect(trend).toContainText('Usually busy · 1 Sunday recorded');
  });
});

test('the city’s bubble counts what the map shows', async ({app}) => {
  await app.openMap('/?day=6&hour=15');
  const busy = Object.values(await app.levels()).filter(level =>
    ['busy', 'crowded'].includes(level),
  );
  await expect(app.bubble).toHaveText(
    `Sat 15:00 · ${busy.length} areas busy or crowded`,
  );
});

for (const [source, serverOptions] of [
  ['sample', {}],
  [
    'recording',
    {
      areasFile: OFFICIAL_AREAS,
      recording: sharedData('seoul/recording.csv.gz'),
    },
  ],
]) {
  test.describe(`on the ${source}`, () => {
    test.use({serverOptions});

    test('today’s track and the trend show what was measured beside the usual', async ({
      app,
      page,
    }) => {
      await app.openMap(`/?place=${HONGDAE}&day=5&hour=13`);
      await expect(app.bubble).toHaveText(
        /^Fri 13:00 · usually \w+ · measured \w+$/,
      );
      await expect(page.getByTestId('track-measured')).toBeAttached();
      await app.pickDay('Saturday');
      await expect(page.getByTestId('track-measured')).toHaveCount(0);

      await app.button('Details').tap();
      await expect(page.getByTestId('trend-measured')).toHaveAttribute(
        'd',
        /^(M[^M]+){4}$/,
      );
    });
  });
}

test('typical levels that have not come are loading, then failed with Retry, and never "Not enough data"', async ({
  app,
  page,
}) => {
  let answer;
  const refusal = new Promise(resolve => (answer = resolve));
  await page.route(/\/patterns$/, async route =>
    route.fulfill({status: await refusal}),
  );
  await app.open(`/?place=${HONGDAE}&day=6&hour=15`);
  await expect(app.bubble).toHaveText('Sat 15:00 · Loading…');
  answer(500);
  const notice = page.getByTestId('track-load');
  await expect(notice).toContainText('Couldn’t load the typical levels.');
  await expect(page.getByText('Not enough data')).toHaveCount(0);

  await app.button('Details').tap();
  const charts = page.getByTestId('charts-load');
  await expect(charts).toContainText('Couldn’t load the typical levels.');
  await expect(page.getByText('Not enough data')).toHaveCount(0);
  await page.unroute(/\/patterns$/);
  await charts.getByRole('button', {name: 'Retry'}).tap();
  await expect(page.getByTestId('best-times')).toBeVisible();
});
