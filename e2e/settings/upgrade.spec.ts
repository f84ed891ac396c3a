import {readFileSync} from 'node:fs';
import {phoneAt} from '../../src/backend/testing/client';
import {MINUTE} from '../../src/core/seoulTime';
import {expect, HONGDAE, test} from '../support/fixtures';

// Every key that the app of commit 40a1673 wrote in one visit, to a sample city of three areas. Never edit it.
const RELEASED = JSON.parse(
  readFileSync(new URL('firstReleaseStorage.json', import.meta.url), 'utf8'),
);
const releasedState = name => JSON.parse(RELEASED[`user\\${name}`]).state;

test('the first release’s storage opens whole while offline, and what it had queued is sent', async ({
  app,
  page,
  server,
}) => {
  const {id, idsToDelete} = releasedState('device');
  const {stars} = releasedState('stars');
  await phoneAt(server, idsToDelete[0]).register(stars);
  await page.addInitScript(released => {
    if (localStorage.length === 0) Object.assign(localStorage, released);
  }, RELEASED);
  await app.controlClock();
  await app.cutOffServer();
  await app.open('/');
  await expect(page.getByTestId(`area-${HONGDAE}`)).toHaveAttribute(
    'data-level',
    'normal',
  );
  await expect(page.locator('[data-testid^="area-POI"]')).toHaveCount(3);

  await app.tab('Stars').click();
  await expect(page.locator('[data-testid^="star-"]')).toHaveText([
    /^Gangnam Station/,
    /^Hongdae/,
  ]);
  await expect(page.getByLabel('Briefing time')).toHaveValue('07:30');
  await expect(page.getByText('No history here yet')).toHaveCount(0);
  await app.tab('Courses').click();
  await expect(page.getByTestId('course-row')).toContainText('주말 🌊 walk');
  await app.tab('Settings').click();
  await expect(page.getByText('Preview at 125%')).toBeVisible();
  await expect(page.getByRole('radio', {name: 'Dark'})).toBeChecked();
  for (const name of ['courses', 'device', 'reports', 'settings', 'stars']) {
    expect(await app.stored(name)).toMatchObject(releasedState(name));
  }

  await app.restoreServer();
  await page.clock.fastForward(MINUTE);
  await expect
    .poll(() => app.serverRecords(id))
    .toMatchObject({
      stars,
      reports: [{neighborhoodId: HONGDAE, level: 'busy'}],
    });
  await expect.poll(() => app.serverRecords(idsToDelete[0])).toBeNull();
});
