import {countHaptics} from '../support/browserStandIns';
import {centreOf} from '../support/driveApp';
import {expect, test} from '../support/fixtures';

const stopOf = async app =>
  Number(await app.slider.getAttribute('aria-valuenow'));

for (const end of ['touchEnd', 'touchCancel']) {
  test(`a drifting drag that ends in ${end} changes only the hour`, async ({
    app,
    page,
  }) => {
    await app.openMap();
    await app.pick('hongdae');
    const before = [await app.stillMap(), await app.card.boundingBox()];
    await app.drag(await app.stopPoint(2), {dx: 200, dy: 20, end});

    await expect(app.slider).toHaveAttribute('aria-valuenow', '19');
    expect([await app.stillMap(), await app.card.boundingBox()]).toEqual(
      before,
    );
    // Released, the thumb snaps to its hour and obeys the keyboard again.
    await app.slider.press('ArrowLeft');
    const {x} = await app.stopPoint(18);
    await expect
      .poll(async () => (await centreOf(page.getByTestId('time-thumb'))).x)
      .toBeCloseTo(x, 0);
  });
}

test('the map changes during a drag, with one haptic a step and the bubble above the finger', async ({
  app,
  page,
}) => {
  await countHaptics(page);
  await app.openMap();
  const live = await app.levels();
  await app.touch('touchStart', await app.stopPoint(0));
  for (let stop = 1; stop <= 10; stop++) {
    const point = await app.stopPoint(stop);
    await app.touch('touchMove', {...point, x: point.x - 2});
    await app.touch('touchMove', point);
    await expect(app.slider).toHaveAttribute('aria-valuenow', String(stop));
  }
  await expect(app.bubble).toContainText('Sat 01:00');
  expect(await app.levels()).not.toEqual(live);
  expect(await page.evaluate(() => window.haptics)).toBe(10);

  const [bubble, finger] = [
    await app.bubble.boundingBox(),
    await app.stopPoint(10),
  ];
  expect(bubble.y + bubble.height).toBeLessThan(finger.y - 30);
  expect(finger.x).toBeGreaterThan(bubble.x);
  expect(finger.x).toBeLessThan(bubble.x + bubble.width);
});

test('both ends are clear of the edges, and the bubble stays on the screen', async ({
  app,
}) => {
  await app.openMap();
  for (const stop of [24, 0]) {
    const {x} = await app.stopPoint(stop);
    expect(Math.min(x, 390 - x)).toBeGreaterThanOrEqual(24);
    await app.tapStop(stop);
    await expect(app.slider).toHaveAttribute('aria-valuenow', String(stop));
    await expect(app.bubble).toBeInViewport({ratio: 1});
  }
});

test('is one slider, moved by arrows, Page Up and Down, Home and End', async ({
  app,
  page,
}) => {
  await app.openMap();
  await app.pick('hongdae');
  await expect(page.getByRole('slider')).toHaveCount(1);
  for (const [key, stop] of [
    ['ArrowRight', 1],
    ['ArrowUp', 2],
    ['PageUp', 8],
    ['ArrowDown', 7],
    ['PageDown', 1],
    ['End', 24],
    ['ArrowRight', 24],
    ['Home', 0],
  ]) {
    await app.slider.press(key);
    await expect(app.slider).toHaveAttribute('aria-valuenow', String(stop));
  }
  await expect(app.slider).toHaveAttribute(
    'aria-valuetext',
    /^Now, (quiet|normal|busy|crowded)$/,
  );
});

test('the next 24 hours mark the new day, and picking a day keeps the hour', async ({
  app,
  page,
}) => {
  await app.openMap();
  await expect(page.getByRole('radio').first()).toHaveText('Next 24 h');
  await expect(app.slider.getByText('Sat')).toBeVisible();
  await page.getByRole('radio', {name: 'Sunday'}).tap();
  await expect(app.badge).toContainText('Sun 15:00');
  await app.tapStop(10);
  await page.getByRole('radio', {name: 'Monday'}).tap();
  await expect(app.badge).toContainText('Mon 09:00');
  await page.getByRole('radio', {name: 'Next 24 h'}).tap();
  await expect(app.badge).toContainText('Sat 09:00');
  await page.keyboard.press('Escape');
  await expect(app.chip).toBeVisible();
});

test('play ends on the last hour', async ({app}) => {
  await app.openMap();
  await app.tapStop(21);
  await app.button('Play the day').tap();
  await expect(app.slider).toHaveAttribute('aria-valuenow', '24');
  await expect(app.button('Play the day')).toBeVisible();
  await expect(app.badge).toContainText('Sat 15:00');
});

test('a touch, the pause button or leaving the screen stops play', async ({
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
    expect(stoppedAt).toBeLessThan(24);
  }
});

test('with reduced motion the bars change without passing through other heights', async ({
  app,
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await app.openMap();
  await page.getByTestId('track-bars-normal').evaluate(path => {
    window.drawn = new Set();
    new MutationObserver(() =>
      window.drawn.add(path.getAttribute('d')),
    ).observe(path, {attributeFilter: ['d']});
  });
  await page.getByRole('radio', {name: 'Monday'}).tap();
  await app.stillMap();
  expect(await page.evaluate(() => window.drawn.size)).toBe(1);
});
