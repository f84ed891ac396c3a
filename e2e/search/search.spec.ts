import {expect, IN_SEOUL, test} from '../support/fixtures';

test('a landmark, a station and a nickname each say where they lead, and Enter opens the best known', async ({
  app,
  page,
}) => {
  await app.open('/search');
  const field = page.getByRole('textbox');
  const first = page.getByTestId('search-result').first();
  await expect(first).toContainText('Achasan');

  await field.fill('coex');
  await expect(first).toContainText('COEX · in Gangnam MICE zone');
  await field.fill('구파발역');
  await expect(first).toContainText(
    /Gupabal Station · [\d.]+\skm from Yeonsinnae/,
  );
  await field.fill('대학로');
  await expect(first).toContainText(/Hyehwa.*Also called Daehangno/);

  await field.fill('?!');
  await field.press('Enter');
  await expect(page.getByText('No neighborhood matches')).toBeVisible();

  await field.fill('');
  await field.pressSequentially('Itaewon');
  await field.press('Enter');
  await expect(app.card.getByRole('heading')).toHaveText('Itaewon');
});

test.describe('with a position', () => {
  test.use(IN_SEOUL);

  test('the empty list starts with the nearest, and a new query at its top', async ({
    app,
    page,
  }) => {
    await app.open('/search');
    const results = page.getByTestId('search-result');
    await expect(results.first()).toContainText(
      /Hongik Univ. Station.*Station · \d+\sm/,
    );
    await expect(results.nth(1)).toContainText('Hongdae');

    await results.nth(15).scrollIntoViewIfNeeded();
    await expect(results.first()).not.toBeInViewport();
    await page.getByRole('textbox').pressSequentially('park');
    await expect(results.first()).toContainText('Namsan');
    await expect(results.first()).toBeInViewport();
  });
});

async function openPicker(app, page) {
  await app.tab('Courses').click();
  await app.button('New course').click();
  await app.button('Add a stop').click();
  return page.getByRole('textbox', {name: 'Search places'});
}

test('offline, both searches find neighborhoods, and the picker says that sites are missing', async ({
  app,
  page,
}) => {
  await app.openMap();
  await app.cutOffServer();
  await app.pick('Kangnam');
  await expect(app.card.getByRole('heading')).toHaveText('Gangnam Station');

  const field = await openPicker(app, page);
  await field.fill('Lotte World');
  await expect(page.getByTestId('place-result').first()).toContainText(
    'Lotte World · in Lotte Tower',
  );
  await expect(
    page.getByText("Tourist sites couldn't be searched"),
  ).toBeVisible();

  await app.restoreServer();
  await app.button('Retry').click();
  await expect(
    page.getByText("Tourist sites couldn't be searched"),
  ).toBeHidden();
  await field.press('Enter');
  await expect(page.getByTestId('course-stop')).toContainText(['Lotte Tower']);
});

test.describe('with a site that has no position', () => {
  const sites = ['경주 불국사', '경주 첨성대'];
  test.use({
    serverOptions: {
      standInData: {
        rates: code =>
          code === '47130'
            ? sites.map(name => ({name, date: '2027-01-09', rate: 40}))
            : [],
        places: () => [{name: sites[1], lat: 35.8347, lng: 129.219}],
      },
    },
  });

  test('the picker lists it with its romanised name, and takes only the located one', async ({
    app,
    page,
  }) => {
    await app.openMap();
    const field = await openPicker(app, page);
    const results = page.getByTestId('place-result');
    await field.fill('bulguksa');
    await expect(results).toHaveText([
      /경주 불국사.*Gyeongju Bulguksa.*No known position/,
    ]);
    await results.click();
    await field.press('Enter');

    await field.fill('경주');
    await expect(results).toHaveText([/첨성대/, /불국사/]);
    await results.first().click();
    await expect(page.getByTestId('course-stop')).toContainText([
      '경주 첨성대',
    ]);
  });
});
