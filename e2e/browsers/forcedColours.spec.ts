import {expect, test} from '../support/fixtures';

const forceDark = async page =>
  (await page.context().newCDPSession(page)).send(
    'Emulation.setAutoDarkModeOverride',
    {enabled: true},
  );

const BROWSERS = {
  'a web view that darkens every page': forceDark,
  'a high-contrast dark theme': page =>
    page.emulateMedia({forcedColors: 'active', colorScheme: 'dark'}),
};

for (const [browser, force] of Object.entries(BROWSERS)) {
  test(`in ${browser}, the app draws its own dark theme, whatever was chosen`, async ({
    app,
    page,
  }) => {
    await app.store('settings', {theme: 'light'});
    await force(page);
    await app.openMap();
    await expect(
      page.locator('meta[name="theme-color"]').first(),
    ).toHaveAttribute('content', '#14181F');
  });
}
