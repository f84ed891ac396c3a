// Traces the Ionicons that the app uses, so that it need not ship their whole font.
// `npm run generate:icons -- NAME...` adds icons; any that the code no longer names are dropped.
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {join} from 'node:path';
import opentype from 'opentype.js';

const APP = 'src/frontend';
const OUTPUT = join(APP, 'components/iconPaths.json');
const IONICONS = '@expo/vector-icons/build/vendor/react-native-vector-icons';

const require = createRequire(import.meta.url);
const codePoints = require(`${IONICONS}/glyphmaps/Ionicons.json`);
const font = opentype.parse(
  new Uint8Array(
    readFileSync(require.resolve(`${IONICONS}/Fonts/Ionicons.ttf`)),
  ).buffer,
);

/** Relative steps between whole units, which compress to about half. */
function compactPath({commands}) {
  let [x, y] = [0, 0];
  const stepTo = (toX, toY) => `${toX - x} ${toY - y}`;
  const parts = commands.map(command => {
    if (command.type === 'Z') return '';
    const [toX, toY] = [Math.round(command.x), Math.round(command.y)];
    const step = stepTo(toX, toY);
    const bend =
      command.type === 'Q' &&
      stepTo(Math.round(command.x1), Math.round(command.y1));
    [x, y] = [toX, toY];
    if (command.type === 'M') return `m${step}`;
    if (step === '0 0') return '';
    return bend && bend !== '0 0' ? `q${bend} ${step}` : `l${step}`;
  });
  return parts.join('').replaceAll(' -', '-');
}

function pathOf(name) {
  const codePoint = codePoints[name];
  if (!codePoint) throw new Error(`Ionicons has no icon named ${name}.`);
  const {unitsPerEm, ascender, descender} = font;
  const baseline = (unitsPerEm + ascender + descender) / 2;
  const glyph = font.charToGlyph(String.fromCodePoint(codePoint));
  return compactPath(glyph.getPath(0, Math.round(baseline), unitsPerEm));
}

const source = readdirSync(APP, {recursive: true, encoding: 'utf8'})
  .filter(path => /^(?!node_modules).*\.tsx?$/.test(path))
  .map(path => readFileSync(join(APP, path), 'utf8'))
  .join();
const kept = Object.keys(JSON.parse(readFileSync(OUTPUT, 'utf8'))).filter(
  name => new RegExp(`['"]${name}['"]`).test(source),
);
const names = [...kept, ...process.argv.slice(2)].sort();
const paths = Object.fromEntries(names.map(name => [name, pathOf(name)]));
writeFileSync(OUTPUT, `${JSON.stringify(paths, null, 2)}\n`);
