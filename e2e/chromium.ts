import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const onPath = (process.env.PATH ?? '')
  .split(delimiter)
  .flatMap(folder =>
    ['chromium', 'chromium-browser'].map(name => join(folder, name)),
  )
  .find(existsSync);

/** Without either, Playwright uses the Chromium that it installed. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || onPath,
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
  ],
};
