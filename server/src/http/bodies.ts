import { createGunzip, type Gunzip } from 'node:zlib';
import { LIMITS, parseInput } from '@dairy/domain';
import compress from '@fastify/compress';
import type { z } from 'zod';
import type { App } from '../services';

/** Fastify refuses a body that unpacks past the limit, but would let the rest of it go on unpacking. */
function limitedGunzip(): Gunzip {
  let unpacked = 0;
  const gunzip = createGunzip();
  return gunzip.on('data', ({ length }: Buffer) => {
    unpacked += length;
    if (unpacked > LIMITS.bodyBytes) gunzip.destroy();
  });
}

/** How requests are read and replies are written. */
export async function handleBodies(app: App): Promise<void> {
  // React Native on Android strips Content-Encoding from a binary body, so the app sends it under this name.
  app.addHook('onRequest', ({ raw: { headers } }, _, done) => {
    if (headers['body-encoding']) headers['content-encoding'] = String(headers['body-encoding']);
    done();
  });
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    requestEncodings: ['gzip', 'identity'],
    zlib: { createGunzip: limitedGunzip },
  });

  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  // Many clients send their JSON content type on a DELETE that has no body.
  app.addContentTypeParser(
    'application/json',
    { parseAs: 'string', bodyLimit: LIMITS.bodyBytes },
    (request, body: string, done) => (body ? void parseJson(request, body, done) : done(null, undefined)),
  );

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseInput(schema, input ?? {}) };
    } catch (error) {
      return { error: error as Error };
    }
  });
}
