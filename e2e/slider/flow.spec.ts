import {centreOf} from '../support/driveApp';
import {expect, test} from '../support/fixtures';

const stopOf = async app =>
  Number(await app.slider.getAttribute('aria-valuenow'));
const pickedDay = page => page.getByRole('radio', {checked: true});

/** Each hour that the bubble shows from now on. */
async function watchHours(app, page) {
  await app.bubble.evaluate(bubble => {
    window.hours = [];
    new MutationObserver(() =>
      window.hours.push(bubble.textContent.slice(0, 9)),
    ).observe(bubble, {subtree: true, childList: true, characterData: true});
  });
  return async hours => {
    await page.waitForFunction(n => window.hours.length >= n, hours.length);
    const seen = await page.evaluate(() => window.hours);
    expect(seen.slice(0, hours.length)).toEqual(hours);
  };
}

test('play runs on from the next 24 hours, and past midnight into a new week', async ({
  app,
  page,
}) => {
  await app.openMap();
  await app.tapStop(23);
  await expect(app.bubble).toContainText('Sat 14:00');
  let expectHours = await watchHours(app, page);
  await app.button('Play the day').tap();
  await expectHours(['Sat 15:00', 'Sat 16:00']);
  await expect(pickedDay(page)).toHaveAccessibleName('Saturday');

  await app.openMap('/?day=6&hour=22');
  expectHours = await watchHours(app, page);
  await app.button('Play the day').tap();
  await expectHours(['Sat 23:00', 'Sun 00:00', 'Sun 01:00']);
  await expect(pickedDay(page)).toHaveAccessibleName('Sunday');
});

test('play from a newly picked day starts at its beginning', async ({
  app,
  page,
}) => {
  await app.openMap();
  await app.pickDay('Monday');
  await expect(app.bubble).toContainText('Mon 15:00');
  const expectHours = await watchHours(app, page);
  await app.button('Play the day').tap();
  await expectHours(['Mon 00:00', 'Mon 01:00']);
});

test('any touch, the pause button or leaving the screen stops play', async ({
  app,
  page,
}) => {
  await app.controlClock();
  await app.openMap();
  const stoppers = [
    () => page.touchscreen.tap(20, 160),
    () => app.button('Pause').tap(),
    () => app.tapStop(2),
    async () => {
      const {x, y} = await centreOf(app.bubble);
      await page.touchscreen.tap(x, y);
    },
    // A finger that slides along the days picks none.
    async () =>
      app.drag(await centreOf(page.getByRole('radio', {name: 'Monday'})), {
        dx: -120,
        end: 'touchCancel',
      }),
    async () => {
      await app.tab('Stars').tap();
      await app.tab('Map').tap();
    },
  ];
  for (const stop of stoppers) {
    await app.button('Play the day').tap();
    await expect(app.button('Pause')).toBeVisible();
    await stop();
    await expect(app.button('Play the day')).toBeVisible({timeout: 3000});
    const stoppedAt = await stopOf(app);
    await page.clock.fastForward(3000);
    expect(await stopOf(app)).toBe(stoppedAt);
  }
});

test('the arrow keys cross midnight both ways', async ({app}) => {
  await app.openMap('/?day=6&hour=23');
  await app.slider.press('ArrowRight');
  await expect(app.badge).toContainText('Sun 00:00');
  await app.slider.press('ArrowLeft');
  await expect(app.badge).toContainText('Sat 23:00');
});

for (const [end, stop, hours] of [
  ['last', 24, ['Tue 23:00', 'Wed 00:00', 'Wed 01:00']],
  ['first', 1, ['Tue 00:00', 'Mon 23:00', 'Mon 22:00']],
]) {
  test(`a thumb held on the ${end} hour runs on, and stays where it is let go`, async ({
    app,
    page,
  }) => {
    await app.controlClock();
    await app.openMap('/?day=2&hour=12');
    const expectHours = await watchHours(app, page);
    await app.touch('touchStart', await app.stopPoint(stop));
    await expectHours(hours);
    await app.touch('touchEnd');

    await app.stillMap();
    const reached = await stopOf(app);
    await page.clock.fastForward(3000);
    expect(await stopOf(app)).toBe(reached);
    const {x} = await app.stopPoint(reached);
    await expect
      .poll(async () => (await centreOf(page.getByTestId('time-thumb'))).x)
      .toBeCloseTo(x, 0);
  });
}
