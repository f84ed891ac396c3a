import {centreOf} from '../support/driveApp';
import {expect, test} from '../support/fixtures';
import {switchFeed} from '../support/history';

async function expectWholeCard(app, mapShare = 0.4 * 844) {
  await app.stillMap();
  expect((await app.strip.boundingBox()).y).toBeGreaterThanOrEqual(mapShare);
  await expect(app.strip.getByRole('button')).toHaveCount(5);
  await expect(app.button('Details')).toBeInViewport({ratio: 0.99});
  const [card, lastRow] = await Promise.all([
    app.card.boundingBox(),
    app.card.getByRole('button').last().boundingBox(),
  ]);
  expect(lastRow.y + lastRow.height).toBeLessThanOrEqual(
    card.y + card.height + 0.5,
  );
}

test('at 390 × 844 the map keeps 40% of the height beside the tallest card', async ({
  app,
}) => {
  await app.openMap();
  for (const name of [
    'myeong-dong',
    'hongdae',
    'bukchang-dong food',
    'gwanghwamun square',
  ]) {
    await app.pick(name);
    await expectWholeCard(app);
    await app.slider.press('PageUp');
    await expectWholeCard(app);
    await app.slider.press('Home');
  }
});

for (const [width, height] of [
  [375, 667],
  [360, 740],
]) {
  test(`at ${width} × ${height} a Wednesday’s card keeps its buttons, under a strip with its places`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height});
    await app.openMap('/?place=POI114&day=3&hour=19');
    await expectWholeCard(app, 0);
    await expect(app.strip.getByRole('button').first()).toBeInViewport({
      ratio: 0.99,
    });
  });
}

test('a desktop window shows all five of the strip', async ({app, page}) => {
  await page.setViewportSize({width: 1280, height: 800});
  await app.openMap('/?place=POI003');
  await expect(app.strip.getByRole('button')).toHaveCount(5);
  for (const chip of await app.strip.getByRole('button').all())
    await expect(chip).toBeInViewport({ratio: 0.99});
});

test('the verdict shows without scrolling at every size, under a banner', async ({
  app,
  page,
  server,
}) => {
  await switchFeed(server, 'POI003', 'crowded');
  await app.openMap();
  await app.cutOffServer();
  for (const [width, height, textScale] of [
    [320, 568, 2],
    [844, 390, 1],
    [844, 390, 2],
    [568, 320, 1],
    [360, 740, 2],
  ]) {
    await page.setViewportSize({width, height});
    await page.evaluate(
      state =>
        localStorage.setItem(
          'user\\settings',
          JSON.stringify({state, version: 1}),
        ),
      {textScale},
    );
    for (const hour of ['', '&day=6&hour=15']) {
      await app.open(`/?place=POI003${hour}`);
      await expect(app.banner).toBeVisible();
      await expect(
        page.getByTestId('verdict'),
        `${width} × ${height} at ${textScale} ${hour}`,
      ).toBeInViewport({ratio: 0.99});
    }
  }
});

for (const [width, height, textScale] of [
  [320, 568, 1],
  [320, 568, 2],
  [390, 844, 2],
]) {
  test(`at ${width} × ${height} and ${textScale * 100}% text nothing on the map overlaps`, async ({
    app,
    page,
  }) => {
    async function expectStacked(parts) {
      await app.stillMap();
      let bottom = 0;
      for (const part of [...parts, app.timePanel, page.getByRole('tablist')]) {
        const box = await part.boundingBox();
        expect(box.y, `${part}`).toBeGreaterThanOrEqual(bottom - 0.5);
        bottom = box.y + box.height;
      }
      expect(bottom).toBeLessThanOrEqual(height + 0.5);
    }

    await page.setViewportSize({width, height});
    await app.store('settings', {textScale});
    await app.openMap();
    await expectStacked([
      app.chip,
      app.button('Enable location'),
      app.button('Go to my position'),
      app.strip,
    ]);

    await app.cutOffServer();
    await app.chip.click();
    await expectStacked([
      app.chip,
      app.banner,
      app.button('Go to my position'),
      app.strip,
    ]);
    await app.pick('myeong-dong');
    await app.slider.press('PageUp');
    // Where the card needs all the room, the strip gives way.
    await expectStacked([
      app.badge,
      app.banner,
      ...(await app.strip.all()),
      app.card,
    ]);

    const labels = await app.slider
      .getByTestId('track-labels')
      .locator('text')
      .evaluateAll(all =>
        all.map(text => text.getBoundingClientRect().toJSON()),
      );
    labels.sort((a, b) => a.left - b.left);
    expect(labels.length).toBeGreaterThanOrEqual(3);
    labels
      .slice(1)
      .forEach((label, before) =>
        expect(label.left).toBeGreaterThan(labels[before].right),
      );

    await app.button('Details').click();
    await expect(page.getByTestId('place-verdict')).toBeVisible();
  });
}

test('a finger scrolls what does not fit: the card, the strip and a long sheet', async ({
  app,
  page,
}) => {
  async function expectScrolls(content, from, by) {
    const before = await content.boundingBox();
    await app.drag(from, by);
    await expect
      .poll(async () => {
        const {x, y} = await content.boundingBox();
        return before.x - x + (before.y - y);
      })
      .toBeGreaterThan(40);
  }

  await app.store('settings', {textScale: 2});
  await app.openMap();
  const first = app.strip.getByRole('button').first();
  await expectScrolls(
    first,
    {x: 300, y: (await centreOf(first)).y},
    {dx: -150},
  );
  await app.pick('myeong-dong');
  await expectScrolls(page.getByTestId('verdict'), await centreOf(app.card), {
    dy: -120,
  });

  await app.tab('Weekend').click();
  await page.getByTestId('region-filter').click();
  const region = page.getByRole('radio', {name: 'Jongno-gu'});
  await region.hover();
  await expectScrolls(region, {x: 200, y: 600}, {dy: -200});
});
