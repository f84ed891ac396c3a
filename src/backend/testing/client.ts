import {randomUUID} from 'node:crypto';
import {DEVICE_HEADER, type Star} from '../../core/wire/device';

export const seoul = (time: string) =>
  Date.parse(`${time.replace(' ', 'T')}+09:00`);

export async function getJson(url: string, path: string) {
  const response = await fetch(url + path);
  if (!response.ok) throw new Error(`${path} answered ${response.status}`);
  return JSON.parse(await response.text());
}

export function starOf(
  neighborhoodId: string,
  changes: Partial<Star> = {},
): Star {
  return {
    neighborhoodId,
    createdAt: '2027-01-01T12:00:00+09:00',
    quietAlert: false,
    briefing: false,
    briefingTime: '08:00',
    earlyWarn: false,
    ...changes,
  };
}

/** One device's side of the API. */
export function phoneAt(server: {url: string}, id: string = randomUUID()) {
  async function call(method: string, path: string, body?: unknown) {
    const response = await fetch(server.url + path, {
      method,
      headers: {[DEVICE_HEADER]: id, 'content-type': 'application/json'},
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const {status, headers} = response;
    return {status, headers, body: text ? JSON.parse(text) : undefined};
  }
  return {
    id,
    call,
    async register(stars: Star[], language = 'en') {
      await call('PUT', '/device', {
        pushToken: 'token',
        platform: 'web',
        language,
      });
      await call('PUT', '/stars', stars);
    },
    messages: async () => (await call('GET', '/messages')).body,
  };
}
