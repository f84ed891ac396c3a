import {startProviders} from '../../src/backend/testing/startProviders';
import {expect, FRIDAY_AFTERNOON, test as base} from '../support/fixtures';

/** A live server that has no forecasts yet. */
const test = base.extend({
  settings: [{}, {option: true}],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
  providers: async ({}, use) => {
    const providers = await startProviders({
      now: () => FRIDAY_AFTERNOON,
      areaCount: 8,
    });
    await use(providers);
    await providers.close();
  },
  serverOptions: ({providers, settings}, use) =>
    use({env: {...providers.env, ...settings}}),
});

test('while the provider fails, Weekend says so, and Retry shows what has come since', async ({
  app,
  page,
  server,
  providers,
}) => {
  await app.controlClock();
  await app.open('/weekend');
  await expect(page.getByRole('progressbar')).toBeVisible();

  providers.override(() => ({status: 500, body: 'Unexpected errors'}));
  await server.jobs.forecasts.run();
  await expect(async () => {
    await page.clock.fastForward('00:15');
    await expect(
      page.getByText('The forecast couldn’t be loaded.'),
    ).toBeVisible({timeout: 1000});
  }).toPass();
  await expect(page.getByText('No forecast for this date')).toBeHidden();

  await app.button('Retry').click({trial: true});
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  providers.override(() => undefined);
  await server.jobs.forecasts.run();
  await app.button('Retry').dispatchEvent('click');
  await page.clock.resume();
  await expect(page.getByTestId('site-row').first()).toBeVisible();
});

test.describe('without a key', () => {
  test.use({settings: {TOUR_API_KEY: ''}});

  test('Weekend says that this server has no forecasts', async ({
    app,
    page,
    server,
  }) => {
    await server.jobs.forecasts.run();
    await app.open('/weekend');
    await expect(page.getByText('This server has no forecasts.')).toBeVisible();
    await expect(app.button('Retry')).toBeHidden();
  });
});
