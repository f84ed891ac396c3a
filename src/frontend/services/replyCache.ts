import {createMMKV} from 'react-native-mmkv';
import * as v from 'valibot';
import {logFailure} from '../platform/failureLog';
import type {ApiClient, Tagged} from './apiClient';
import type {Resource} from './resources';

const cache = createMMKV({id: 'cache'});

/** A reply too old in shape, or damaged, is the same as none. */
export function cachedReply<T>({
  path,
  schema,
}: Resource<T>): Tagged<T> | undefined {
  try {
    const entry = v.object({data: schema, etag: v.nullable(v.string())});
    return v.parse(entry, JSON.parse(cache.getString(path) ?? '')) as Tagged<T>;
  } catch {
    return undefined;
  }
}

export async function fetchAndCache<T>(
  api: ApiClient,
  resource: Resource<T>,
): Promise<T> {
  const {path, keep} = resource;
  const held = cachedReply(resource);
  const reply = await api.read(resource, {held});
  if (reply === held) return reply.data;
  try {
    if (keep) makeRoom(path, keep);
    cache.set(path, JSON.stringify(reply));
  } catch (error) {
    // A full store costs the offline copy, not the reply.
    logFailure('Keeping a reply', error);
  }
  return reply.data;
}

export function clearReplyCache({except}: {except: {path: string}[]}) {
  for (const key of cache.getAllKeys()) {
    if (!except.some(({path}) => path === key)) cache.remove(key);
  }
}

/** Drops the route's least recently written replies. */
function makeRoom(path: string, keep: number) {
  const route = path.slice(0, path.indexOf('?') + 1);
  const writtenAt = (key: string) => cache.getNumber(`at:${key}`) ?? 0;
  const others = cache
    .getAllKeys()
    .filter(key => key.startsWith(route) && key !== path)
    .sort((a, b) => writtenAt(b) - writtenAt(a));
  for (const key of others.slice(keep - 1)) {
    cache.remove(key);
    cache.remove(`at:${key}`);
  }
  cache.set(`at:${path}`, Date.now());
}
