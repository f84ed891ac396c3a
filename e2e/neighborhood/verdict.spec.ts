import {expect, HONGDAE, seoul, test} from '../support/fixtures';
import {recordLastWeek, switchFeed} from '../support/history';

test.describe('on Friday afternoon', () => {
  test.use({serverOptions: {history: 'none'}});

  test('acceptance 3: crowded now and usually normal in three hours', async ({
    app,
    page,
    server,
  }) => {
    await recordLastWeek(server, HONGDAE, seoul('2027-01-08T15:00'), [
      'busy',
      'crowded',
      'busy',
      'normal',
    ]);
    await switchFeed(server, HONGDAE, 'crowded');
    await app.openMap();
    await app.pick('hongdae');
    await expect(app.card).toContainText('Crowded · busier than usual');
    await app.button('Busy now — quieter around 18:00').click();

    await expect(page.getByTestId('place-verdict')).toHaveText(
      'Busy now — quieter around 18:00',
    );
    const xOf = async id => page.getByTestId(id).getAttribute('cx');
    expect(await xOf('trend-quieter')).toBe(await xOf('trend-hour-18'));
    expect(await xOf('trend-live')).toBe(await xOf('trend-hour-15'));
  });

  test('a server with no history claims nothing about later', async ({
    app,
    page,
    server,
  }) => {
    await switchFeed(server, HONGDAE, 'quiet');
    await app.open(`/place/${HONGDAE}`);
    await expect(page.getByTestId('place-verdict')).toHaveText(
      'Quiet now — not enough data for later',
    );
  });

  test('a link to an unknown area offers the map', async ({app}) => {
    await app.open('/place/POI999');
    await app.button('Open the map').click();
    await expect(app.strip).toBeVisible();
  });
});

for (const [day, date] of [
  ['Saturday', '2027-01-09'],
  ['Sunday', '2027-01-10'],
]) {
  test.describe(`late on ${day}`, () => {
    test.use({serverOptions: {history: 'none', now: seoul(`${date}T23:25`)}});

    test('the next day’s hours are read', async ({app, page, server}) => {
      await recordLastWeek(server, HONGDAE, seoul(`${date}T23:00`), [
        'crowded',
        'busy',
        'normal',
      ]);
      await switchFeed(server, HONGDAE, 'crowded');
      await app.open(`/place/${HONGDAE}`);
      await expect(page.getByTestId('place-verdict')).toHaveText(
        'Busy now — quieter around 01:00',
      );
    });
  });
}

test.describe('on a phone set to Los Angeles', () => {
  test.use({serverOptions: {now: Date.parse('2027-01-08T10:00Z')}});

  test('it is Friday 19:00', async ({app, page}) => {
    await app.openMap();
    await expect(app.chip).toContainText('Updated 19:00');
    await page.getByRole('radio', {name: 'Friday'}).click();
    await expect(app.badge).toContainText('Typical · Fri 19:00');
  });
});
