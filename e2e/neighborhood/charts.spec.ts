import {centreOf} from '../support/driveApp';
import {expect, HONGDAE, seoul, test} from '../support/fixtures';
import {recordLastWeek} from '../support/history';

test.use({serverOptions: {history: 'none'}});

test.beforeEach(async ({app, server}) => {
  await recordLastWeek(server, HONGDAE, seoul('2027-01-08T15:00'), [
    'normal',
    'busy',
  ]);
  await recordLastWeek(server, HONGDAE, seoul('2027-01-08T19:00'), [
    'crowded',
    'crowded',
    'quiet',
  ]);
  await app.open(`/place/${HONGDAE}`);
});

test('the trend line breaks where data is missing, and a touch reads an hour', async ({
  app,
  page,
}) => {
  const trend = page.getByTestId('trend');
  await expect(page.getByTestId('trend-line')).toHaveAttribute(
    'd',
    /^M[^M]+M[^M]+$/,
  );
  const [seven, nine] = [
    await centreOf(page.getByTestId('trend-hour-19')),
    await centreOf(page.getByTestId('trend-hour-21')),
  ];
  await page.touchscreen.tap(seven.x, seven.y);
  await expect(trend).toContainText(
    'Fri 19:00 · Usually crowded · 1 Friday recorded',
  );
  await app.drag(nine, {dx: (seven.x - nine.x) * 1.5});
  await expect(trend).toContainText('Fri 18:00 · Not enough data');

  await trend.getByRole('button', {name: 'Show as text'}).click();
  await expect(trend).toContainText('19:00–20:59 usually crowded');
});

test('a cell of the week is read by touch or key, and opens the map at its hour', async ({
  app,
  page,
}) => {
  const week = page.getByTestId('week');
  await week.getByRole('button', {name: 'Show as text'}).click();
  await expect(week).toContainText(
    'Friday: 00:00–14:59 not enough data, 15:00–15:59 usually normal',
  );
  await week.getByRole('button', {name: 'Show as a chart'}).click();

  const crowded = await page.getByTestId('week-cells-crowded').boundingBox();
  await page.touchscreen.tap(crowded.x + 5, crowded.y + 10);
  await expect(week).toContainText('Fri 19:00 · Usually crowded');
  await page.getByTestId('week-chart').press('ArrowDown');
  await expect(week).toContainText('Sat 19:00 · Not enough data');
  await page.getByTestId('week-chart').press('ArrowUp');

  await app.button('Show Fri 19:00 on the map').click();
  await expect(app.badge).toContainText('Typical · Fri 19:00');
  await expect(app.card).toContainText('Usually crowded · 1 Friday recorded');
});

test('an upright drag on a chart scrolls the page', async ({app, page}) => {
  const chart = page.getByTestId('week-chart');
  await expect(page.getByTestId('trend-hour-19')).toBeAttached();
  const before = await centreOf(chart);
  await app.drag(before, {dy: -120});
  await expect
    .poll(async () => (await centreOf(chart)).y)
    .toBeLessThan(before.y - 50);
});
