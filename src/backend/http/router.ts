import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import * as v from 'valibot';
import {DEVICE_HEADER} from '../../core/wire/device';
import {UuidSchema} from '../../core/wire/fields';
import type {Operation, PartOf} from '../../core/wire/operation';
import type {PreparedReply} from './preparedReply';
import {createRateLimits} from './rateLimits';
import {Refusal} from './refusal';

type Input<Op> = {query: PartOf<Op, 'query'>; body: PartOf<Op, 'body'>};

function check(schema: v.GenericSchema | undefined, input: unknown) {
  if (!schema) return undefined;
  const result = v.safeParse(schema, input, {abortEarly: true});
  if (result.success) return result.output;
  const [issue] = result.issues;
  const field = v.getDotPath(issue) ?? 'The body';
  const fault =
    issue.input === undefined
      ? ' is missing'
      : `: ${issue.message.slice(0, 200)}`;
  throw new Refusal(400, 'BAD_INPUT', `${field}${fault}.`);
}

function inputOf<Op extends Operation>(operation: Op, request: FastifyRequest) {
  return {
    query: check(operation.query, request.query),
    body: check(operation.body, request.body),
  } as Input<Op>;
}

function deviceIdOf(request: FastifyRequest): string {
  const id = request.headers[DEVICE_HEADER.toLowerCase()];
  if (v.is(UuidSchema, id)) return id.toLowerCase();
  throw new Refusal(
    400,
    'BAD_DEVICE_ID',
    `The ${DEVICE_HEADER} header must hold the device's UUID.`,
  );
}

export type Router = Awaited<ReturnType<typeof createRouter>>;

/** Serves the operations of core/wire/api.ts; handlers get input that has been checked. */
export async function createRouter(app: FastifyInstance) {
  const {limitAddress, limitDevice} = await createRateLimits(app, deviceIdOf);
  const keepPrivate = async (_: FastifyRequest, reply: FastifyReply) => {
    reply.header('cache-control', 'private, no-store');
  };

  return {
    read<Op extends Operation & {access: 'public' | 'search'}>(
      operation: Op,
      handle: (input: Input<Op>) => PreparedReply | Promise<PreparedReply>,
    ) {
      app.route({
        method: operation.method,
        url: operation.path,
        onRequest: operation.access === 'search' ? [limitAddress] : [],
        handler(request, reply) {
          const prepared = handle(inputOf(operation, request));
          return prepared instanceof Promise
            ? prepared.then(ready => ready.answer(request, reply))
            : prepared.answer(request, reply);
        },
      });
    },

    device<Op extends Operation & {access: 'device'}>(
      operation: Op,
      handle: (
        deviceId: string,
        input: Input<Op> & {address: string},
      ) => Promise<PartOf<Op, 'reply'>>,
    ) {
      app.route({
        method: operation.method,
        url: operation.path,
        // A HEAD would collect alerts without carrying them.
        exposeHeadRoute: false,
        onRequest: [keepPrivate, limitAddress, limitDevice],
        async handler(request, reply) {
          const input = {...inputOf(operation, request), address: request.ip};
          const result = await handle(deviceIdOf(request), input);
          return reply.code(operation.status ?? 200).send(result);
        },
      });
    },
  };
}
