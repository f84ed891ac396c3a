import {centreOf} from '../support/driveApp';
import {expect, HONGDAE, test} from '../support/fixtures';

const GRID = /\/grid\?/;
const failing = route =>
  route.fulfill({status: 503, json: {message: 'No grid'}});
const toggle = page => page.getByRole('switch', {name: 'Population grid'});

test('acceptance 10: an error offers Retry, which loads the cells', async ({
  app,
  page,
}) => {
  await page.route(GRID, failing);
  await app.open(`/place/${HONGDAE}`);
  await toggle(page).click();
  await expect(page.getByRole('alert')).toContainText(
    'Couldn’t load the population grid.',
  );

  await page.unroute(GRID);
  await app.button('Retry').click();
  const cells = await app.get(`/grid?neighborhoodId=${HONGDAE}`);
  await expect(page.locator('[data-testid^="cell-"]')).toHaveCount(
    cells.length,
  );
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(page.getByTestId('grid-legend').locator('> *')).toHaveText([
    /\d–[\d,]+$/,
    /250 m cell.*04:00/,
    'Data from Mon 4 Jan 2027',
  ]);

  await page.route(GRID, failing);
  await page.reload();
  await toggle(page).click();
  await expect(page.getByRole('alert')).toContainText(
    'Showing data from Mon 4 Jan 2027.',
  );
  await expect(page.locator('[data-testid^="cell-"]')).toHaveCount(
    cells.length,
  );
});

test.describe('in dark mode', () => {
  test.use({colorScheme: 'dark'});

  test('a tapped cell gets the double outline, its figure and then its rank', async ({
    app,
    page,
  }) => {
    const cells = await app.get(`/grid?neighborhoodId=${HONGDAE}`);
    const [, second] = cells.sort((a, b) => b.residents - a.residents);
    await app.open(`/place/${HONGDAE}`);
    await toggle(page).click();
    await expect(async () => {
      const {x, y} = await centreOf(page.getByTestId(`cell-${second.id}`));
      await page.touchscreen.tap(x, y);
      await expect(page.getByTestId('grid-readout').locator('> *')).toHaveText(
        [
          `${second.residents.toLocaleString('en')} residents`,
          `No. 2 of ${cells.length} cells in this neighborhood`,
        ],
        {timeout: 1000},
      );
    }).toPass();

    const [outer, inner] = await page
      .getByTestId(/^outline-/)
      .evaluateAll(rings =>
        rings.map(ring => ({
          color: ring.getAttribute('stroke'),
          radius: ring.r.baseVal.value,
        })),
      );
    expect([outer.color, inner.color]).toEqual(['#FFFFFF', '#000000']);
    expect(outer.radius).toBeGreaterThan(inner.radius);
    await expect(
      page.getByTestId('grid-map').getByTestId('map-dimming'),
    ).toBeAttached();
  });
});

test('the grid scrolls into sight, and touching a chart afterwards leaves the page where it is', async ({
  app,
  page,
}) => {
  await app.open(`/place/${HONGDAE}`);
  await toggle(page).click();
  const legend = page.getByTestId('grid-legend');
  await expect(legend).toBeInViewport({ratio: 1});

  const chart = page.getByRole('slider').first();
  await chart.click({position: {x: 250, y: 40}});
  // A narrower window resizes every part, as a longer readout resizes some.
  await page.setViewportSize({width: 360, height: 844});
  await expect.poll(async () => (await legend.boundingBox()).width).toBe(320);
  // Long enough for a scroll, had one begun, to show.
  await page.waitForTimeout(800);
  await expect(chart).toBeInViewport();
  await expect(legend).not.toBeInViewport();
});
