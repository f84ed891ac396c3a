import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {negotiate} from '@fastify/accept-negotiator';
import type {FastifyReply, FastifyRequest} from 'fastify';

const SMALLEST_TO_COMPRESS = 512;

const ENCODERS = {
  br: (body: Buffer, best: boolean) =>
    promisify(brotliCompress)(body, {
      params: {
        [constants.BROTLI_PARAM_QUALITY]: best ? 11 : 5,
        [constants.BROTLI_PARAM_SIZE_HINT]: body.length,
      },
    }),
  gzip: (body: Buffer, best: boolean) =>
    promisify(gzip)(body, {level: best ? 9 : 6}),
};
type Encoding = keyof typeof ENCODERS;
const ENCODINGS = Object.keys(ENCODERS) as Encoding[];

type Options = {
  /** How long a shared cache may keep the reply. A browser always asks again. */
  sharedSeconds: number;
  /** Worth about 2 ms a kilobyte, once, to a reply that every phone polls. */
  smallest?: boolean;
};

/** A JSON reply that is serialised once and compressed once, however many ask for it. */
export class PreparedReply {
  private readonly body: Buffer;
  private readonly tag: string;
  private readonly headers: Record<string, string>;
  private readonly encoded: {[key in Encoding]?: Promise<Buffer>} = {};

  constructor(
    value: unknown,
    private readonly options: Options,
  ) {
    this.body = Buffer.from(JSON.stringify(value));
    const hash = createHash('sha1').update(this.body).digest('base64url');
    this.tag = `"${hash.slice(0, 16)}"`;
    this.headers = {
      etag: `W/${this.tag}`,
      'cache-control': `max-age=0, s-maxage=${options.sharedSeconds}`,
      vary: 'Accept-Encoding',
    };
  }

  /** Sets the headers and returns the body. */
  answer(request: FastifyRequest, reply: FastifyReply) {
    reply.headers(this.headers);
    if (request.headers['if-none-match']?.includes(this.tag)) {
      reply.code(304);
      return '';
    }
    reply.header('content-type', 'application/json; charset=utf-8');
    const encoding =
      this.body.length >= SMALLEST_TO_COMPRESS &&
      negotiate(request.headers['accept-encoding'] ?? '', ENCODINGS);
    if (!encoding) return this.body;
    reply.header('content-encoding', encoding);
    return (this.encoded[encoding] ??= ENCODERS[encoding](
      this.body,
      this.options.smallest ?? false,
    ));
  }
}

/** Keeps one reply for each key until its version changes. The caller bounds the keys. */
export function preparedPer(options: Options) {
  const held = new Map<string, {version: unknown; reply: PreparedReply}>();
  return (key: string, version: string | number, build: () => unknown) => {
    const entry = held.get(key);
    if (entry?.version === version) return entry.reply;
    const reply = new PreparedReply(build(), options);
    held.set(key, {version, reply});
    return reply;
  };
}
