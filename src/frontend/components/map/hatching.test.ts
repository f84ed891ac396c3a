import fc from 'fast-check';
import {shapeContains} from '../../../core/geometry';
import {hatchLines} from './hatching';

const ringOf = radii => {
  const points = radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length + 0.1;
    return [
      127 + radius * 1e-4 * Math.cos(angle),
      37.55 + radius * 1e-4 * Math.sin(angle),
    ];
  });
  return [...points, points[0]];
};

test('hatching stays inside a jagged shape and out of its hole', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({min: 30, max: 100}), {minLength: 6, maxLength: 20}),
      radii => {
        const shape = {
          type: 'Polygon',
          coordinates: [ringOf(radii), ringOf([15, 15, 15, 15, 15])],
        };
        const lines = hatchLines(shape);
        expect(lines.length).toBeGreaterThanOrEqual(9);
        for (const [[x1, y1], [x2, y2]] of lines) {
          for (const part of [0.1, 0.5, 0.9]) {
            expect(
              shapeContains(shape, {
                lng: x1 + (x2 - x1) * part,
                lat: y1 + (y2 - y1) * part,
              }),
            ).toBe(true);
          }
        }
      },
    ),
  );
});
