import {createWriteStream} from 'node:fs';
import {open, rename, rm} from 'node:fs/promises';
import {dirname} from 'node:path';
import type {Writable} from 'node:stream';

async function syncFolder(path: string) {
  // Windows cannot open a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Even through a power cut, `path` is the whole old file or the whole new one. */
export async function replaceFile(
  path: string,
  write: (draft: Writable) => Promise<void>,
) {
  const draft = `${path}.${process.pid}.part`;
  try {
    await write(createWriteStream(draft, {flush: true}));
    await rename(draft, path);
  } finally {
    await rm(draft, {force: true});
  }
  await syncFolder(dirname(path));
}
