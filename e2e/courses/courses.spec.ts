import {standInHandOffs} from '../support/browserStandIns';
import {centreOf} from '../support/driveApp';
import {expect, test} from '../support/fixtures';
import {COURSE} from '../support/storedData';

async function addStop(app, page, query, kind = 'Neighborhood') {
  await app.button('Add a stop').click();
  await page.getByRole('textbox', {name: 'Search places'}).fill(query);
  await page
    .getByTestId('place-result')
    .filter({hasText: kind})
    .first()
    .click();
}

const stops = page => page.getByTestId('course-stop');
const nameField = page => page.getByRole('textbox', {name: 'Name'});

test('acceptance 7: one stop cannot be saved, and a sixth is refused', async ({
  app,
  page,
}) => {
  await app.open('/courses');
  await expect(page.getByText('No courses yet.')).toBeVisible();
  await app.button('New course').click();
  await nameField(page).fill('Five places');
  await addStop(app, page, 'hongdae');
  await expect(
    page.getByText('A course needs at least 2 stops.'),
  ).toBeVisible();
  await expect(app.button('Save')).toBeDisabled();

  for (const query of ['yeonnam', 'insa', '서울역'])
    await addStop(app, page, query);
  await addStop(app, page, '창덕궁과 후원 [유네스코', 'Tourist site');
  await expect(stops(page).first()).toContainText(
    /Arrive 16:00Usually \w+ · 9 Fridays recorded/,
  );
  await expect(stops(page).last()).toContainText(
    /That day’s forecast: (Low|Medium|High) · Sample data/,
  );
  await app.button('Add a stop').click();
  await expect(
    page.getByText('A course can have at most 5 stops.'),
  ).toBeVisible();
  await expect(stops(page)).toHaveCount(5);

  await app.button('Save').click();
  await expect(page.getByTestId('course-row')).toContainText('Five places');
  await page.reload();
  await expect(page.getByTestId('course-row')).toContainText('Fri 8 Jan 16:00');
});

test.describe('with a saved course', () => {
  test.beforeEach(async ({app, page}) => {
    await standInHandOffs(page);
    await app.store('courses', {courses: [COURSE]});
    await app.open('/courses');
  });

  const edit = page => page.getByRole('button', {name: /Palace walk/}).click();

  test('acceptance 8: Directions opens a map app with the route from stop 1', async ({
    app,
    page,
  }) => {
    const opened = () => page.evaluate(() => window.opened);
    await app.button('Directions').click();
    await app.button('Naver Map').click();
    await expect.poll(opened).toHaveLength(2);
    const [naver, web] = await opened();
    expect(Object.fromEntries(new URL(naver).searchParams)).toMatchObject({
      slat: '37.5798',
      sname: '경복궁',
      v1name: COURSE.stops[1].nameKo,
      dname: '인사동',
    });
    expect(decodeURIComponent(web)).toBe(
      'https://map.kakao.com/link/by/walk/경복궁,37.5798,126.9767/북촌  한옥 마을 (1) 🏠,37.5822,126.984/인사동,37.5738,126.986',
    );

    await app.button('Directions').click();
    await app.button('Kakao Map').click();
    expect((await opened())[2]).toBe(
      'kakaomap://route?sp=37.5798,126.9767&vp=37.5822,126.984&ep=37.5738,126.986&by=foot',
    );
  });

  test('stays and order change the arrivals, by button or by drag', async ({
    app,
    page,
  }) => {
    await edit(page);
    await expect(stops(page)).toContainText([
      'Arrive 10:00',
      'Arrive 11:03',
      'Arrive 12:07',
    ]);
    await stops(page)
      .first()
      .getByRole('button', {name: 'Longer stay'})
      .click();
    await expect(stops(page)).toContainText([
      'Stay 75 min',
      'Arrive 11:18',
      'Arrive 12:22',
    ]);

    await stops(page).first().getByRole('button', {name: 'Move down'}).click();
    await expect(stops(page)).toContainText([
      '1. Bukchon',
      /2\. Gyeongbokgung.*Stay 75 min/,
      '3. Insa-dong',
    ]);

    const handle = await centreOf(page.getByTestId('drag-handle').first());
    await app.touch('touchStart', handle);
    await page.waitForTimeout(300);
    for (let dy = 10; dy <= 240; dy += 10)
      await app.touch('touchMove', {x: handle.x, y: handle.y + dy});
    await app.touch('touchEnd');
    await expect(stops(page)).toContainText([
      '1. Gyeongbokgung',
      '2. Insa-dong',
      '3. Bukchon',
    ]);

    await app.button('Save').click();
    await expect(page.getByTestId('course-row')).toContainText(
      'Gyeongbokgung Palace → Insa-dong → Bukchon',
    );
    expect(
      (await app.stored('courses')).courses[0].stops.map(
        stop => stop.stayMinutes,
      ),
    ).toEqual([75, 60, 60]);
  });

  test('a drag beside the handles scrolls the editor', async ({app, page}) => {
    await page.setViewportSize({width: 390, height: 560});
    await edit(page);
    const before = await centreOf(stops(page).first());
    await app.drag({x: 150, y: before.y - 20}, {dy: -150});
    await expect
      .poll(async () => (await centreOf(stops(page).first())).y)
      .toBeLessThan(before.y - 60);
    await expect(stops(page).first()).toContainText('1. Gyeongbokgung');
  });

  test('each bad field gives its reason', async ({app, page}) => {
    await edit(page);
    for (const [field, bad, good, reason] of [
      [nameField(page), '   ', 'Walk', 'Give the course a name.'],
      [
        nameField(page),
        '가'.repeat(41),
        '🏠'.repeat(40),
        'A name can have at most 40 characters.',
      ],
      [
        page.getByLabel('Departure date'),
        '2027-01-08',
        '2027-01-10',
        'The departure can’t be in the past.',
      ],
    ]) {
      await field.fill(bad);
      await expect(page.getByText(reason)).toBeVisible();
      await expect(app.button('Save')).toBeDisabled();
      await field.fill(good);
      await expect(app.button('Save')).toBeEnabled();
    }
  });

  for (const way of ['the app’s', 'the browser’s']) {
    test(`leaving by ${way} back button with changes asks first`, async ({
      app,
      page,
    }) => {
      const goBack = () =>
        way === 'the app’s' ? app.button('Back').click() : page.goBack();
      await edit(page);
      await nameField(page).fill('Changed');
      await goBack();
      await app.button('Cancel').click();
      await expect(nameField(page)).toHaveValue('Changed');
      await goBack();
      await app.button('Discard').click();
      await expect(page.getByTestId('course-row')).toContainText('Palace walk');
      await expect(nameField(page)).toBeHidden();
    });
  }

  test('is deleted after a question', async ({app, page}) => {
    await edit(page);
    await app.button('Delete course').click();
    await app.button('Delete').click();
    await expect(page.getByText('No courses yet.')).toBeVisible();
  });
});
