import { extname } from 'node:path';
import { msg, Refusal } from '@dairy/domain';
import serveFiles from '@fastify/static';
import type { App } from '../services';
import { noSuchRoute } from './errors';

// Nothing asks for HTTPS, since a dairy's own network often has none.
const PAGE_POLICY = [
  "default-src 'self'",
  // react-native-web and the printed report both style inline.
  "style-src 'self' 'unsafe-inline'",
  "img-src 'self' data: blob:",
  "font-src 'self' data:",
  "frame-src 'self' blob:",
  // The server's address is a setting, and a picked file is read through its URL.
  'connect-src * data: blob:',
  "object-src 'none'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const unlisted = { schema: { hide: true } };

export async function addWebBuild(app: App, root: string | undefined): Promise<void> {
  for (const path of ['/', '/app']) app.get(path, unlisted, (_, reply) => reply.redirect('/app/'));
  if (!root) {
    app.get('/app/*', unlisted, async () => {
      throw new Refusal(404, 'no_web_build', msg('This server has no web build. Start it with “npm start”.'));
    });
    return;
  }
  await app.register(
    async (web) => {
      await web.register(serveFiles, { root, preCompressed: true, cacheControl: false, dotfiles: 'ignore' });
      web.addHook('onSend', async ({ url }, reply) => {
        const isFixed = reply.statusCode < 400 && HASHED_NAME.test(url);
        reply.header('cache-control', isFixed ? 'public, max-age=31536000, immutable' : 'no-cache');
        reply.header('content-security-policy', PAGE_POLICY);
      });
      // Any other address without a file's ending is one of the app's screens.
      web.setNotFoundHandler(async ({ method, url }, reply) => {
        if (!['GET', 'HEAD'].includes(method) || extname(url.split('?')[0]!)) throw noSuchRoute();
        return reply.code(200).sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
