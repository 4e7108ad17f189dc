// Builds dist/web and dist/dairy.mjs, each only if its inputs have changed.
//   --web, --server   build that part alone
//   --quick           leave out the .br and .gz copies
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { chmod, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { parseArgs, promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { expoCommand } from './expo';

interface Part {
  name: string;
  inputs: string[];
  /** Anything besides files that changes the output. */
  settings?: unknown;
  output: string;
  build: () => Promise<void>;
}

const { values: flags } = parseArgs({
  options: { web: { type: 'boolean' }, server: { type: 'boolean' }, quick: { type: 'boolean' } },
});
const stampFolder = '.build/stamps';
const webFolder = 'dist/web';
const serverFile = 'dist/dairy.mjs';
const sharedInputs = ['package.json', 'package-lock.json', 'scripts/build.ts', 'domain/package.json', 'domain/src'];

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function fingerprint({ inputs, settings }: Part): string {
  const hash = createHash('sha256').update(JSON.stringify(settings ?? null));
  for (const file of inputs.flatMap(filesIn)) hash.update(`\0${file}\0`).update(readFileSync(file));
  return hash.digest('hex');
}

async function buildIfChanged(part: Part): Promise<void> {
  const stampFile = join(stampFolder, part.name);
  const stamp = fingerprint(part);
  if (existsSync(part.output) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  console.log(`Building the ${part.name}…`);
  // The stamp goes first, so that a build which is cut short is never taken for a finished one.
  await rm(stampFile, { force: true });
  await part.build();
  await mkdir(stampFolder, { recursive: true });
  await writeFile(stampFile, stamp);
}

async function compress(file: string): Promise<void> {
  const content = await readFile(file);
  // Brotli's default is its top quality.
  await writeFile(`${file}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
}

async function buildWeb(): Promise<void> {
  execFileSync(
    ...expoCommand(['export', '--platform', 'web', '--output-dir', resolve(webFolder)], { NODE_ENV: 'production' }),
  );
  if (flags.quick) return;
  const compressible = filesIn(webFolder).filter((file) => /\.(js|css|html|json|ttf|ico)$/.test(file));
  await Promise.all(compressible.map(compress));
}

async function buildServer(): Promise<void> {
  const { build } = await import('esbuild');
  const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
  for (const name of existsSync('dist') ? readdirSync('dist') : [])
    if (name.endsWith('.mjs')) await rm(join('dist', name));
  await build({
    entryPoints: { dairy: 'server/src/main.ts' },
    outdir: 'dist',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    // What is imported late stays late. In one file, every library would load first.
    splitting: true,
    chunkNames: 'server-[hash]',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    // Bundled CommonJS packages call require(), which an ES module lacks.
    banner: {
      js: [
        '#!/usr/bin/env node',
        "import { createRequire as createBundleRequire } from 'node:module';",
        'const require = createBundleRequire(import.meta.url);',
      ].join('\n'),
    },
  });
  await chmod(serverFile, 0o755);
}

async function main(): Promise<void> {
  if (flags.server || !flags.web) {
    await buildIfChanged({
      name: 'server',
      inputs: [...sharedInputs, 'server/src'],
      output: serverFile,
      build: buildServer,
    });
  }
  if (flags.web || !flags.server) {
    const notBundled = ['test', 'node_modules', '.expo', 'android', 'ios'];
    const app = readdirSync('mobile').filter((name) => !notBundled.includes(name));
    await buildIfChanged({
      name: 'web app',
      inputs: [...sharedInputs, ...app.sort().map((name) => join('mobile', name))],
      settings: { quick: flags.quick },
      output: join(webFolder, 'index.html'),
      build: buildWeb,
    });
  }
}

main().catch((error: Error) => {
  console.error(`The build failed: ${error.message}`);
  process.exitCode = 1;
});
