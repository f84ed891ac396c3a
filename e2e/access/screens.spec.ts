import AxeBuilder from '@axe-core/playwright';
import {expect, HONGDAE, test} from '../support/fixtures';
import {COURSE, STAR} from '../support/storedData';

/** Walks through every screen and sheet, in either language. */
async function onEveryScreen(app, page, check) {
  const press = name => page.getByRole('button', {name}).first().click();
  const closeSheet = async () => {
    await page.keyboard.press('Escape');
    await expect(page.getByRole('dialog')).toBeHidden();
  };
  const look = async (screen, sign) => {
    await sign.first().scrollIntoViewIfNeeded();
    await expect(sign.first()).toBeInViewport();
    await page.waitForTimeout(500);
    await test.step(screen, () => check(screen));
  };

  await app.store('stars', {stars: [STAR]});
  await app.store('courses', {courses: [COURSE]});
  await app.openMap();
  await look('map', app.strip);
  await app.pick('myeong-dong');
  await app.slider.press('PageUp');
  await look('map with a card', app.badge);
  await app.open('/search');
  await look('search', page.getByTestId('search-result'));
  await app.open(`/place/${HONGDAE}`);
  await page.getByRole('switch').click();
  await look('detail', page.getByTestId('grid-legend'));
  await press(/^(Report|.*제보$)/);
  await look('report sheet', page.getByRole('dialog'));
  await app.open('/weekend');
  await look('weekend', page.getByTestId('site-row'));
  await page.getByTestId('region-filter').click();
  await look('regions', page.getByRole('dialog'));
  await closeSheet();
  await app.open('/stars');
  await look('stars', page.getByRole('switch'));
  await app.open('/courses');
  await look('courses', page.getByTestId('course-row'));
  await press(/Palace walk/);
  await look('course editor', page.getByTestId('course-stop'));
  await press(/Add a stop|장소 추가/);
  await page.getByRole('textbox').fill('궁');
  await look('place picker', page.getByTestId('place-result'));
  await app.open('/settings');
  await look('settings', page.getByRole('radio'));
  await press(/Delete my data|내 데이터 삭제/);
  await look('deletion', page.getByRole('dialog'));
}

test('a sheet holds the keyboard’s focus, and Escape hands it back', async ({
  app,
  page,
}) => {
  await app.open('/settings');
  await app.button('Delete my data').press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  for (let presses = 0; presses < 6; presses++) {
    await page.keyboard.press('Tab');
    expect(
      await page
        .getByRole('dialog')
        .evaluate(dialog => dialog.contains(document.activeElement)),
    ).toBe(true);
  }
  await page.keyboard.press('Escape');
  await expect(app.button('Delete my data')).toBeFocused();
});

function layoutFaults() {
  const shown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollsSideways = element =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      scrollsSideways(element.parentElement));
  const describe = element => element.ariaLabel ?? element.textContent;

  const targets = [
    ...document.querySelectorAll(
      'button, input, [role=radio], [role=switch], [role=tab], [role=slider]',
    ),
  ];
  const small = targets
    .filter(shown)
    .filter(target => Math.min(target.offsetWidth, target.offsetHeight) < 48);
  const cutOff = [...document.querySelectorAll('[dir=auto], input')]
    .filter(shown)
    .filter(text => {
      const {left, right} = text.getBoundingClientRect();
      return (
        text.scrollWidth > text.clientWidth + 1 ||
        ((left < 0 || right > innerWidth + 0.5) && !scrollsSideways(text))
      );
    });
  return [
    ...small.map(each => `small: ${describe(each)}`),
    ...cutOff.map(each => `cut off: ${describe(each)}`),
  ];
}

for (const [colorScheme, locale] of [
  ['light', 'en-US'],
  ['dark', 'ko-KR'],
]) {
  test.describe(`${colorScheme}, ${locale}`, () => {
    test.use({colorScheme, locale});
    test.slow();

    test('no screen has a serious axe finding', async ({app, page}) => {
      await onEveryScreen(app, page, async screen => {
        const {violations} = await new AxeBuilder({page}).analyze();
        const serious = violations.filter(
          ({impact}) => impact === 'serious' || impact === 'critical',
        );
        expect
          .soft(
            serious.flatMap(({id, nodes}) =>
              nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
            ),
            screen,
          )
          .toEqual([]);
      });
    });

    test('at 320 dp and 200% text, targets are 48 dp and no text is cut off', async ({
      app,
      page,
    }) => {
      await page.setViewportSize({width: 320, height: 568});
      await app.store('settings', {textScale: 2});
      await onEveryScreen(app, page, async screen =>
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual([]),
      );
    });
  });
}
