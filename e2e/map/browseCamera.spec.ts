import {centreOf} from '../support/driveApp';
import {expect, HONGDAE, IN_SEOUL, test} from '../support/fixtures';

test('turning the phone after a pan keeps the selected place, or else the middle', async ({
  app,
  page,
}) => {
  const name = app.names.filter({hasText: /^Hongdae$/});
  await app.openMap();
  await app.pick('hongdae');
  await app.drag({x: 250, y: 200}, {dx: -60, dy: 20});
  await app.stillMap();

  await page.setViewportSize({width: 844, height: 390});
  await app.stillMap();
  await expect(name).toBeInViewport({ratio: 1});
  const card = await app.card.boundingBox();
  expect((await centreOf(app.area(HONGDAE))).x).toBeGreaterThan(card.width);

  await app.card.getByRole('button', {name: 'Close'}).click();
  await app.stillMap();
  await page.setViewportSize({width: 390, height: 844});
  await app.stillMap();
  expect((await centreOf(app.area(HONGDAE))).x).toBeCloseTo(195, -1);
});

test('colours fade during Play, but not in a scrub or with reduced motion', async ({
  app,
  page,
}) => {
  const countFades = () =>
    page.evaluate(() => {
      window.fades = 0;
      addEventListener('transitionrun', ({target}) => {
        if (target.dataset.level) window.fades++;
      });
    });
  const fades = () => page.evaluate(() => window.fades);
  async function expectRecolouring(action) {
    const before = await app.levels();
    await action();
    await expect.poll(app.levels).not.toEqual(before);
    await app.stillMap();
  }
  const play = () => page.getByRole('button', {name: /^Play/}).click();

  await app.openMap();
  await countFades();
  await expectRecolouring(() => app.slider.press('PageUp'));
  expect(await fades()).toBe(0);
  await play();
  await expect.poll(fades).toBeGreaterThan(0);

  await page.emulateMedia({reducedMotion: 'reduce'});
  await app.openMap();
  await countFades();
  await expectRecolouring(play);
  expect(await fades()).toBe(0);
});

test('nothing covers the selected area, and one inside it keeps a dot', async ({
  app,
  page,
}) => {
  await app.openMap();
  await app.pick('hongdae');
  await expect(page.locator('[data-level]').last()).toHaveAttribute(
    'data-testid',
    `area-${HONGDAE}`,
  );
  await expect(page.getByTestId(`dot-${HONGDAE}`)).toHaveCount(0);
  await expect(page.getByTestId('dot-POI055')).toBeVisible();
});

test.describe('in a desktop window', () => {
  test.use({...IN_SEOUL, viewport: {width: 1280, height: 800}});

  test('the whole city shows, buttons zoom it, and the scale bar is true', async ({
    app,
    page,
  }) => {
    async function expectTrueScale() {
      const {scale} = await app.stillMap();
      const text = await page.getByTestId('scale-bar').innerText();
      const metres = parseFloat(text) * (text.includes('km') ? 1000 : 1);
      const {width} = await page.getByTestId('scale-length').boundingBox();
      expect(width).toBeCloseTo(metres * scale, 0);
      return scale;
    }

    await app.openMap();
    await expect(page.getByTestId('user-position')).toBeAttached();
    await expect(app.button('Show all of Seoul')).toBeHidden();
    const whole = await expectTrueScale();

    await app.button('Zoom in').dblclick();
    expect((await expectTrueScale()) / whole).toBeCloseTo(4);
    await app.button('Zoom out').click();
    expect((await expectTrueScale()) / whole).toBeCloseTo(2);
  });
});
