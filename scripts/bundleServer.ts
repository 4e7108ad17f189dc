import { dependencies } from '../package.json';

/** Writes `dairy.mjs` and its chunks, with the domain bundled in. */
export async function bundleServer(outdir: string): Promise<void> {
  const { build } = await import('esbuild');
  await build({
    entryPoints: { dairy: 'server/src/cli.ts', 'backup-thread': 'server/src/backups/thread.ts' },
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    // What is imported late stays late, so that a server on SQLite never loads PostgreSQL's driver.
    splitting: true,
    chunkNames: 'server-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Only the app opens spreadsheets, so the server never reaches the imports of those libraries.
    external: [...Object.keys(dependencies), '@e965/xlsx', '@exodus/bytes'],
    // Bundled CommonJS packages call require(), which an ES module lacks.
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as createBundleRequire } from 'node:module';",
        'const require = createBundleRequire(import.meta.url);',
      ].join('\n'),
    },
  });
}
