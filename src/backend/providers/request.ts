import {XMLParser} from 'fast-xml-parser';
import {reasonOf} from '../errors';

/** A service's origin and key. The key is part of every URL, so no URL is ever reported. */
export type Provider = {origin: string; key: string};

/** `key` and `quota` apply to every call; `refused` may be about this call alone. */
type FaultKind = 'key' | 'quota' | 'refused' | 'unreachable';

export class ProviderFault extends Error {
  constructor(
    readonly kind: FaultKind,
    message: string,
  ) {
    super(message);
  }
}

export function appliesToEveryCall(error: unknown): boolean {
  return (
    error instanceof ProviderFault &&
    (error.kind === 'key' || error.kind === 'quota')
  );
}

const MAX_REPLY_BYTES = 16 * 2 ** 20;

const xml = new XMLParser({
  parseTagValue: false,
  isArray: name => name === 'row' || name === 'SeoulRtd.citydata_ppltn',
});

/** Both bodies answer in XML when they refuse a request for JSON. */
export function parseReply(body: string): unknown {
  try {
    return body.trimStart().startsWith('<')
      ? xml.parse(body)
      : JSON.parse(body);
  } catch {
    throw new ProviderFault('refused', 'the reply is neither JSON nor XML');
  }
}

async function readBody({body}: Response) {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of body ?? []) {
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) throw new Error('the reply is over 16 MB');
    chunks.push(chunk);
  }
  return new TextDecoder().decode(Buffer.concat(chunks));
}

/** Errors come with any status, so `read` sees every body. */
export async function ask<Answer>(
  url: string,
  read: (body: string) => Answer,
  limits: {timeoutMs: number; signal: AbortSignal},
): Promise<Answer> {
  const {timeoutMs, signal} = limits;
  signal.throwIfAborted();
  // Node 20's AbortSignal.any leaks on a long-lived signal and can lose a timeout.
  const call = new AbortController();
  const giveUp = () => call.abort(new Error('no answer in time'));
  const timer = setTimeout(giveUp, timeoutMs);
  signal.addEventListener('abort', giveUp);

  let response: Response;
  let body: string;
  try {
    response = await fetch(url, {signal: call.signal, redirect: 'manual'});
    body = await readBody(response);
  } catch (error) {
    throw new ProviderFault('unreachable', reasonOf(error));
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', giveUp);
  }

  try {
    return read(body);
  } catch (error) {
    if (response.ok || appliesToEveryCall(error)) throw error;
    throw new ProviderFault('refused', `HTTP ${response.status}`);
  }
}
