import rateLimit from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {MINUTE} from '../../core/seoulTime';
import {rateLimited} from './refusal';

export const DEVICE_REQUESTS_A_MINUTE = 240;
/** A mobile carrier puts thousands of phones behind one address. */
export const ADDRESS_REQUESTS_A_MINUTE = 6000;

export async function createRateLimits(
  app: FastifyInstance,
  deviceIdOf: (request: FastifyRequest) => string,
) {
  await app.register(rateLimit, {global: false, timeWindow: MINUTE});

  function limit(options: Parameters<typeof app.createRateLimit>[0]) {
    const count = app.createRateLimit(options);
    return async (request: FastifyRequest) => {
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      throw rateLimited('requests', usage.ttlInSeconds);
    };
  }

  return {
    limitAddress: limit({max: ADDRESS_REQUESTS_A_MINUTE}),
    limitDevice: limit({
      max: DEVICE_REQUESTS_A_MINUTE,
      keyGenerator: deviceIdOf,
    }),
  };
}
