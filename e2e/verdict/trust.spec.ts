import {MINUTE} from '../../src/core/seoulTime';
import {
  expect,
  HONGDAE,
  OFFICIAL_AREAS,
  seoul,
  sharedData,
  test,
} from '../support/fixtures';
import {recordLastWeek, switchFeed} from '../support/history';

const YEOUIDO_PARK = 'POI105';
const GYEONGBOKGUNG = 'POI008';

const sources = {
  'the sample': {},
  'the official shapes and the recording': {
    areasFile: OFFICIAL_AREAS,
    recording: sharedData('seoul/recording.csv.gz'),
  },
};

for (const [source, options] of Object.entries(sources)) {
  test.describe(`on ${source}`, () => {
    test.use({serverOptions: {...options, now: seoul('2027-01-08T17:42')}});

    test('a crowd far above usual is a warning with no hour, and a shut palace is not suggested', async ({
      app,
      page,
      server,
    }) => {
      server.standIn.setLevel(GYEONGBOKGUNG, 'quiet');
      for (const [level, people] of [
        ['normal', 40_000],
        ['busy', 90_000],
        ['crowded', 160_000],
      ]) {
        server.standIn.setHeadCount(YEOUIDO_PARK, people);
        await switchFeed(server, YEOUIDO_PARK, level);
        if (level !== 'crowded') server.setNow(server.now() + 25 * MINUTE);
      }
      await app.openMap(`/?place=${YEOUIDO_PARK}`);
      await expect(
        page.getByTestId('verdict-alarm').getByTestId('verdict'),
      ).toHaveText('Unusually crowded now');
      await expect(page.getByTestId(`unusual-${YEOUIDO_PARK}`)).toBeAttached();
      await expect(app.card.getByTestId('crowd-trend')).toHaveText('Rising');

      await app.button('Unusually crowded now').click();
      await expect(page.getByTestId('place-verdict')).toHaveText(
        'Unusually crowded now',
      );
      await expect(page.getByTestId('crowd-trend').last()).toHaveText('Rising');
      await expect(page.getByTestId('trend-quieter')).toBeHidden();

      await app.openMap(`/?place=${GYEONGBOKGUNG}`);
      await expect(page.getByTestId('verdict-closed')).toContainText(
        'May be closed — check opening hours',
      );
      await expect(app.strip.getByRole('button')).toHaveCount(5);
      await expect(app.strip).not.toContainText('Gyeongbokgung');
    });
  });
}

test('the sample shows a newcomer one unusual crowd', async ({app, page}) => {
  await app.openMap();
  const rings = page.getByTestId(/^unusual-POI\d+$/);
  await expect(rings).toHaveCount(1);
  const id = (await rings.getAttribute('data-testid')).slice('unusual-'.length);
  await app.open(`/place/${id}`);
  await expect(page.getByTestId('place-verdict')).toHaveText(
    /^Unusually (busy|crowded) now$/,
  );
});

test.describe('just after seven on Friday', () => {
  test.use({serverOptions: {history: 'none', now: seoul('2027-01-08T19:00')}});

  test('a reading is compared with the hour that it was measured in', async ({
    app,
    server,
  }) => {
    await recordLastWeek(server, HONGDAE, seoul('2027-01-08T18:00'), [
      'crowded',
      'busy',
      'busy',
    ]);
    await switchFeed(server, HONGDAE, 'crowded');
    await app.openMap(`/?place=${HONGDAE}`);
    await expect(app.card).toContainText('Crowded · about as usual');
    await expect(app.card).toContainText('measured 18:35');
  });

  test('good news, a turn, bad news and no data each have their own look', async ({
    app,
    page,
    server,
  }) => {
    const cases = [
      ['POI007', 'quiet', ['quiet', 'quiet'], 'good', 'Good time to go'],
      [
        'POI003',
        'normal',
        ['normal', 'busy'],
        'turning',
        'Calm now — usually busy from 20:00',
      ],
      ['POI004', 'busy', ['busy', 'busy'], 'bad', 'Busy for a while'],
      ['POI014', null, [], 'unknown', 'No data'],
    ];
    for (const [id, level, usual] of cases) {
      await recordLastWeek(server, id, seoul('2027-01-08T19:00'), usual);
      server.standIn.setLevel(id, level);
    }
    await app.passTime(5 * MINUTE);
    await page.route(/\/snapshots$/, async route =>
      route.fulfill({
        json: (await app.get('/snapshots')).filter(
          row => row.neighborhoodId !== 'POI014',
        ),
      }),
    );
    const grounds = new Set();
    for (const [id, , , mood, text] of cases) {
      await app.open(`/?place=${id}`);
      const panel = page.getByTestId(`verdict-${mood}`);
      await expect(panel.getByTestId('verdict')).toHaveText(text);
      grounds.add(
        await panel.evaluate(drawn => getComputedStyle(drawn).backgroundColor),
      );
    }
    expect(grounds.size).toBe(cases.length);
  });

  test.describe('in Korean', () => {
    test.use({locale: 'ko-KR'});

    test('a busy place is never called quiet, and hours are spoken', async ({
      app,
      page,
      server,
    }) => {
      await recordLastWeek(server, HONGDAE, seoul('2027-01-08T18:00'), [
        'crowded',
        'busy',
        'normal',
      ]);
      await switchFeed(server, HONGDAE, 'busy');
      await app.open(`/place/${HONGDAE}`);
      await expect(page.getByTestId('place-verdict')).toHaveText(
        '지금은 붐벼요 — 저녁 8시쯤 한산해져요',
      );
      for (const text of [
        '약간 붐빔 · 평소보다 덜 붐벼요',
        '대체로 보통',
        '요일별 혼잡도',
        '시간대별 평소 혼잡도',
      ])
        await expect(page.getByText(text).first()).toBeAttached();
    });
  });
});

test.describe('on a Friday that is a public holiday', () => {
  test.use({serverOptions: {history: 'none', now: seoul('2026-07-17T15:32')}});

  test('the verdict goes by Sundays, and says so', async ({
    app,
    page,
    server,
  }) => {
    await recordLastWeek(server, HONGDAE, seoul('2026-07-17T15:00'), [
      'quiet',
      'quiet',
    ]);
    await recordLastWeek(server, HONGDAE, seoul('2026-07-19T15:00'), [
      'busy',
      'busy',
      'busy',
      'normal',
    ]);
    await switchFeed(server, HONGDAE, 'busy');
    await app.openMap(`/?place=${HONGDAE}`);
    await expect(page.getByTestId('verdict')).toHaveText(
      'Busy now — quieter around 18:00',
    );
    await expect(app.card).toContainText('Public holiday — going by Sundays');
    await expect(app.card).toContainText('Busy · about as usual');
  });
});
