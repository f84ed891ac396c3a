import {centreOf} from '../support/driveApp';
import {expect, test} from '../support/fixtures';

const boxesOf = locator =>
  locator.evaluateAll(all =>
    all.map(one => one.getBoundingClientRect().toJSON()),
  );
const overlap = (a, b) =>
  Math.min(a.right, b.right) - Math.max(a.left, b.left) > 0.5 &&
  Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > 0.5;

for (const [width, height, textScale] of [
  [360, 740, 1],
  [390, 844, 1],
  [390, 844, 2],
]) {
  test(`at ${width} dp and ${textScale * 100}% text every day is in reach, stays put and is never covered`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height});
    await app.store('settings', {textScale});
    await app.openMap();
    const days = page.getByRole('radio');
    const boxes = await boxesOf(days);
    expect(boxes).toHaveLength(8);
    for (const box of boxes) {
      expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(48);
      expect(box.left).toBeGreaterThanOrEqual(0);
      expect(box.right).toBeLessThanOrEqual(width);
    }
    await expect(days.filter({hasText: 'Today'})).toHaveAccessibleName(
      'Friday · Today',
    );

    const {x, y} = await centreOf(page.getByRole('radio', {name: 'Saturday'}));
    await page.touchscreen.tap(x, y);
    await expect(app.badge).toContainText('Sat 15:00');
    await page.touchscreen.tap(x, y);
    await app.stillMap();
    await expect(app.badge).toContainText('Sat 15:00');
    expect(await boxesOf(days)).toEqual(boxes);

    await app.touch('touchStart', await app.stopPoint(3));
    await expect(app.bubble).toContainText('Sat 02:00');
    await app.stillMap();
    const [bubble] = await boxesOf(app.bubble);
    expect(boxes.filter(box => overlap(box, bubble))).toEqual([]);
    await app.touch('touchEnd');

    await app.pickDay('Next 24 h');
    await expect(days.first()).toBeChecked();
  });
}

for (const [width, height, textScale] of [
  [320, 568, 2],
  [844, 390, 1],
]) {
  test(`at ${width} × ${height} the panel folds, with every day one tap away`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height});
    await app.store('settings', {textScale});
    await app.openMap();
    expect((await app.timePanel.boundingBox()).height).toBeLessThan(112);
    await app.pickDay('Thursday');
    await expect(app.bubble).toContainText('Thu 15:00');
    await expect(app.bubble).toBeInViewport({ratio: 1});
  });
}
