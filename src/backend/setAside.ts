import {rename} from 'node:fs/promises';
import {inSeoul} from '../core/seoulTime';

/** Nothing damaged is ever deleted: it is renamed, and its new path returned. */
export async function setAside(path: string) {
  const when = inSeoul(Date.now()).toFormat('yyyyMMdd-HHmmss-SSS');
  const aside = `${path}.damaged-${when}`;
  await rename(path, aside);
  return aside;
}
