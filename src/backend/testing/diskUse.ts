import {readdir, stat} from 'node:fs/promises';
import {join} from 'node:path';

export async function megabytesIn(folder: string) {
  let bytes = 0;
  for (const name of await readdir(folder, {recursive: true})) {
    bytes += (await stat(join(folder, name))).size;
  }
  return bytes / 1e6;
}
