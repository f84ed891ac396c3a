import {centreOf} from '../support/driveApp';
import {expect, HONGDAE, IN_SEOUL, test} from '../support/fixtures';

async function expectCentredOnUser(page) {
  const user = page.getByTestId('user-position');
  await expect
    .poll(async () => Math.abs((await centreOf(user)).x - 195))
    .toBeLessThan(2);
}

const PERMISSION_QUIRKS = {
  'is absent, as in older Safari': () => delete Navigator.prototype.permissions,
  'rejects, as in an iOS web view': () =>
    (navigator.permissions.query = async () => {
      throw new DOMException('Not supported', 'NotSupportedError');
    }),
  'always answers "prompt", as on iOS': () =>
    (navigator.permissions.query = async () => ({state: 'prompt'})),
};

test.describe('with location allowed', () => {
  test.use(IN_SEOUL);

  for (const [quirk, install] of Object.entries(PERMISSION_QUIRKS)) {
    test(`where the Permissions API ${quirk}, the user is found on every visit`, async ({
      app,
      page,
    }) => {
      await page.addInitScript(install);
      for (let visit = 0; visit < 2; visit++) {
        await app.openMap();
        await expectCentredOnUser(page);
        await expect(app.button('Enable location')).toBeHidden();
      }
      await app.open(`/place/${HONGDAE}`);
      await expect(page.getByRole('heading', {name: /Hongdae/})).toBeVisible();
    });
  }
});

test('a refusal that the browser does not report is not asked about again, until the user allows it', async ({
  app,
  page,
  context,
}) => {
  await page.addInitScript(
    PERMISSION_QUIRKS['always answers "prompt", as on iOS'],
  );
  await page.addInitScript(() => {
    const locate = navigator.geolocation.getCurrentPosition.bind(
      navigator.geolocation,
    );
    navigator.geolocation.getCurrentPosition = (found, failed, options) => {
      sessionStorage.prompts = Number(sessionStorage.prompts ?? 0) + 1;
      if (window.allowed) locate(found, failed, options);
      else failed({code: 1, PERMISSION_DENIED: 1, message: 'Denied'});
    };
  });
  await context.grantPermissions(IN_SEOUL.permissions);
  await context.setGeolocation(IN_SEOUL.geolocation);
  await app.openMap();
  await app.openMap();
  expect(await page.evaluate(() => sessionStorage.prompts)).toBe('1');

  await app.button('Enable location').click();
  await expect(page.getByText(/your browser’s settings/)).toBeVisible();
  await page.evaluate(() => (window.allowed = true));
  await app.button('Enable location').click();
  await expectCentredOnUser(page);
});

test('a browser with no optional feature at all still has the map, the slider and every tab', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    const optional =
      'permissions geolocation clipboard share vibrate serviceWorker connection';
    for (const name of optional.split(' ')) {
      delete navigator[name];
      delete Navigator.prototype[name];
    }
    delete window.Notification;
    delete window.requestIdleCallback;
    delete Crypto.prototype.randomUUID;
    // What Safari gained after 15.4.
    for (const name of ['toSorted', 'toReversed', 'toSpliced', 'with'])
      delete Array.prototype[name];
    delete Object.groupBy;
    delete Map.groupBy;
    delete Promise.withResolvers;
    delete URL.parse;
    delete URL.canParse;
    delete URLSearchParams.prototype.size;
    delete AbortSignal.timeout;
  });
  await page.route(/\.woff2$/, route => route.abort());
  await app.openMap('/?day=5&hour=19');
  await expect(app.badge).toBeVisible();
  await app.pick('Hongdae');
  await app.button('Details').click();
  await expect(app.button('Report crowd level')).toBeVisible();
  await app.button('Back').click();
  for (const name of ['Weekend', 'Stars', 'Courses', 'Settings']) {
    await app.tab(name).click();
    await expect(page.getByRole('heading', {level: 1}).last()).toBeVisible();
  }
  await expect(page.getByText(/Something went wrong/)).toHaveCount(0);
});

test('Share in a chat app’s browser shows the text, ready to select and copy', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    delete Navigator.prototype.share;
    navigator.clipboard.writeText = async () => {
      throw new DOMException('Denied', 'NotAllowedError');
    };
  });
  await app.open('/weekend');
  await expect(page.getByTestId('site-row').first()).toBeVisible();
  await app.button('Share').click();
  const text = page.getByTestId('unshared-text');
  await text.click();
  const selected = await page.evaluate(() => String(getSelection()));
  expect(selected).toMatch(
    /^The quietest 5 of [^]*\/weekend\?date=2027-01-\d\d$/,
  );

  await page.getByRole('dialog').getByRole('button', {name: 'Close'}).click();
  await expect(text).toBeHidden();
});

const STORAGE_FAULTS = {
  full: () => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  },
  'missing, as in some web views': () =>
    Object.defineProperty(window, 'localStorage', {value: null}),
  blocked: () =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Denied', 'SecurityError');
      },
    }),
};

for (const [fault, install] of Object.entries(STORAGE_FAULTS)) {
  test(`on a first visit the map draws when storage is ${fault}`, async ({
    app,
    page,
  }) => {
    await page.addInitScript(install);
    await app.openMap();
    await expect(app.chip).toContainText('Updated 15:32');
    await expect(page.getByText(/couldn’t be saved/)).toBeHidden();
  });
}

test('a link in lower case opens its place', async ({app, page}) => {
  await app.open('/place/poi007');
  await expect(page.getByRole('heading', {name: /Hongdae/})).toBeVisible();
});
