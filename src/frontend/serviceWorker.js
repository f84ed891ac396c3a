/* global self */
// Lets the web app open offline. scripts/serviceWorker.js bundles it as sw.js, with the build's list of files.
import {clientsClaim} from 'workbox-core';
import {PrecacheFallbackPlugin, precacheAndRoute} from 'workbox-precaching';
import {NavigationRoute, registerRoute} from 'workbox-routing';
import {NetworkOnly} from 'workbox-strategies';

/** As in navigation/linking.ts. Every other address, and so the API, is left alone. */
const APP_PAGE =
  /^\/(weekend|stars|settings|search|courses|(courses|place)\/[^/?]+)?\/?(\?|$)/;

/** Behind a proxy, a server that is gone still gets an answer. */
const failOnServerFault = {
  async fetchDidSucceed({response}) {
    if (response.status >= 500) throw new Error('The server is down.');
    return response;
  },
};

// A page comes from the server while there is one, so an upgrade shows on the next load.
const serverThenCopy = new NetworkOnly({
  networkTimeoutSeconds: 3,
  plugins: [
    failOnServerFault,
    new PrecacheFallbackPlugin({fallbackURL: '/index.html'}),
  ],
});
registerRoute(new NavigationRoute(serverThenCopy, {allowlist: [APP_PAGE]}));
precacheAndRoute(self.__WB_MANIFEST);

self.skipWaiting();
clientsClaim();
