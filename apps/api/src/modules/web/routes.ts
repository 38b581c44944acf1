import { resolve } from 'node:path';

import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { addPageHeaders } from '../../middlewares/headers';
import { pathOf } from '../../middlewares/logging';
import { notFound } from '../../middlewares/errors';

export const API_PATH = /^\/(auth|sync|account|health)([/?]|$)/;
const FILE_PATH = /^\/(_expo|assets)\/|\.\w+$/;

/** The bundler puts a hash of the content in the name of each script and asset. */
const HASHED_NAME = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

function wantsPage(request: FastifyRequest): boolean {
  const path = pathOf(request);
  return (
    (request.method === 'GET' || request.method === 'HEAD') &&
    !API_PATH.test(path) &&
    !FILE_PATH.test(path) &&
    /text\/html|^\*\/\*/.test(request.headers.accept ?? '*/*')
  );
}

/** Serves the browser build, if there is one. The app routes its own pages from `index.html`. */
export async function addWebRoutes(app: FastifyInstance, webRoot?: string): Promise<void> {
  await addPageHeaders(app);
  if (webRoot) {
    await app.register(staticFiles, {
      root: resolve(webRoot),
      dotfiles: 'ignore',
      cacheControl: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        ),
    });
  }
  app.setNotFoundHandler(async (request, reply) => {
    if (!webRoot || !wantsPage(request)) throw notFound();
    return reply.sendFile('index.html');
  });
}
