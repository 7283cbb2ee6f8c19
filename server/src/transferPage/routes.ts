import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { LANGUAGES, negotiateLanguage } from '../http/language';
import { renderPage } from './renderPage';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
  "require-trusted-types-for 'script'",
].join('; ');

const DIRECTORY_BY_PREFIX = {
  '/transfer/assets/': path.join(__dirname, 'assets'),
  '/transfer/fonts/': path.join(__dirname, '../../../assets/fonts'),
  '/transfer/uqr/': path.dirname(require.resolve('uqr')),
};

/** The page that turns a certificate file into the app's QR code. */
export async function transferPageRoutes(app: FastifyInstance): Promise<void> {
  for (const [prefix, root] of Object.entries(DIRECTORY_BY_PREFIX)) {
    await app.register(fastifyStatic, {
      prefix,
      root,
      wildcard: false,
      cacheControl: false,
      decorateReply: false,
    });
  }

  app.get<{ Querystring: { language?: unknown } }>(
    '/transfer',
    { schema: { hide: true } },
    async ({ query, headers }, reply) => {
      const language =
        LANGUAGES.find(code => code === query.language) ??
        negotiateLanguage(headers['accept-language']);
      return reply
        .type('text/html; charset=utf-8')
        .header('Content-Security-Policy', CONTENT_SECURITY_POLICY)
        .send(renderPage(language));
    },
  );
}
