import * as v from 'valibot';
import {DEVICE_HEADER} from '../../core/wire/device';

/** Past this a server counts as unreachable, and the cache is shown. */
const TIMEOUT = 8000;
const NOT_MODIFIED = 304;

const RefusalSchema = v.object({code: v.optional(v.string())});

export class ApiRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string | undefined,
  ) {
    super(`The server answered ${status}`);
  }
}

export type Tagged<T> = {data: T; etag: string | null};
export type ApiClient = ReturnType<typeof createApiClient>;

export function createApiClient(baseUrl: string) {
  async function request(path: string, init: RequestInit) {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), TIMEOUT);
    try {
      const reply = await fetch(baseUrl + path, {
        ...init,
        signal: controller.signal,
      });
      const {status, headers} = reply;
      if (!reply.ok && status !== NOT_MODIFIED) {
        const refusal = await reply.json().catch(() => null);
        throw new ApiRefusal(
          status,
          v.is(RefusalSchema, refusal) ? refusal.code : undefined,
        );
      }
      return {status, etag: headers.get('ETag'), text: await reply.text()};
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    /** Given the copy already held, the request is conditional. */
    async read<T>(
      path: string,
      schema: v.GenericSchema<T>,
      {held, deviceId}: {held?: Tagged<T>; deviceId?: string} = {},
    ): Promise<Tagged<T>> {
      const headers: Record<string, string> = {Accept: 'application/json'};
      if (held?.etag) headers['If-None-Match'] = held.etag;
      if (deviceId) headers[DEVICE_HEADER] = deviceId;
      const {status, etag, text} = await request(path, {headers});
      if (held && status === NOT_MODIFIED) return held;
      return {data: v.parse(schema, JSON.parse(text)), etag};
    },

    async write(
      method: 'PUT' | 'POST' | 'DELETE',
      path: string,
      deviceId: string,
      body?: object,
    ) {
      await request(path, {
        method,
        headers: {
          [DEVICE_HEADER]: deviceId,
          ...(body && {'Content-Type': 'application/json'}),
        },
        body: JSON.stringify(body),
      });
    },
  };
}
