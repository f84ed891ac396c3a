import assert from 'node:assert/strict';
import * as v from 'valibot';
import {API} from '../../core/wire/api';
import {DEVICE_HEADER} from '../../core/wire/device';
import {UuidSchema} from '../../core/wire/fields';

/** The parts of a `fetch` call. Throws where it is not an operation of core/wire, rightly made. */
export function checkedRequest(
  origin,
  url,
  {method = 'GET', headers = {}, body},
) {
  const address = new URL(url);
  assert.equal(address.origin, origin);
  const route = `${method} ${address.pathname}`;
  const operation = Object.values(API).find(
    each => `${each.method} ${each.path}` === route,
  );
  assert(operation, 'There is no such route');

  const query = Object.fromEntries(address.searchParams);
  v.parse(v.strictObject(operation.query?.entries ?? {}), query);

  const deviceId = headers[DEVICE_HEADER];
  if (operation.access === 'device') v.parse(UuidSchema, deviceId);
  else assert(!deviceId, 'A public route was told the device’s id');

  const sent = body && JSON.parse(body);
  v.parse(operation.body ?? v.undefined(), sent);
  assert.equal(headers['Content-Type'], body && 'application/json');

  const heldTag = headers['If-None-Match'];
  return {operation, route, query, deviceId, heldTag, body: sent};
}
