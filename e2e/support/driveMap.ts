import {expect} from '@playwright/test';
import {boundsOf} from '../../src/core/geometry';

export function driveMap(page, server) {
  const shapes = page.locator('[data-level]');
  const mapMatrix = () =>
    shapes.first().evaluate(shape => {
      const {a, e, f} = shape.getScreenCTM();
      return {scale: a, x: e, y: f};
    });

  /** The picture is neither moved nor scaled once it has been drawn for where the map rests. */
  const pictureOffset = () =>
    shapes.first().evaluate(shape => {
      const ground = shape.closest('[data-testid="map-ground"]');
      const [picture, surface] = [ground.firstChild, ground.parentNode].map(
        each => each.getBoundingClientRect(),
      );
      return Math.hypot(
        picture.x - surface.x,
        picture.y - surface.y,
        picture.width - surface.width,
      );
    });

  const map = {
    area: id => page.getByTestId(`area-${id}`),

    names: page.getByTestId('area-name'),

    levels: () =>
      shapes.evaluateAll(all =>
        Object.fromEntries(
          all.map(shape => [
            shape.dataset.testid.slice(5),
            shape.dataset.level,
          ]),
        ),
      ),

    async stillMap() {
      let matrix;
      await expect(async () => {
        const before = await mapMatrix();
        await page.waitForTimeout(300);
        matrix = await mapMatrix();
        expect(matrix).toEqual(before);
        expect(await pictureOffset()).toBeLessThan(0.5);
      }).toPass();
      return matrix;
    },

    /** Found from where a known shape is drawn. */
    async screenPoint({lat, lng}) {
      await map.stillMap();
      const areas = await (await fetch(`${server.url}/neighborhoods`)).json();
      const {id, polygon} = areas.reduce((a, b) =>
        a.areaM2 > b.areaM2 ? a : b,
      );
      const {west, east, north, south} = boundsOf(polygon);
      const box = await map
        .area(id)
        .evaluate(shape => shape.getBoundingClientRect().toJSON());
      return {
        x: box.x + (box.width * (lng - west)) / (east - west),
        y: box.y + (box.height * (north - lat)) / (north - south),
      };
    },

    async tapMap(place) {
      const {x, y} = await map.screenPoint(place);
      await page.touchscreen.tap(x, y);
    },
  };
  return map;
}
