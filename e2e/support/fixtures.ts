import {test as base, expect} from '@playwright/test';
import {existsSync} from 'node:fs';
import {fileURLToPath} from 'node:url';
import {startTestServer} from '../../src/backend/testing/startTestServer';
import {driveApp} from './driveApp';

const fromRoot = path =>
  fileURLToPath(new URL(`../../${path}`, import.meta.url));

const WEB_ROOT = fromRoot('dist/web');
export const sharedData = path => fromRoot(`../shared/data/${path}`);
export const OFFICIAL_AREAS = sharedData('seoul/areas-121.zip');
export const hasSharedData = existsSync(OFFICIAL_AREAS);

export const seoul = time => Date.parse(`${time}+09:00`);
export const FRIDAY_AFTERNOON = seoul('2027-01-08T15:32');

export const HONGDAE = 'POI007';
export const IN_SEOUL = {
  geolocation: {latitude: 37.5563, longitude: 126.9236},
  permissions: ['geolocation'],
};
export const IN_BUSAN = {
  geolocation: {latitude: 35.1587, longitude: 129.1604},
  permissions: ['geolocation'],
};

export const test = base.extend({
  serverOptions: [{}, {option: true}],

  server: async ({serverOptions}, use) => {
    test.skip(
      Boolean(serverOptions.areasFile) && !hasSharedData,
      'needs ../shared/data',
    );
    const server = await startTestServer({
      now: FRIDAY_AFTERNOON,
      webRoot: WEB_ROOT,
      ...serverOptions,
    });
    await use(server);
    await server.close();
  },

  app: async ({page, server}, use) => {
    const faults = [];
    page.on('pageerror', error => faults.push(error.message));
    page.on(
      'console',
      message =>
        /Content Security Policy/.test(message.text()) &&
        faults.push(message.text()),
    );
    page.on('request', request => {
      const url = request.url();
      if (url.startsWith('http') && !url.startsWith(server.url))
        faults.push(`Called ${url}`);
    });

    await use(await driveApp(page, server));
    await page.close();
    expect(faults).toEqual([]);
  },
});

export {expect};
