import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** Writes `sw.js`, which keeps all of `files` on the phone: those that the app loads late too. */
export async function bundleServiceWorker(folder: string, files: string[]): Promise<void> {
  const { build } = await import('esbuild');
  const kept = files.map((file) => ({
    url: relative(folder, file).replaceAll(sep, '/'),
    // Without a revision, Workbox takes a file from the browser's cache, so a first visit downloads it only once.
    revision: HASHED_NAME.test(file) ? null : createHash('sha256').update(readFileSync(file)).digest('hex'),
  }));
  await build({
    entryPoints: ['mobile/src/platform/serviceWorker.ts'],
    outfile: join(folder, 'sw.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: { APP_FILES: JSON.stringify(kept), 'process.env.NODE_ENV': '"production"' },
  });
}
