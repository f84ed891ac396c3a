import {MINUTE} from '../../src/core/seoulTime';
import {expect, HONGDAE, IN_SEOUL, test} from '../support/fixtures';

async function report(app, page, level) {
  await app.button('Report crowd level').click();
  await page.getByRole('dialog').getByRole('button', {name: level}).click();
}

const counts = app => app.get(`/reports?neighborhoodId=${HONGDAE}`);

test.describe('in the neighborhood', () => {
  test.use(IN_SEOUL);

  test.beforeEach(async ({app, page}) => {
    await app.controlClock();
    await app.open(`/place/${HONGDAE}`);
    await expect(page.getByTestId('report-counts')).toHaveText('None yet');
  });

  test('one tap reports, and a second within 30 minutes is refused', async ({
    app,
    page,
  }) => {
    await report(app, page, 'Busy');
    await expect(
      page.getByText('Hongdae: Report sent. Thank you!'),
    ).toBeVisible();
    await expect(page.getByTestId('report-counts')).toHaveText('Busy 1');

    await report(app, page, 'Quiet');
    await expect(page.getByText('once every 30 minutes')).toBeVisible();
    await app.passTime(33 * MINUTE);
    await report(app, page, 'Quiet');
    await expect(page.getByTestId('report-counts')).toHaveText('Quiet 1');
  });

  test('a double tap is one report, not a refused second', async ({
    app,
    page,
  }) => {
    await app.button('Report crowd level').click();
    await page
      .getByRole('dialog')
      .getByRole('button', {name: 'Busy'})
      .dblclick();
    await expect(page.getByTestId('report-counts')).toHaveText('Busy 1');
    await expect(
      page.getByText('Hongdae: Report sent. Thank you!'),
    ).toBeVisible();
  });

  test('acceptance 9: in airplane mode a report is queued, then sent on reconnecting', async ({
    app,
    page,
    context,
  }) => {
    await context.setOffline(true);
    await report(app, page, 'Busy');
    await expect(
      page.getByText('It will be sent when you’re back online.'),
    ).toBeVisible();
    expect((await counts(app)).busy).toBe(0);

    await context.setOffline(false);
    await expect(page.getByTestId('report-counts')).toHaveText('Busy 1');
  });

  test('a server’s fault is not called being offline, and a report that it makes late says so', async ({
    app,
    page,
    server,
  }) => {
    await page.route(/\/reports$/, route => route.fulfill({status: 503}));
    await report(app, page, 'Busy');
    const toast = page.getByTestId('toast');
    await expect(toast).toContainText(
      'Hongdae: Report saved. The server hasn’t taken it yet',
    );

    await app.passTime(61 * MINUTE);
    await page.unrouteAll({behavior: 'wait'});
    server.setNow(server.now() + MINUTE);
    await page.clock.fastForward(MINUTE);
    await expect(toast).toContainText(/^Hongdae: .* too old to count/);
    expect((await counts(app)).busy).toBe(0);
  });

  test('a report whose reply is lost survives a restart and counts once', async ({
    app,
    page,
  }) => {
    await page.route(/\/reports$/, async route => {
      await route.fetch();
      await route.abort();
    });
    await report(app, page, 'Crowded');
    await expect(
      page.getByText('It will be sent when you’re back online.'),
    ).toBeVisible();

    await page.unrouteAll({behavior: 'wait'});
    await page.reload();
    await expect(
      page.getByText('Hongdae: Report sent. Thank you!'),
    ).toBeVisible();
    expect((await app.serverRecords()).reports).toHaveLength(1);
  });
});

test('away from the neighborhood, a report needs "I\'m here"', async ({
  app,
  page,
}) => {
  await app.open(`/place/${HONGDAE}`);
  await report(app, page, 'Normal');
  await expect(page.getByRole('dialog')).toContainText('within 1 km');
  await app.button('Cancel').click();
  expect(await app.serverRecords()).toBeNull();

  await report(app, page, 'Normal');
  await app.button("I'm here").click();
  await expect(page.getByTestId('report-counts')).toHaveText('Normal 1');
});
