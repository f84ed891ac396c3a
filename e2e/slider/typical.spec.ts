import {readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {HOUR, MINUTE} from '../../src/core/seoulTime';
import {countHaptics} from '../support/browserStandIns';
import {
  expect,
  HONGDAE,
  OFFICIAL_AREAS,
  seoul,
  sharedData,
  test,
} from '../support/fixtures';
import {levelsOf, recordLastWeek} from '../support/history';

const usualAt = async (app, id, weekday, hour) =>
  (await app.get(`/patterns?neighborhoodId=${id}`)).find(
    row => row.weekday === weekday && row.hour === hour,
  ).level;

async function expectStoredColours(app, page, stored, label) {
  await app.openMap();
  await page.getByRole('radio', {name: 'Friday'}).tap();
  await app.tapStop(20);
  await expect(app.badge).toContainText('Typical · Fri 19:00');
  await expect(app.badge).toContainText(label);
  await expect(app.chip).toBeHidden();
  expect(Object.keys(stored(5, 19))).toHaveLength(121);
  expect(await app.levels()).toEqual(stored(5, 19));

  await app.pickDay('Sunday');
  await app.tapStop(1);
  await app.slider.focus();
  for (let slot = 0; slot < 168; slot++) {
    expect(await app.levels()).toEqual(
      stored(Math.floor(slot / 24), slot % 24),
    );
    await page.keyboard.press('ArrowRight');
  }
}

test('acceptance 2 on the sample: every hour of the week has the stored colours', async ({
  app,
  page,
}) => {
  test.slow();
  const areas = await app.get('/neighborhoods');
  const rows = (
    await Promise.all(
      areas.map(({id}) => app.get(`/patterns?neighborhoodId=${id}`)),
    )
  ).flat();
  const stored = (day, hour) =>
    levelsOf(rows.filter(row => row.weekday === day && row.hour === hour));
  await expectStoredColours(app, page, stored, 'Sample data');
});

test.describe('on the recording', () => {
  test.use({
    serverOptions: {
      areasFile: OFFICIAL_AREAS,
      recording: sharedData('seoul/recording.csv.gz'),
    },
  });

  test('acceptance 2: Friday 19:00, and every other hour of the week, has the stored colours', async ({
    app,
    page,
  }) => {
    test.slow();
    const rows = gunzipSync(
      readFileSync(sharedData('seoul/recording-typical.csv.gz')),
    )
      .toString()
      .trim()
      .split(/\r?\n/)
      .map(line => line.split(','));
    const stored = (day, hour) =>
      Object.fromEntries(
        rows
          .filter(row => row[1] === String(day) && row[2] === String(hour))
          .map(row => [row[0], row[4] || 'none']),
      );

    await expectStoredColours(app, page, stored, 'Replay of recorded data');
  });
});

test.describe('with little history', () => {
  test.use({serverOptions: {history: 'none'}});

  test('recorded hours are drawn where they belong, and the rest say so', async ({
    app,
    page,
    server,
  }) => {
    await recordLastWeek(server, HONGDAE, seoul('2027-01-08T18:00'), [
      'busy',
      'crowded',
      'normal',
    ]);
    await app.openMap();
    await expect(
      page.getByText(
        'Recording since Fri 1 Jan. Each weekday fills in once it has been recorded.',
      ),
    ).toBeVisible();
    await app.pick('hongdae');
    await page.getByRole('radio', {name: 'Friday'}).tap();

    await expect(page.locator('[data-testid^="track-hatched-"]')).toHaveCount(
      21,
    );
    for (const [stop, level] of [
      [19, 'busy'],
      [20, 'crowded'],
      [21, 'normal'],
    ]) {
      await expect(page.getByTestId(`track-hatched-${stop}`)).toHaveCount(0);
      const {x} = await app.stopPoint(stop);
      const drawnAtStop = () =>
        page.getByTestId(`track-bars-${level}`).evaluate((path, x) => {
          const {left} = path.ownerSVGElement.getBoundingClientRect();
          return path.isPointInFill(new DOMPoint(x - left, 40));
        }, x);
      await expect.poll(drawnAtStop).toBe(true);
      await app.tapStop(stop);
      await expect(app.bubble).toHaveText(
        `Fri ${stop - 1}:00 · usually ${level}`,
      );
    }
    await app.tapStop(22);
    await expect(app.bubble).toHaveText('Fri 21:00 · Not enough data');
    await expect(app.card).toContainText('Not enough data');
    await expect(app.area(HONGDAE)).toHaveAttribute('data-level', 'none');
  });
});

test('scrubbing away and back restores the live map', async ({app}) => {
  await app.openMap();
  const live = levelsOf(await app.get('/snapshots'));
  await app.drag(await app.stopPoint(0), {dx: 150});
  await expect(app.badge).toBeVisible();
  expect(await app.levels()).not.toEqual(live);

  await app.drag(await app.stopPoint(12), {dx: -200});
  await expect(app.chip).toContainText('Updated 15:32');
  await expect(app.badge).toBeHidden();
  expect(await app.levels()).toEqual(live);
});

test('after a key step the card, the strip and the map agree, and the verdict is still about now', async ({
  app,
  page,
}) => {
  await app.openMap();
  await app.pick('hongdae');
  const verdict = await page.getByTestId('verdict').innerText();
  await app.slider.press('PageUp');

  const level = await usualAt(app, HONGDAE, 5, 21);
  await expect(app.area(HONGDAE)).toHaveAttribute('data-level', level);
  await expect(app.card).toContainText(
    new RegExp(`Usually ${level} · busy on \\d of 9 Fridays`),
  );
  await expect(app.slider).toHaveAttribute(
    'aria-valuetext',
    `Friday 21:00, usually ${level}`,
  );
  await expect(page.getByTestId('verdict')).toContainText(verdict);
  await expect(app.strip.getByRole('heading')).toHaveText(
    'Usually quietest, Fri 21:00',
  );

  const [areas, levels] = [await app.get('/neighborhoods'), await app.levels()];
  const suggested = await app.strip.getByRole('button').allInnerTexts();
  expect(
    suggested.map(
      name =>
        levels[areas.find(area => area.shortName === name.split('\n')[0]).id],
    ),
  ).toEqual(Array(5).fill('quiet'));
});

test('the chosen hour stays, with no haptic, as polls land and hours turn', async ({
  app,
  page,
}) => {
  await countHaptics(page);
  await app.controlClock();
  await app.openMap();
  await app.tapStop(4);
  await expect(app.badge).toContainText('Fri 19:00');
  expect(await page.evaluate(() => window.haptics)).toBe(1);

  for (const [wait, stop] of [
    [5 * MINUTE, 4],
    [HOUR, 3],
    [3 * HOUR, 20],
  ]) {
    await Promise.all([
      page.waitForResponse(/\/snapshots$/),
      app.passTime(wait),
    ]);
    await expect(app.slider).toHaveAttribute('aria-valuenow', String(stop));
    await expect(app.badge).toContainText('Fri 19:00');
  }
  expect(await page.evaluate(() => window.haptics)).toBe(1);
});

test('steps make no request, work offline, and the week is refreshed hourly on a condition', async ({
  app,
  page,
}) => {
  await app.controlClock();
  await app.openMap();
  const [reply] = await Promise.all([
    page.waitForResponse(/\/patterns$/),
    page.clock.fastForward(HOUR),
  ]);
  expect(reply.status()).toBe(304);

  await app.cutOffServer();
  await page.reload();
  await expect(app.banner).toBeVisible();
  await page.waitForLoadState('networkidle');
  const requests = [];
  page.on('request', request => requests.push(request.url()));
  await app.drag(await app.stopPoint(0), {dx: 320});
  await expect(app.badge).toContainText('Sat 16:00');
  await expect(app.area(HONGDAE)).toHaveAttribute(
    'data-level',
    await usualAt(app, HONGDAE, 6, 16),
  );
  expect(requests).toEqual([]);
});
