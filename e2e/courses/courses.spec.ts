import {centreOf} from '../support/driveApp';
import {expect, test} from '../support/fixtures';
import {COURSE} from '../support/storedData';
import {addStop, dragStop, edit, nameField, stops} from './driveEditor';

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
    /Arrive 16:00Usually \w+ · busy on \d of 9 Fridays/,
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
  test.beforeEach(async ({app}) => {
    await app.store('courses', {courses: [COURSE]});
    await app.open('/courses');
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

    await dragStop(app, page, 0, 2);
    await expect(stops(page)).toContainText([
      '1. Gyeongbokgung',
      '2. Insa-dong',
      '3. Bukchon',
    ]);

    await app.button('Save').click();
    await expect(page.getByTestId('course-row')).toContainText(
      'Gyeongbokgung → Insa-dong → Bukchon',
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
    await expect(page.getByTestId('tap-shield')).toHaveCount(0);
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
      [
        page.getByLabel('Departure date'),
        '',
        '2027-01-10',
        'Choose a date and a time.',
      ],
      [
        page.getByLabel('Departure time'),
        '',
        '10:00',
        'Choose a date and a time.',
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

    await app.open(`/courses/${COURSE.id}`);
    await expect(page.getByText('This course was deleted')).toBeVisible();
    await app.button('See your courses').click();
    await expect(page.getByText('No courses yet.')).toBeVisible();
  });

  test('the same place twice in a row is not saved, but a return to it is', async ({
    app,
    page,
  }) => {
    await edit(page);
    await addStop(app, page, 'insa');
    await expect(page.getByText('can’t come twice in a row')).toBeInViewport();
    await expect(app.button('Save')).toBeDisabled();
    await stops(page).nth(2).getByRole('button', {name: 'Move up'}).click();
    await expect(app.button('Save')).toBeEnabled();
  });

  test('a departure in another year shows its year', async ({app, page}) => {
    await edit(page);
    await page.getByLabel('Departure date').fill('2028-01-09');
    await app.button('Save').click();
    await expect(page.getByTestId('course-row')).toContainText(
      'Sun 9 Jan 2028 10:00',
    );
  });

  test('with storage full, saving and deleting say so and change nothing', async ({
    app,
    page,
  }) => {
    await page.evaluate(() => {
      const store = Storage.prototype.setItem;
      window.full = true;
      Storage.prototype.setItem = function (...entry) {
        if (window.full) throw new DOMException('Full', 'QuotaExceededError');
        store.apply(this, entry);
      };
    });
    await edit(page);
    await app.button('Delete course').click();
    await app.button('Delete').click();
    await expect(page.getByText('couldn’t be saved')).toBeVisible();
    await app.button('Back').click();

    await app.button('New course').click();
    await nameField(page).fill('Second');
    for (const query of ['hongdae', 'insa']) await addStop(app, page, query);
    for (let tries = 0; tries < 3; tries++) await app.button('Save').click();
    await expect(page.getByText('couldn’t be saved')).toBeVisible();

    await page.evaluate(() => (window.full = false));
    await app.button('Save').click();
    await expect(page.getByTestId('course-row')).toContainText([
      'Second',
      'Palace walk',
    ]);
    expect((await app.stored('courses')).courses).toHaveLength(2);
  });

  for (const viewport of [
    {width: 390, height: 844},
    {width: 360, height: 740},
  ]) {
    test(`at ${viewport.width} wide, an added stop is in sight, and each drag moves it one place`, async ({
      app,
      page,
    }) => {
      await page.setViewportSize(viewport);
      await edit(page);
      await addStop(app, page, 'hongdae');
      await expect(stops(page).last()).toBeInViewport({ratio: 0.9});

      await dragStop(app, page, 3, 2);
      await expect(stops(page).nth(2)).toContainText('3. Hongdae');
      await dragStop(app, page, 2, 1);
      await expect(stops(page)).toContainText([
        '1. Gyeongbokgung',
        '2. Hongdae',
        '3. Bukchon',
        '4. Insa-dong',
      ]);
    });
  }
});
