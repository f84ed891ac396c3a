import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gunzipSync} from 'node:zlib';
import {parse} from 'csv-parse/sync';
import {PACKAGE_ROOT} from '../paths';

// Real recordings may not be committed, so what needs them is skipped where they are absent.
export const sharedPath = (name: string) =>
  join(PACKAGE_ROOT, '../shared/data', name);
export const hasSharedData = existsSync(sharedPath('seoul'));

export const sharedText = (name: string) =>
  readFileSync(sharedPath(name), 'utf8');

export function sharedRows(name: string): Record<string, string>[] {
  const bytes = readFileSync(sharedPath(name));
  return parse(name.endsWith('.gz') ? gunzipSync(bytes) : bytes, {
    columns: true,
    bom: true,
  });
}
