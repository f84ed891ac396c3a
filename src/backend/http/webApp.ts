import {existsSync} from 'node:fs';
import {join} from 'node:path';
import helmet from '@fastify/helmet';
import staticFiles from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import {Refusal} from './refusal';

const HASHED_NAME = /[.-][\da-f]{32}(@\dx)?\.[^/\\]+$/;

/** The web build and its security headers, which the API's replies need not carry. */
export async function webApp(app: FastifyInstance, {root}: {root: string}) {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        'default-src': "'self'",
        // react-native-web writes its styles into <style> tags.
        'style-src': ["'self'", "'unsafe-inline'"],
        'img-src': ["'self'", 'data:'],
        'font-src': ["'self'", 'data:'],
        'object-src': "'none'",
        'base-uri': "'none'",
        'form-action': "'self'",
        'frame-ancestors': "'none'",
      },
    },
    // HTTPS, and so this header, is the proxy's business.
    strictTransportSecurity: false,
    xFrameOptions: {action: 'deny'},
  });
  app.addHook('onRequest', async (_, reply) => {
    reply.header(
      'permissions-policy',
      'geolocation=(self), camera=(), microphone=()',
    );
  });

  const isBuilt = existsSync(join(root, 'index.html'));
  if (isBuilt) {
    await app.register(staticFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      dotfiles: 'ignore',
      setHeaders(response, path) {
        response.setHeader('vary', 'Accept-Encoding');
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
    app.get('/privacy', (_, reply) => reply.sendFile('privacy.html'));
  }

  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) &&
      request.headers.accept?.includes('text/html');
    if (isBuilt && wantsPage) return reply.sendFile('index.html');
    throw new Refusal(404, 'NOT_FOUND', 'There is nothing at this address.');
  });
}
