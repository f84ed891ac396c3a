import {withoutDeviceIds} from '../core/deviceIds';

export type Log = (line: string) => void;
export type Redact = (text: string) => string;

/** Hides the keys, plain or percent-encoded, and anything shaped like a device id. */
export function createRedactor(keys: (string | undefined)[]): Redact {
  const secrets = keys.flatMap(key =>
    key ? [encodeURIComponent(key), key] : [],
  );
  return text =>
    withoutDeviceIds(
      secrets.reduce((rest, secret) => rest.replaceAll(secret, '[key]'), text),
    );
}

export const spelled = (count: number) => count.toLocaleString('en-US');
