import {isIP} from 'node:net';
import {resolve} from 'node:path';
import {unescape} from 'node:querystring';
import * as v from 'valibot';
import type {Source} from '../core/wire/status';
import {OperatorError} from './errors';
import {DEFAULT_DATA_DIR} from './paths';

function wholeNumber(min: number, max: number) {
  const message = `must be a whole number from ${min} to ${max}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(min, message),
    v.maxValue(max, message),
  );
}

const PathSchema = v.pipe(
  v.string(),
  v.transform(path => resolve(path)),
);

const OriginSchema = v.pipe(
  v.string(),
  v.check(
    url => /^https?:\/\/[^/?#@]+\/?$/.test(url) && URL.canParse(url),
    'must be a scheme, host and port only, such as https://example.org:8088',
  ),
  v.transform(url => new URL(url).origin),
);

const ProxiesSchema = v.pipe(
  v.string(),
  v.transform(list => list.split(',').map(proxy => proxy.trim())),
  v.everyItem(
    proxy => proxy === 'loopback' || isIP(proxy.replace(/\/\d+$/, '')) > 0,
    'must list the proxies\' addresses, such as "loopback" or "10.0.0.0/8"',
  ),
);

const SettingsSchema = v.object({
  PORT: v.optional(wholeNumber(0, 65_535), '3000'),
  HOST: v.optional(v.string(), '127.0.0.1'),
  DATA_DIR: v.optional(PathSchema, DEFAULT_DATA_DIR),
  DATABASE_URL: v.optional(
    v.pipe(
      v.string(),
      v.regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
    ),
  ),
  AREAS_FILE: v.optional(PathSchema),
  RECORDING: v.optional(PathSchema),
  SEOUL_API_KEY: v.optional(v.string()),
  SEOUL_API_URL: v.optional(OriginSchema, 'http://openapi.seoul.go.kr:8088'),
  // The portal shows this key both plain and percent-encoded.
  TOUR_API_KEY: v.optional(v.pipe(v.string(), v.transform(unescape))),
  TOUR_API_URL: v.optional(OriginSchema, 'https://apis.data.go.kr'),
  POLL_SECONDS: v.optional(wholeNumber(1, 86_400), '300'),
  TRUST_PROXY: v.optional(ProxiesSchema),
});

export const SETTING_NAMES = Object.keys(SettingsSchema.entries);

export type Settings = v.InferOutput<typeof SettingsSchema> & {source: Source};

export function readSettings(
  environment: Record<string, string | undefined>,
): Settings {
  // A copied .env.template leaves most settings empty.
  const given = SETTING_NAMES.map(name => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const result = v.safeParse(SettingsSchema, Object.fromEntries(given), {
    abortPipeEarly: true,
  });
  if (!result.success) {
    throw new OperatorError(
      result.issues
        .map(issue => `${v.getDotPath(issue)} ${issue.message}.`)
        .join('\n'),
    );
  }
  const {SEOUL_API_KEY, RECORDING} = result.output;
  const source = SEOUL_API_KEY ? 'live' : RECORDING ? 'recording' : 'sample';
  return {...result.output, source};
}
