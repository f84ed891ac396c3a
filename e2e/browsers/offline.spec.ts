import {once} from 'node:events';
import {createServer, request as forward} from 'node:http';
import {expect, HONGDAE, test as base} from '../support/fixtures';

// `page.route` does not see a service worker's requests, so these go through a proxy of their own.
const test = base.extend({
  serviceWorkers: 'allow',

  server: async ({server}, use) => {
    const proxy = {answer: null};
    const listener = createServer((request, response) => {
      if (proxy.answer) return proxy.answer(request, response);
      const {method, headers} = request;
      request.pipe(
        forward(server.url + request.url, {method, headers}, reply =>
          reply.pipe(response.writeHead(reply.statusCode, reply.headers)),
        ).on('error', () => response.destroy()),
      );
    }).listen(0, '127.0.0.1');
    await once(listener, 'listening');
    await use({
      ...server,
      proxy,
      url: `http://127.0.0.1:${listener.address().port}`,
    });
    listener.closeAllConnections();
    listener.close();
  },
});

const OUTAGES = {
  gone: request => request.destroy(),
  'gone behind a proxy': (_, response) => response.writeHead(502).end(),
};

async function visitOnce(app, page) {
  await app.openMap();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  // Only the worker's copy is then left.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.clearBrowserCache');
}

for (const [outage, answer] of Object.entries(OUTAGES)) {
  test(`with the server ${outage}, the app opens from its cache`, async ({
    app,
    page,
    server,
  }) => {
    await visitOnce(app, page);
    const levels = await app.levels();
    server.proxy.answer = answer;

    await app.open('/?utm=chat');
    await expect(app.banner).toContainText(/data from/);
    expect(await app.levels()).toEqual(levels);
    await app.open(`/place/${HONGDAE}`);
    await expect(page.getByRole('heading', {name: /Hongdae/})).toBeVisible();
    await app.open('/courses');
    await expect(page.getByRole('heading', {name: 'Courses'})).toBeVisible();
  });
}

test('the worker never answers for the API', async ({app, page, server}) => {
  await visitOnce(app, page);
  const fromWorker = [];
  page.on(
    'response',
    reply => reply.fromServiceWorker() && fromWorker.push(reply.url()),
  );
  server.proxy.answer = OUTAGES['gone behind a proxy'];

  expect(
    await page.evaluate(async () => (await fetch('/snapshots')).status),
  ).toBe(502);
  server.proxy.answer = (_, response) => response.writeHead(503).end('Down');
  expect((await page.goto(`${server.url}/snapshots`)).status()).toBe(503);
  expect(fromWorker).toEqual([]);
});

test('after an upgrade, the very next load gets the new app', async ({
  app,
  page,
  server,
}) => {
  await visitOnce(app, page);
  server.proxy.answer = (_, response) =>
    response.writeHead(200, {'content-type': 'text/html'}).end('<h1>New</h1>');
  await app.open();
  await expect(page.getByRole('heading')).toHaveText('New');
});
