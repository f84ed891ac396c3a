import {HOUR} from '../../src/core/seoulTime';
import {centreOf} from '../support/driveApp';
import {expect, HONGDAE, seoul, test} from '../support/fixtures';
import {recordLastWeek} from '../support/history';

test.use({serverOptions: {history: 'none'}});

const expectReadout = (chart, ...lines) =>
  expect(chart.getByTestId('chart-readout')).toContainText(lines.join(''));

test.beforeEach(async ({server}) => {
  await recordLastWeek(server, HONGDAE, seoul('2027-01-08T15:00'), [
    'normal',
    'busy',
  ]);
  await recordLastWeek(server, HONGDAE, seoul('2027-01-08T19:00'), [
    'crowded',
    'crowded',
    'quiet',
  ]);
});

test('the trend line breaks where data is missing, and a touch reads an hour', async ({
  app,
  page,
}) => {
  await app.open(`/place/${HONGDAE}`);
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
  await expectReadout(
    trend,
    'Fri 19:00',
    'Usually crowded · 1 Friday recorded',
  );
  await app.drag(nine, {dx: (seven.x - nine.x) * 1.5});
  await expectReadout(trend, 'Fri 18:00', 'Not enough data');

  await trend.getByRole('button', {name: 'Show as text'}).click();
  await expect(trend).toContainText('19:00–20:59 usually crowded');
});

test('a cell of the week is read by touch or key, and opens the map at its hour', async ({
  app,
  page,
}) => {
  await app.open(`/place/${HONGDAE}`);
  const week = page.getByTestId('week');
  await week.getByRole('button', {name: 'Show as text'}).click();
  await expect(week).toContainText(
    'Friday: 00:00–14:59 not enough data, 15:00–15:59 usually normal',
  );
  await week.getByRole('button', {name: 'Show as a chart'}).click();

  await page.getByTestId('week-chart').scrollIntoViewIfNeeded();
  const crowded = await page.getByTestId('week-cells-crowded').boundingBox();
  await page.touchscreen.tap(crowded.x + 5, crowded.y + 10);
  await expectReadout(week, 'Fri 19:00', 'Usually crowded');
  await page.getByTestId('week-chart').press('ArrowDown');
  await expectReadout(week, 'Sat 19:00', 'Not enough data');
  await page.getByTestId('week-chart').press('ArrowUp');

  await week.getByRole('button', {name: 'Show Fri 19:00 on the map'}).tap();
  await expect(app.badge).toContainText('Typical · Fri 19:00');
  await expect(app.card).toContainText('Usually crowded · 1 Friday recorded');
});

test('an upright drag on a chart scrolls the page', async ({app, page}) => {
  await app.open(`/place/${HONGDAE}`);
  const chart = page.getByTestId('trend-chart');
  await expect(page.getByTestId('trend-hour-19')).toBeAttached();
  const before = await centreOf(chart);
  await app.drag(before, {dy: -120});
  await expect
    .poll(async () => (await centreOf(chart)).y)
    .toBeLessThan(before.y - 50);
});

test('an hour read on the trend is the week’s too, stays as the clock turns, and opens the map', async ({
  app,
  page,
}) => {
  await app.controlClock();
  await app.open(`/place/${HONGDAE}`);
  const [trend, week] = [page.getByTestId('trend'), page.getByTestId('week')];
  const eight = page.getByTestId('trend-hour-20');
  const before = await centreOf(eight);
  await page.touchscreen.tap(before.x, before.y);
  await expectReadout(trend, 'Fri 20:00');
  await expectReadout(week, 'Fri 20:00');

  await app.passTime(HOUR);
  await expect
    .poll(async () => (await centreOf(eight)).x)
    .toBeLessThan(before.x);
  expect((await centreOf(page.getByTestId('trend-read'))).x).toBeCloseTo(
    (await centreOf(eight)).x,
    0,
  );
  await trend.getByRole('button', {name: 'Show Fri 20:00 on the map'}).tap();
  await expect(app.badge).toContainText('Typical · Fri 20:00');
  await expect(app.card.getByRole('heading')).toHaveText('Hongdae');
});

for (const [width, textScale] of [
  [390, 1],
  [320, 1],
  [320, 2],
]) {
  test(`at ${width} dp and ${textScale * 100}% text, reading an hour moves nothing`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height: 844});
    await app.store('settings', {textScale});
    await app.open(`/place/${HONGDAE}`);
    const [trend, chart] = ['trend', 'trend-chart'].map(id =>
      page.getByTestId(id),
    );
    await chart.scrollIntoViewIfNeeded();
    const heights = new Set();
    for (const hour of [15, 16, 19, 21]) {
      const {x, y} = await centreOf(page.getByTestId(`trend-hour-${hour}`));
      for (const dx of [0, 18]) {
        await page.touchscreen.tap(x + dx, y);
        if (dx === 0) await expectReadout(trend, `Fri ${hour}:00`);
        heights.add((await trend.boundingBox()).height);
      }
    }
    await page.getByTestId('week-chart').press('ArrowUp');
    await expectReadout(trend, 'Touch the chart to read an hour');
    heights.add((await trend.boundingBox()).height);
    expect(heights.size).toBe(1);
  });
}
