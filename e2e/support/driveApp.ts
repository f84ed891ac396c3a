import {expect} from '@playwright/test';
import {boundsOf} from '../../src/core/geometry';

const API =
  /\/(status|neighborhoods|snapshots|patterns|grid|forecast-dates|forecasts|places|reports|device|messages)(\?|$)/;

/** What a user does, in the terms of the app. */
export async function driveApp(page, server) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', {type, touchPoints});
  const shapes = page.locator('[data-testid^="area-"]');
  const slider = page.getByTestId('time-slider');
  const button = name => page.getByRole('button', {name, exact: true});

  const mapMatrix = () =>
    shapes.first().evaluate(shape => {
      const {a, e, f} = shape.getScreenCTM();
      return {scale: a, x: e, y: f};
    });

  let clock;
  const app = {
    slider,
    button,
    touch,
    card: page.getByTestId('place-card'),
    strip: page.getByTestId('suggestion-strip'),
    badge: page.getByTestId('typical-badge'),
    chip: page.getByTestId('updated-chip'),
    banner: page.getByTestId('feed-banner'),
    bubble: page.getByTestId('time-bubble'),
    area: id => page.getByTestId(`area-${id}`),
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
        page.locator('[data-testid^="area-"]:not([data-level="none"])').first(),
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

    stored: name =>
      page.evaluate(
        key => JSON.parse(localStorage.getItem(key)).state,
        `user\\${name}`,
      ),

    get: async (path, headers = {}) =>
      (await fetch(server.url + path, {headers})).json(),

    async serverRecords(id) {
      const headers = {'X-Device-Id': id ?? (await app.stored('device')).id};
      const reply = await fetch(`${server.url}/device`, {headers});
      return reply.status === 404 ? null : reply.json();
    },

    levels: () =>
      shapes.evaluateAll(all =>
        Object.fromEntries(
          all.map(shape => [
            shape.dataset.testid.slice(5),
            shape.dataset.level,
          ]),
        ),
      ),

    async stillMap() {
      let matrix;
      await expect(async () => {
        const before = await mapMatrix();
        await page.waitForTimeout(300);
        matrix = await mapMatrix();
        expect(matrix).toEqual(before);
      }).toPass();
      return matrix;
    },

    /** Found from where a known shape is drawn. */
    async screenPoint({lat, lng}) {
      await app.stillMap();
      const areas = await app.get('/neighborhoods');
      const {id, polygon} = areas.reduce((a, b) =>
        a.areaM2 > b.areaM2 ? a : b,
      );
      const {west, east, north, south} = boundsOf(polygon);
      const box = await app
        .area(id)
        .evaluate(shape => shape.getBoundingClientRect().toJSON());
      return {
        x: box.x + (box.width * (lng - west)) / (east - west),
        y: box.y + (box.height * (north - lat)) / (north - south),
      };
    },

    async tapMap(place) {
      const {x, y} = await app.screenPoint(place);
      await page.touchscreen.tap(x, y);
    },

    async pick(name) {
      await page
        .getByRole('button', {name: /^(Search neighborhoods|동네 검색)$/})
        .click();
      await page.getByRole('textbox').fill(name);
      await page.keyboard.press('Enter');
      await expect(app.card.getByRole('heading')).toBeInViewport();
      await app.stillMap();
    },

    async stopPoint(stop) {
      const box = await slider.boundingBox();
      // The track has 8 dp before Now, 8 after it, and 20 at its end.
      const pitch = (box.width - 36) / 25;
      return {x: box.x + (stop ? 16 : 8) + (stop + 0.5) * pitch, y: box.y + 30};
    },

    async tapStop(stop) {
      const {x, y} = await app.stopPoint(stop);
      await page.touchscreen.tap(x, y);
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
