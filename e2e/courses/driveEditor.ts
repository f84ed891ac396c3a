import {centreOf} from '../support/driveApp';
import {expect} from '../support/fixtures';

export async function addStop(app, page, query, kind = 'Neighborhood') {
  await app.button('Add a stop').click();
  await page.getByRole('textbox', {name: 'Search places'}).fill(query);
  await page
    .getByTestId('place-result')
    .filter({hasText: kind})
    .first()
    .click();
}

export const stops = page => page.getByTestId('course-stop');
export const nameField = page => page.getByRole('textbox', {name: 'Name'});

export const edit = page =>
  page.getByRole('button', {name: /Palace walk/}).click();

/** With a finger, by its handle, to where the stop at `to` is. */
export async function dragStop(app, page, from, to) {
  const handle = page.getByTestId('drag-handle').nth(from);
  await handle.tap({trial: true});
  const start = await centreOf(handle);
  const middleOf = async at => (await centreOf(stops(page).nth(at))).y;
  const dy = (await middleOf(to)) - (await middleOf(from));
  await app.touch('touchStart', start);
  await expect(stops(page).nth(from).locator('..')).toHaveCSS('z-index', '999');
  for (let step = 1; step <= 20; step++)
    await app.touch('touchMove', {x: start.x, y: start.y + (dy * step) / 20});
  await app.touch('touchEnd');
}
