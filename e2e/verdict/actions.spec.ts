import {standInHandOffs} from '../support/browserStandIns';
import {centreOf} from '../support/driveApp';
import {
  expect,
  HONGDAE,
  IN_SEOUL,
  OFFICIAL_AREAS,
  test,
} from '../support/fixtures';
import {switchFeed} from '../support/history';

const MYEONG_DONG = 'POI003';
const INSIDE_MYEONG_DONG = ['POI114', 'POI115'];

const namesIn = strip =>
  strip
    .getByRole('button')
    .evaluateAll(all => all.map(chip => chip.ariaLabel.split(',')[0]));

test.describe('on the official shapes', () => {
  test.use({serverOptions: {areasFile: OFFICIAL_AREAS}});

  test('a busy card offers the nearest calm area that is not part of it', async ({
    app,
    server,
  }) => {
    for (const {id} of await app.get('/neighborhoods'))
      server.standIn.setLevel(id, 'busy');
    for (const id of [...INSIDE_MYEONG_DONG, 'POI078', HONGDAE])
      server.standIn.setLevel(id, 'quiet');
    await switchFeed(server, MYEONG_DONG, 'crowded');
    await app.openMap(`/?place=${MYEONG_DONG}`);
    await app.card
      .getByRole('button', {
        name: /^Insa-dong, Quiet, Calmer nearby · [\d.]+\sk?m$/,
      })
      .tap();
    await expect(app.card.getByRole('heading')).toHaveText('Insa-dong');
    await expect(app.card).not.toContainText('Calmer nearby');
  });
});

test('the card and the detail page share the verdict and hand the place to a map app', async ({
  app,
  page,
  server,
}) => {
  await standInHandOffs(page);
  await switchFeed(server, HONGDAE, 'busy');
  await app.openMap(`/?place=${HONGDAE}`);
  const verdict = await page.getByTestId('verdict').textContent();
  await app.button('Share').tap();
  await app.button('Details').tap();
  await expect(page.getByTestId('place-verdict')).toBeVisible();
  await app.button('Share').last().tap();
  await expect.poll(() => page.evaluate(() => window.shared)).toHaveLength(2);
  const [fromCard, fromPage] = await page.evaluate(() => window.shared);
  expect(fromPage).toBe(fromCard);
  expect(fromCard.split('\n')).toEqual([
    `Hongdae · ${verdict}`,
    expect.stringMatching(/people · measured Fri 8 Jan 15:05$/),
    'Sample data',
    `${server.url}/?place=${HONGDAE}`,
  ]);

  await app.button('Directions').last().tap();
  await app.button('Kakao Map').tap();
  await expect
    .poll(() => page.evaluate(() => window.opened[0]))
    .toMatch(/^kakaomap:\/\/route\?ep=37\.55\d*,126\.9\d*&by=publictransit$/);
});

test('off Now, Share sends the day’s sentence and a link to that place, day and hour', async ({
  app,
  page,
  server,
}) => {
  await standInHandOffs(page);
  const link = '/?place=POI068&day=6&hour=15';
  await app.openMap(link);
  const sentence = await page.getByTestId('day-sentence').textContent();
  expect(sentence).toMatch(/^Saturdays: usually calm before \d\d:00/);
  await app.button('Share').tap();
  await expect
    .poll(() => page.evaluate(() => window.shared))
    .toEqual([`Seongsu · ${sentence}\nSample data\n${server.url}${link}`]);
});

test('the strip keeps its five while they are compared, and starts from the first after a pan', async ({
  app,
}) => {
  await app.openMap();
  const five = await namesIn(app.strip);
  const chips = app.strip.getByRole('button');
  await expect(chips.first()).toContainText(/\w+ · [\d.]+\sk?m$/);
  for (const place of [4, 3]) {
    await chips.nth(place).tap();
    await expect(app.card.getByRole('heading')).toHaveText(five[place]);
    await app.stillMap();
    expect(await namesIn(app.strip)).toEqual(five);
  }
  await expect(chips.first()).not.toBeInViewport({ratio: 0.99});

  await app.drag({x: 60, y: 200}, {dx: 280});
  await expect.poll(() => namesIn(app.strip)).not.toEqual(five);
  await expect(chips.first()).toBeInViewport({ratio: 0.99});
});

test('each card opens at its top', async ({app, page}) => {
  await app.store('settings', {textScale: 2});
  await app.openMap(`/?place=${HONGDAE}`);
  await app.drag(await centreOf(app.card), {dy: -200});
  await expect(app.card.getByRole('heading')).not.toBeInViewport();
  await app.strip.getByRole('button').first().tap();
  await expect(app.card.getByRole('heading')).not.toHaveText('Hongdae');
  await expect(app.card.getByRole('heading')).toBeInViewport({ratio: 0.99});
  await expect(page.getByTestId('verdict')).toBeInViewport({ratio: 0.99});
});

test.describe('with a position', () => {
  test.use(IN_SEOUL);

  test('one line says where the user is and its level, or names the nearest area', async ({
    app,
    page,
    context,
    server,
  }) => {
    const {centroid} = (await app.get('/neighborhoods')).find(
      ({id}) => id === HONGDAE,
    );
    await context.setGeolocation({
      latitude: centroid.lat,
      longitude: centroid.lng,
    });
    await switchFeed(server, HONGDAE, 'crowded');
    await app.openMap();
    const line = page.getByTestId('where-you-are');
    await expect(line).toHaveText('You’re in Hongdae · Crowded');
    await line.tap();
    await expect(app.card.getByRole('heading')).toHaveText('Hongdae');

    await context.setGeolocation({latitude: 37.66, longitude: 126.92});
    await app.openMap();
    await expect(line).toHaveText(/^Nearest: Yeonsinnae.*, 4\.\d\skm · \w+$/);
  });
});
