import {text} from 'node:stream/consumers';
import {XMLParser} from 'fast-xml-parser';
import {reasonOf} from '../errors';

/** A service's origin and key. The key is part of every URL, so no URL is ever reported. */
export type Provider = {origin: string; key: string};

/** `key` and `quota` apply to every call; `refused` may be about this call alone; `unreadable` is an answer with a value that cannot be used. */
type FaultKind = 'key' | 'quota' | 'refused' | 'unreadable' | 'unreachable';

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

const DEFAULT_MAX_KB = 16 * 1024;
/** Only a refusal or a single record comes as XML, and a large page takes seconds to parse. */
const MAX_XML_LENGTH = 32 * 1024;

const xml = new XMLParser({
  parseTagValue: false,
  isArray: name => name === 'SeoulRtd.citydata_ppltn',
});

/** Both bodies answer in XML when they refuse a request for JSON. */
export function parseReply(body: string): unknown {
  const isXml = body.trimStart().startsWith('<');
  if (isXml && body.length > MAX_XML_LENGTH) {
    throw new ProviderFault('refused', 'the reply is a web page, not data');
  }
  try {
    return isXml ? xml.parse(body) : JSON.parse(body);
  } catch {
    throw unknownForm();
  }
}

async function* textOf({body}: Response, maxKb: number) {
  const decoder = new TextDecoder();
  let size = 0;
  try {
    for await (const bytes of body ?? []) {
      size += bytes.length;
      if (size > maxKb * 1024) break;
      yield decoder.decode(bytes, {stream: true});
    }
  } catch (error) {
    throw new ProviderFault('unreachable', reasonOf(error));
  }
  if (size > maxKb * 1024) {
    throw new ProviderFault('refused', `the reply is over ${maxKb} KB`);
  }
}

type Limits = {timeoutMs: number; signal: AbortSignal; maxKb?: number};

/** Errors come with any status, so `read` sees every body. */
export async function askInPieces<Answer>(
  url: string,
  read: (pieces: AsyncIterable<string>) => Promise<Answer>,
  {timeoutMs, signal, maxKb = DEFAULT_MAX_KB}: Limits,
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
    return await read(textOf(response, maxKb));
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
