import {STATUS_CODES} from 'node:http';
import type {Socket} from 'node:net';

/** A request that is turned down; the message goes to the caller. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export function unknownArea(statusCode: 400 | 404, id: string): Refusal {
  return new Refusal(
    statusCode,
    'UNKNOWN_AREA',
    `There is no neighborhood ${JSON.stringify(id)}.`,
  );
}

export function rateLimited(what: string, seconds: number): Refusal {
  return new Refusal(
    429,
    'RATE_LIMITED',
    `Too many ${what}. Try again in ${seconds} seconds.`,
    seconds,
  );
}

const UNREADABLE: Record<string, Refusal> = {
  ERR_HTTP_REQUEST_TIMEOUT: new Refusal(
    408,
    'TOO_SLOW',
    'The request took too long to arrive.',
  ),
  HPE_HEADER_OVERFLOW: new Refusal(
    431,
    'TOO_LARGE',
    'The address and headers are too long.',
  ),
};

/** For a request that Node gave up on, where there is only a socket to answer on. */
export function refuseUnreadable(error: {code: string}, socket: Socket) {
  const {statusCode, code, message} =
    UNREADABLE[error.code] ??
    new Refusal(400, 'BAD_INPUT', 'The request is not valid HTTP.');
  const body = JSON.stringify({code, message});
  const head = [
    `HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  if (socket.writable) socket.write([...head, '', body].join('\r\n'));
  socket.destroy();
}
