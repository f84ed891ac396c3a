export type Log = (line: string) => void;
export type Redact = (text: string) => string;

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** Hides the keys, plain or percent-encoded, and anything shaped like a device id. */
export function createRedactor(keys: (string | undefined)[]): Redact {
  const secrets = keys.flatMap(key =>
    key ? [encodeURIComponent(key), key] : [],
  );
  return text =>
    secrets
      .reduce((rest, secret) => rest.replaceAll(secret, '[key]'), text)
      .replace(UUID, '[id]');
}
