import {LEVELS} from '../../core/levels';
import {LEVEL_SWATCHES, PALETTES} from './theme';

// Machado, Oliveira and Fernandes (2009), at full severity, for linear RGB.
const DEUTERANOPIA = [
  [0.367322, 0.860646, -0.227968],
  [0.280085, 0.672501, 0.047413],
  [-0.01182, 0.04294, 0.968881],
];

const dot = (a, b) =>
  a.reduce((sum, value, index) => sum + value * b[index], 0);
const linear = hex =>
  hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
const luminance = rgb => dot(rgb, [0.2126, 0.7152, 0.0722]);
function cielab(rgb) {
  const [x, y, z] = [
    dot(rgb, [0.4339, 0.3762, 0.1899]),
    luminance(rgb),
    dot(rgb, [0.0177, 0.1095, 0.8728]),
  ].map(Math.cbrt);
  return [116 * y - 16, 500 * (x - y), 200 * (y - z)];
}

test.each([
  ['in greyscale', rgb => rgb.map(() => luminance(rgb))],
  ['with deuteranopia', rgb => DEUTERANOPIA.map(row => dot(row, rgb))],
])('the levels are distinct and in order %s', (_, seen) => {
  const [first, ...rest] = LEVELS.map(level =>
    cielab(seen(linear(LEVEL_SWATCHES[level].fill))),
  );
  rest.reduce((lighter, darker) => {
    expect(darker[0]).toBeLessThan(lighter[0]);
    // About 2.3 is the least difference that can be seen.
    expect(
      Math.hypot(...lighter.map((value, axis) => value - darker[axis])),
    ).toBeGreaterThan(5);
    return darker;
  }, first);
});

test.each(Object.entries(PALETTES))(
  '%s text has a contrast of 4.5',
  (_, colors) => {
    const pairs = [
      ...['text', 'muted', 'accent', 'danger'].flatMap(ink =>
        ['background', 'surface', 'sunken'].map(ground => [ink, ground]),
      ),
      ['onAccent', 'accent'],
      ['onInverse', 'inverse'],
      ['onNotice', 'notice'],
      ['mapLabel', 'mapLand'],
      ['mapWaterLabel', 'mapWater'],
      ['mapLand', 'mapSubway'],
    ];
    const weak = pairs.filter(pair => {
      const [darker, lighter] = pair
        .map(role => luminance(linear(colors[role])) + 0.05)
        .sort((a, b) => a - b);
      return lighter / darker < 4.5;
    });
    expect(weak).toEqual([]);
  },
);
