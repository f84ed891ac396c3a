import {expect} from '@playwright/test';

export function driveSlider(page) {
  const slider = page.getByTestId('time-slider');
  const track = {
    slider,
    bubble: page.getByTestId('time-bubble'),
    timePanel: page.getByTestId('time-panel'),

    async stopPoint(stop) {
      const box = await slider.boundingBox();
      // Now takes the first 48 dp, and 20 are left clear at the end.
      const pitch = (box.width - 68) / 24;
      const x = stop ? 48 + (stop - 0.5) * pitch : 24;
      return {x: box.x + x, y: box.y + 30};
    },

    async tapStop(stop) {
      const {x, y} = await track.stopPoint(stop);
      await page.touchscreen.tap(x, y);
    },

    /** On a small screen the days are behind a button, in a sheet that takes no tap at first. */
    async pickDay(name) {
      const day = page.getByRole('radio', {name});
      const button = page.getByTestId('day-button');
      if (!(await button.isVisible())) return day.tap();
      await button.tap();
      await expect(async () => {
        if (await day.isVisible()) await day.tap({timeout: 2000});
        await expect(button).toHaveAccessibleName(new RegExp(name), {
          timeout: 500,
        });
      }).toPass();
      await expect(day).toBeHidden();
    },
  };
  return track;
}
