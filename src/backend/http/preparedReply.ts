import {createHash} from 'node:crypto';
import {promisify} from 'node:util';
import {brotliCompress, constants, gzip} from 'node:zlib';
import {negotiate} from '@fastify/accept-negotiator';
import type {FastifyReply, FastifyRequest} from 'fastify';

const SMALLEST_TO_COMPRESS = 512;

// Brotli's best setting saves a tenth more, and takes fifty times as long.
const ENCODERS = {
  br: (body: Buffer) =>
    promisify(brotliCompress)(body, {
      params: {[constants.BROTLI_PARAM_QUALITY]: 5},
    }),
  gzip: (body: Buffer) => promisify(gzip)(body),
};
type Encoding = keyof typeof ENCODERS;
const ENCODINGS = Object.keys(ENCODERS) as Encoding[];

type Options = {
  /** How long a shared cache may keep the reply. A browser always asks again. */
  sharedSeconds: number;
  /** The clock for the Date header, instead of the machine's. */
  datedBy?: () => number;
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
    const {datedBy} = this.options;
    if (datedBy) reply.header('date', new Date(datedBy()).toUTCString());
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
    return (this.encoded[encoding] ??= ENCODERS[encoding](this.body));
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
