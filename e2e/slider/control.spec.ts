import {HOUR} from '../../src/core/seoulTime';
import {countHaptics} from '../support/browserStandIns';
import {centreOf} from '../support/driveApp';
import {expect, test} from '../support/fixtures';

for (const end of ['touchEnd', 'touchCancel']) {
  test(`a drifting drag that ends in ${end} changes only the hour`, async ({
    app,
    page,
  }) => {
    await app.openMap();
    await app.pick('hongdae');
    const before = [await app.stillMap(), await app.card.boundingBox()];
    await app.drag(await app.stopPoint(2), {dx: 200, dy: 20, end});

    await expect(app.slider).toHaveAttribute('aria-valuenow', '20');
    expect([await app.stillMap(), await app.card.boundingBox()]).toEqual(
      before,
    );
    // Released, the thumb snaps to its hour and obeys the keyboard again.
    await app.slider.press('ArrowLeft');
    const {x} = await app.stopPoint(19);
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
    ['Home', 0],
    ['ArrowLeft', 0],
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
  await expect(page.getByRole('radio').first()).toHaveAccessibleName(
    'Next 24 h',
  );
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

test('with reduced motion the bars change without passing through other heights', async ({
  app,
  page,
}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  await app.openMap();
  await page.getByTestId('track-bars-busy').evaluate(path => {
    window.drawn = new Set();
    new MutationObserver(() =>
      window.drawn.add(path.getAttribute('d')),
    ).observe(path, {attributeFilter: ['d']});
  });
  await page.getByRole('radio', {name: 'Monday'}).tap();
  await app.stillMap();
  expect(await page.evaluate(() => window.drawn.size)).toBe(1);
});

test('Now is 48 dp wide, and a tap on it leaves the picked day', async ({
  app,
  page,
}) => {
  await app.openMap();
  const {x, y} = await app.stopPoint(0);
  for (const offset of [-23, 23]) {
    await app.pickDay('Saturday');
    await expect(app.badge).toContainText('Sat 15:00');
    await page.touchscreen.tap(x + offset, y);
    await expect(app.chip).toBeVisible();
    await expect(page.getByRole('radio', {checked: true})).toHaveAccessibleName(
      'Next 24 h',
    );
  }
});

test('a drag that overshoots a day’s first hour keeps the day, unless it ends on Now', async ({
  app,
}) => {
  await app.openMap('/?day=6&hour=9');
  const [now, ten] = [await app.stopPoint(0), await app.stopPoint(11)];
  await app.touch('touchStart', ten);
  // Sent together, so that the finger never rests at the end.
  await Promise.all(
    [now, await app.stopPoint(6)].map(point => app.touch('touchMove', point)),
  );
  await expect(app.bubble).toContainText('Sat 05:00');
  await Promise.all([app.touch('touchMove', now), app.touch('touchEnd')]);
  await expect(app.chip).toBeVisible();
});

test('when the hour turns under a held thumb, the thumb ends on its own bar', async ({
  app,
  page,
}) => {
  await app.controlClock();
  await app.openMap();
  await app.touch('touchStart', await app.stopPoint(5));
  await expect(app.bubble).toContainText('Fri 20:00');
  await app.passTime(HOUR);
  await expect(app.slider).toHaveAttribute('aria-valuenow', '4');
  await app.touch('touchEnd');

  const {x} = await app.stopPoint(4);
  await expect
    .poll(async () => (await centreOf(page.getByTestId('time-thumb'))).x)
    .toBeCloseTo(x, 0);
  await expect(app.bubble).toContainText('Fri 20:00');
});

test('the bubble keeps up after the browser has translated the page', async ({
  app,
}) => {
  await app.openMap();
  await app.tapStop(4);
  await expect(app.bubble).toContainText('Fri 19:00');
  // Chrome puts a font element in the place of each text node.
  await app.bubble.evaluate(bubble => {
    const text = document.createTreeWalker(bubble, NodeFilter.SHOW_TEXT);
    const font = document.createElement('font');
    font.textContent = 'ven. 19:00';
    text.nextNode().replaceWith(font);
  });
  await app.tapStop(6);
  await expect(app.bubble).toHaveText(
    /^Fri 21:00 · \d+ areas busy or crowded$/,
  );
});
