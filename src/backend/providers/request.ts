import {text} from 'node:stream/consumers';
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

export const unknownForm = () =>
  new ProviderFault('refused', 'the reply is not in the known form');

export function appliesToEveryCall(error: unknown): boolean {
  return (
    error instanceof ProviderFault &&
    (error.kind === 'key' || error.kind === 'quota')
  );
}

const MAX_REPLY_BYTES = 16 * 2 ** 20;

const xml = new XMLParser({
  parseTagValue: false,
  isArray: name => name === 'SeoulRtd.citydata_ppltn',
});

/** Both bodies answer in XML when they refuse a request for JSON. */
export function parseReply(body: string): unknown {
  try {
    return body.trimStart().startsWith('<')
      ? xml.parse(body)
      : JSON.parse(body);
  } catch {
    throw unknownForm();
  }
}

async function* textOf({body}: Response) {
  const decoder = new TextDecoder();
  let size = 0;
  try {
    for await (const bytes of body ?? []) {
      size += bytes.length;
      if (size > MAX_REPLY_BYTES) throw new Error('the reply is over 16 MB');
      yield decoder.decode(bytes, {stream: true});
    }
  } catch (error) {
    throw new ProviderFault('unreachable', reasonOf(error));
  }
}

type Limits = {timeoutMs: number; signal: AbortSignal};

/** Errors come with any status, so `read` sees every body. */
export async function askInPieces<Answer>(
  url: string,
  read: (pieces: AsyncIterable<string>) => Promise<Answer>,
  {timeoutMs, signal}: Limits,
): Promise<Answer> {
  signal.throwIfAborted();
  // Node 20's AbortSignal.any leaks on a long-lived signal and can lose a timeout.
  const call = new AbortController();
  const giveUp = () => call.abort(new Error('no answer in time'));
  const timer = setTimeout(giveUp, timeoutMs);
  signal.addEventListener('abort', giveUp);

  let response: Response | undefined;
  try {
    response = await fetch(url, {signal: call.signal, redirect: 'manual'});
    return await read(textOf(response));
  } catch (error) {
    if (!response) throw new ProviderFault('unreachable', reasonOf(error));
    if (response.ok || appliesToEveryCall(error)) throw error;
    throw new ProviderFault('refused', `HTTP ${response.status}`);
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', giveUp);
  }
}

export function ask<Answer>(
  url: string,
  read: (body: string) => Answer,
  limits: Limits,
) {
  return askInPieces(url, async pieces => read(await text(pieces)), limits);
}
