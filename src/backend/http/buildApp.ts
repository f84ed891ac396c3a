import Fastify, {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import {crowdRoutes} from '../crowds/routes';
import {deviceRoutes} from '../devices/routes';
import {reasonOf} from '../errors';
import {forecastRoutes} from '../forecasts/routes';
import {gridRoutes} from '../grid/routes';
import {placeRoutes} from '../places/routes';
import {reportRoutes} from '../reports/routes';
import type {Services} from '../services';
import {statusRoutes} from '../status/routes';
import {MAX_BODY_BYTES} from '../../core/wire/operation';
import {Refusal, refuseUnreadable} from './refusal';
import {createRouter} from './router';
import {webApp} from './webApp';

const FEATURES = [
  statusRoutes,
  crowdRoutes,
  gridRoutes,
  forecastRoutes,
  placeRoutes,
  reportRoutes,
  deviceRoutes,
];

function refusalOf(error: FastifyError | Refusal): Refusal | undefined {
  if (error instanceof Refusal) return error;
  const {statusCode = 500, message} = error;
  if (statusCode === 413) {
    const limit = `${MAX_BODY_BYTES / 1024} KB`;
    return new Refusal(413, 'TOO_LARGE', `The body is over ${limit}.`);
  }
  if (statusCode < 500) return new Refusal(statusCode, 'BAD_INPUT', message);
}

export async function buildApp(services: Services, webRoot: string) {
  function refuse(
    error: FastifyError | Refusal,
    request: FastifyRequest,
    reply: FastifyReply,
  ) {
    let refusal = refusalOf(error);
    if (!refusal) {
      const route = `${request.method} ${request.routeOptions.url}`;
      services.log(`${route} failed: ${reasonOf(error)}`);
      refusal = new Refusal(500, 'SERVER_FAULT', 'Try again in a moment.');
    }
    const {statusCode, code, message, retryAfterSeconds} = refusal;
    if (retryAfterSeconds) reply.header('retry-after', retryAfterSeconds);
    reply.header('cache-control', 'private, no-store');
    return reply.code(statusCode).send({code, message});
  }

  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    trustProxy: services.settings.TRUST_PROXY ?? false,
    // A browser's spare connection would otherwise hold up a stop.
    forceCloseConnections: true,
    // What fails before it reaches a route is refused in the same form.
    frameworkErrors: refuse,
    clientErrorHandler: refuseUnreadable,
  });

  app.setErrorHandler(refuse);

  // Some clients name a content type on a DELETE that has no body.
  app.addHttpMethod('DELETE', {hasBody: false, overrideExisting: true});

  const router = await createRouter(app);
  for (const addRoutes of FEATURES) addRoutes(router, services);
  await app.register(webApp, {root: webRoot});
  return app;
}
