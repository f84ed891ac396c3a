import {expect} from '@playwright/test';
import {driveMap} from './driveMap';
import {driveSlider} from './driveSlider';

const API =
  /\/(status|neighborhoods|snapshots|patterns|grid|forecast-dates|forecasts|places|readings|reports|device|messages)(\?|$)/;

/** What a user does, in the terms of the app. */
export async function driveApp(page, server) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  const button = name => page.getByRole('button', {name, exact: true});

  let clock;
  const app = {
    ...driveMap(page, server),
    ...driveSlider(page),
    button,
    touch,
    card: page.getByTestId('place-card'),
    strip: page.getByTestId('suggestion-strip'),
    badge: page.getByTestId('typical-badge'),
    chip: page.getByTestId('updated-chip'),
    banner: page.getByTestId('feed-banner'),
    tab: name => page.getByRole('tab', {name}),

    /** Before opening, in a test that skips time. Fake timers hide races, so others go without. */
    async controlClock() {
      clock = 'fake';
      await page.clock.install({time: server.now()});
    },

    async open(path = '/') {
      if (!clock) {
        clock = 'shifted';
        await page.addInitScript(shift => {
          const realNow = Date.now;
          Date.now = () => realNow() + shift;
        }, server.now() - Date.now());
      }
      await page.goto(server.url + path);
    },

    /** Waits until the readings and the typical week are both drawn. */
    async openMap(path = '/') {
      const week = page.waitForResponse(/\/patterns$/);
      await app.open(path);
      await (await week).finished();
      await expect(
        page.locator('[data-level]:not([data-level="none"])').first(),
      ).toBeAttached();
      await expect(app.strip.getByRole('heading')).toBeInViewport();
      await app.stillMap();
    },

    /** Before the app opens, as if an earlier visit had left it. */
    store: (name, state) =>
      page.addInitScript(
        ([key, value]) =>
          localStorage.getItem(key) ?? localStorage.setItem(key, value),
        [
          `user\\${name}`,
          typeof state === 'string'
            ? state
            : JSON.stringify({state, version: 1}),
        ],
      ),

    /** Waits for the store's first write, which may come after the page has loaded. */
    async stored(name) {
      const read = () =>
        page.evaluate(key => localStorage.getItem(key), `user\\${name}`);
      await expect.poll(read).not.toBeNull();
      return JSON.parse(await read()).state;
    },

    get: async (path, headers = {}) =>
      (await fetch(server.url + path, {headers})).json(),

    async serverRecords(id) {
      const headers = {'X-Device-Id': id ?? (await app.stored('device')).id};
      const reply = await fetch(`${server.url}/device`, {headers});
      return reply.status === 404 ? null : reply.json();
    },

    async pick(name) {
      await page
        .getByRole('button', {
          name: /^(Search neighborhoods|장소 검색)$/,
        })
        .click();
      await page.getByRole('textbox').fill(name);
      await page.keyboard.press('Enter');
      await expect(app.card.getByRole('heading')).toBeInViewport();
      await app.stillMap();
    },

    /** With a finger. `end` is touchEnd, touchCancel, or null to keep holding. */
    async drag(from, {dx = 0, dy = 0, end = 'touchEnd'}) {
      await touch('touchStart', from);
      for (let step = 1; step <= 12; step++) {
        await touch('touchMove', {
          x: from.x + (dx * step) / 12,
          y: from.y + (dy * step) / 12,
        });
      }
      if (end) await touch(end);
    },

    /** Moves the server's clock and the browser's, and lets the server poll the city. */
    async passTime(ms) {
      server.setNow(server.now() + ms);
      await server.sweep();
      if (clock) await page.clock.fastForward(ms);
    },

    /** The page itself stays loadable, as a phone's app does. */
    cutOffServer: () => page.route(API, route => route.abort()),
    restoreServer: () => page.unroute(API),
  };
  return app;
}

export async function centreOf(locator) {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
}
