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
