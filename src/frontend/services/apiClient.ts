import * as v from 'valibot';
import {DEVICE_HEADER} from '../../core/wire/device';
import type {Operation, PartOf} from '../../core/wire/operation';
import {ApiRefusal, ServerUnreachable} from '../lib/failures';
import {STATUS, type Resource} from './resources';

/** Past this a server counts as unreachable, and the cache is shown. */
const TIMEOUT = 8000;
const NOT_MODIFIED = 304;

const RefusalSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({code: v.string()}),
);

export type Tagged<T> = {data: T; etag: string | null};
export type ApiClient = ReturnType<typeof createApiClient>;

async function exchange(url: string, init: RequestInit) {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT);
  try {
    const reply = await fetch(url, {...init, signal: controller.signal});
    return {reply, text: await reply.text()};
  } catch {
    throw new ServerUnreachable();
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient(
  baseUrl: string,
  onServerTime: (time: number) => void,
) {
  async function request(path: string, init: RequestInit) {
    const {reply, text} = await exchange(baseUrl + path, init);
    if (reply.ok || reply.status === NOT_MODIFIED) return {reply, text};
    const refusal = v.safeParse(RefusalSchema, text);
    throw new ApiRefusal(
      reply.status,
      refusal.success ? refusal.output.code : undefined,
    );
  }

  return {
    /** Given the copy already held, the request is conditional. */
    async read<T>(
      {path, schema}: Resource<T>,
      {held, deviceId}: {held?: Tagged<T>; deviceId?: string} = {},
    ): Promise<Tagged<T>> {
      const headers: Record<string, string> = {Accept: 'application/json'};
      if (held?.etag) headers['If-None-Match'] = held.etag;
      if (deviceId) headers[DEVICE_HEADER] = deviceId;
      const {reply, text} = await request(path, {headers});
      // No cache may keep this one, so its date is the present.
      const date = path === STATUS.path && reply.headers.get('Date');
      if (date) onServerTime(Date.parse(date));
      if (held && reply.status === NOT_MODIFIED) return held;
      return {
        data: v.parse(schema, JSON.parse(text)),
        etag: reply.headers.get('ETag'),
      };
    },

    async write<Op extends Operation & {method: 'PUT' | 'POST' | 'DELETE'}>(
      {method, path}: Op,
      deviceId: string,
      ...[body]: Op extends {body: unknown}
        ? [PartOf<Op, 'body'>]
        : [undefined?]
    ) {
      await request(path, {
        method,
        headers: {
          [DEVICE_HEADER]: deviceId,
          ...(body !== undefined && {'Content-Type': 'application/json'}),
        },
        body: JSON.stringify(body),
      });
    },
  };
}
