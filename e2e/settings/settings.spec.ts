import {phoneAt} from '../../src/backend/testing/client';
import {MINUTE} from '../../src/core/seoulTime';
import {centreOf} from '../support/driveApp';
import {expect, HONGDAE, test} from '../support/fixtures';
import {COURSE, STAR} from '../support/storedData';

const REPORT = {
  id: '0b0e6a53-0d5c-4a3e-9d0a-6d1c1a2b3c4d',
  neighborhoodId: HONGDAE,
  level: 'busy',
  createdAt: '2027-01-08T15:30:00+09:00',
  status: 'queued',
};

test.describe('with data on the phone and the server', () => {
  let deviceId;

  test.beforeEach(async ({app}) => {
    await app.controlClock();
    await app.store('stars', {stars: [STAR], unsent: true});
    await app.store('courses', {courses: [COURSE]});
    await app.store('reports', {reports: [REPORT]});
    await app.open('/settings');
    await expect(app.button('Delete my data')).toBeVisible();
    await expect
      .poll(() => app.serverRecords())
      .toMatchObject({stars: [{}], reports: [{}]});
    deviceId = (await app.stored('device')).id;
  });

  async function deleteMyData(app) {
    await app.button('Delete my data').click();
    await app.button('Delete').click();
    expect((await app.stored('stars')).stars).toEqual([]);
    expect((await app.stored('courses')).courses).toEqual([]);
    expect((await app.stored('reports')).reports).toEqual([]);
    expect((await app.stored('device')).id).not.toBe(deviceId);
  }

  test('acceptance 11: "Delete my data" leaves nothing in either', async ({
    app,
    page,
  }) => {
    await deleteMyData(app);
    await expect(page.getByText('Your data has been deleted.')).toBeVisible();
    expect(await app.serverRecords(deviceId)).toBeNull();
    expect(await app.serverRecords()).toBeNull();
    expect(
      await page.evaluate(() => JSON.stringify(localStorage)),
    ).not.toContain(deviceId);
    await app.tab('Stars').click();
    await expect(
      page.getByText('Star a neighborhood from the map'),
    ).toBeVisible();
  });

  test('offline, the phone is wiped at once and the server once it is reached', async ({
    app,
    page,
  }) => {
    await app.cutOffServer();
    await deleteMyData(app);
    const pending = page.getByText(
      'The server’s copy goes as soon as it can be reached.',
    );
    await expect(pending).toBeInViewport({ratio: 1});
    await page.reload();
    await expect(pending).toBeInViewport({ratio: 1});
    expect(await app.serverRecords(deviceId)).not.toBeNull();

    await app.restoreServer();
    await app.tab('Stars').click();
    await page.clock.fastForward(MINUTE);
    await expect(
      page.getByText('The server’s copy is gone too.'),
    ).toBeVisible();
    await expect(pending).toHaveCount(0);
    expect(await app.serverRecords(deviceId)).toBeNull();
  });

  test('a list of stars that arrives after the deletion brings nothing back', async ({
    app,
    page,
    server,
  }) => {
    await page.route(/\/stars$/, () => {});
    await app.tab('Stars').click();
    const sending = page.waitForRequest(request =>
      request.url().endsWith('/stars'),
    );
    await page.getByRole('switch', {name: 'Quiet alert'}).click();
    const held = await sending;
    await app.tab('Settings').click();
    await deleteMyData(app);
    await expect(page.getByText('Your data has been deleted.')).toBeVisible();

    const late = await phoneAt(server, deviceId).call(
      'PUT',
      '/stars',
      held.postData(),
    );
    expect(late.status).toBe(410);
    expect(await app.serverRecords(deviceId)).toBeNull();
  });
});

test('theme, language and text size apply at once and are kept', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await expect(page.getByText('서울특별시')).toBeVisible();
  await page.getByRole('radio', {name: 'Dark'}).click();
  const middle = await centreOf(page.getByRole('slider', {name: 'Text size'}));
  await app.drag({x: 30, y: middle.y}, {dx: 340});
  await expect(page.getByText('Preview at 200%')).toBeVisible();
  await page.getByRole('radio', {name: '한국어'}).click();

  await page.reload();
  const title = page.getByRole('heading', {name: '설정', exact: true});
  await expect(title).toHaveCSS('font-size', '44px');
  await expect(title).toHaveCSS('color', 'rgb(242, 244, 247)');
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});

test('text cannot be set below the device’s own size, and the page says why', async ({
  app,
  page,
}) => {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Page.enable');
  await devTools.send('Page.setFontSizes', {fontSizes: {standard: 24}});
  await app.store('settings', {textScale: 2});
  await app.open('/settings');
  await expect(
    page.getByText('Your device’s own text size is 150%'),
  ).toBeVisible();
  const slider = page.getByRole('slider', {name: 'Text size'});
  await slider.tap({trial: true});
  await app.drag(
    {x: 360, y: (await centreOf(slider)).y},
    {dx: -340, end: null},
  );
  await expect(page.getByText('Preview at 150%')).toBeVisible();
  await app.touch('touchEnd');
  await expect
    .poll(async () => (await app.stored('settings')).textScale)
    .toBe(1);
  await expect(slider).toHaveAttribute('aria-valuetext', '150%');
});

test('a damaged value costs only that value', async ({app, page}) => {
  await app.store('stars', {stars: [{...STAR, neighborhoodId: 42}, STAR]});
  await app.store('settings', {theme: 'plaid', language: 'ko'});
  await app.store('reports', '{"state":{"repo');
  await app.store('device', 'null');
  await app.store('courses', {courses: [COURSE]});
  await page.addInitScript(() =>
    localStorage.setItem(
      'cache\\/snapshots',
      '{"data":[{"level":7}],"etag":"x"}',
    ),
  );

  await app.openMap();
  await app.tab('즐겨찾기').click();
  await expect(page.locator('[data-testid^="star-"]')).toHaveText([/홍대/]);
  await app.tab('코스').click();
  await expect(page.getByTestId('course-row')).toContainText('Palace walk');
});
