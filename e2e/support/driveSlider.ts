export function driveSlider(page) {
  const slider = page.getByTestId('time-slider');
  const track = {
    slider,
    bubble: page.getByTestId('time-bubble'),

    async stopPoint(stop) {
      const box = await slider.boundingBox();
      // The track has 8 dp before Now, 8 after it, and 20 at its end.
      const pitch = (box.width - 36) / 25;
      return {x: box.x + (stop ? 16 : 8) + (stop + 0.5) * pitch, y: box.y + 30};
    },

    async tapStop(stop) {
      const {x, y} = await track.stopPoint(stop);
      await page.touchscreen.tap(x, y);
    },
  };
  return track;
}
