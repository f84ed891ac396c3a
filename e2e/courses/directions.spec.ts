import {expect, test} from '../support/fixtures';
import {COURSE} from '../support/storedData';

const opened = page => page.evaluate(() => window.opened);

async function choose(app, mapApp) {
  await app.button('Directions').click();
  await app.button(mapApp).click();
}

test.beforeEach(async ({app, page}) => {
  await page.addInitScript(() => {
    window.opened = [];
    window.open = (url, target) => {
      if (target === '_blank' && window.blocksTabs) return null;
      window.opened.push({url, target});
      return {};
    };
  });
  await app.store('courses', {courses: [COURSE]});
  await app.open('/courses');
});

test('acceptance 8: Directions opens a map app with the route from stop 1, or else its website in a new tab', async ({
  app,
  page,
}) => {
  await choose(app, 'Naver Map');
  await expect.poll(() => opened(page)).toHaveLength(2);
  await choose(app, 'Kakao Map');
  await expect.poll(() => opened(page)).toHaveLength(4);

  const [naver, naverWeb, kakao, kakaoWeb] = await opened(page);
  expect(Object.fromEntries(new URL(naver.url).searchParams)).toMatchObject({
    slat: '37.5798',
    sname: '경복궁',
    v1name: COURSE.stops[1].nameKo,
    dname: '인사동',
  });
  expect(naverWeb.url).toMatch(/^https:\/\/map\.naver\.com\/.*126\.9767/);
  expect(kakao.url).toBe(
    'kakaomap://route?sp=37.5798,126.9767&vp=37.5822,126.984&ep=37.5738,126.986&by=foot',
  );
  expect(decodeURIComponent(kakaoWeb.url)).toBe(
    'https://map.kakao.com/link/by/walk/경복궁,37.5798,126.9767/북촌  한옥 마을 (1) 🏠,37.5822,126.984/인사동,37.5738,126.986',
  );
  expect([naverWeb.target, kakaoWeb.target]).toEqual(['_blank', '_blank']);
});

test('when the browser blocks that tab, a tap opens it', async ({
  app,
  page,
}) => {
  await page.evaluate(() => (window.blocksTabs = true));
  await choose(app, 'Naver Map');
  await expect(page.getByText('The map app didn’t open.')).toBeVisible();
  await page.evaluate(() => (window.blocksTabs = false));
  await app.button('Open its website').click();
  expect((await opened(page)).at(-1).url).toContain('map.naver.com');
});

test.describe('on a desktop', () => {
  test.use({hasTouch: false});

  test('each map opens its own website', async ({app, page}) => {
    await choose(app, 'Naver Map');
    await choose(app, 'Kakao Map');
    expect((await opened(page)).map(({url}) => new URL(url).host)).toEqual([
      'map.naver.com',
      'map.kakao.com',
    ]);
  });
});
