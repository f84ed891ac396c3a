import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {dirname, join, relative} from 'node:path';
import {ROOT} from './run.js';

const NOT_AN_INPUT =
  /^(node_modules|android|ios|testing|\.expo|expo-env\.d\.ts)$|\.test\.tsx?$/;

function filesAt(path) {
  if (!fs.existsSync(path)) return [];
  if (!fs.statSync(path).isDirectory()) return [path];
  return fs
    .readdirSync(path)
    .filter(name => !NOT_AN_INPUT.test(name))
    .sort()
    .flatMap(name => filesAt(join(path, name)));
}

/** Does the work unless `stamp` shows that it was done for the same content of `inputs`. */
export async function whenOutOfDate(stamp, inputs, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(input => filesAt(join(ROOT, input)))) {
    hash.update(relative(ROOT, file)).update(fs.readFileSync(file));
  }
  const digest = hash.digest('hex');
  const path = join(ROOT, stamp);
  if (fs.existsSync(path) && fs.readFileSync(path, 'utf8') === digest) return;

  fs.rmSync(path, {force: true});
  await work();
  fs.mkdirSync(dirname(path), {recursive: true});
  fs.writeFileSync(path, digest);
}
