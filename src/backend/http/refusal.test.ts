import {connect} from 'node:net';
import {text} from 'node:stream/consumers';
import {expect, test} from 'vitest';
import {server} from '../testing/perTest';

test('a request that reaches no route is refused in the documented form too', async () => {
  const {hostname, port} = new URL((await server({history: 'none'})).url);
  for (const [line, status, code] of [
    ['GET /% HTTP/1.1', 400, 'BAD_INPUT'],
    ['GET /place/%E0%A4%A HTTP/1.1', 400, 'BAD_INPUT'],
    ['GET /nothing HTTP/1.1', 404, 'NOT_FOUND'],
    [`GET /places?q=${'x'.repeat(17_000)} HTTP/1.1`, 431, 'TOO_LARGE'],
    ['GET / two words', 400, 'BAD_INPUT'],
  ]) {
    const socket = connect(Number(port), hostname);
    socket.write(`${line}\r\nHost: localhost\r\nConnection: close\r\n\r\n`);
    const [head, body] = (await text(socket)).split('\r\n\r\n');
    expect([Number(head.split(' ')[1]), JSON.parse(body)]).toEqual([
      status,
      {code, message: expect.any(String)},
    ]);
  }
});
