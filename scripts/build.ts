// Builds dist/web and dist/dairy.mjs, each only if its inputs have changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { chmod, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { bundleServer } from './bundleServer';
import { bundleServiceWorker } from './bundleServiceWorker';
import { expoCommand } from './expo';

interface Part {
  name: string;
  inputs: string[];
  output: string;
  build: () => Promise<void>;
}

const stampFolder = '.build/stamps';
const webFolder = 'dist/web';
const serverFile = 'dist/dairy.mjs';
const sharedInputs = ['package.json', 'package-lock.json', 'scripts', 'domain/package.json', 'domain/src'];

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .sort()
    .flatMap((name) => filesIn(join(path, name)));
}

function fingerprint({ inputs }: Part): string {
  const hash = createHash('sha256');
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
  await bundleServiceWorker(webFolder, filesIn(webFolder));
  const compressible = filesIn(webFolder).filter((file) => /\.(js|css|html|json|ttf|ico)$/.test(file));
  await Promise.all(compressible.map(compress));
}

async function buildServer(): Promise<void> {
  for (const name of existsSync('dist') ? readdirSync('dist') : [])
    if (name.endsWith('.mjs')) await rm(join('dist', name));
  await bundleServer('dist');
  await chmod(serverFile, 0o755);
}

async function main(): Promise<void> {
  await buildIfChanged({
    name: 'server',
    inputs: [...sharedInputs, 'server/src'],
    output: serverFile,
    build: buildServer,
  });
  const notBundled = ['test', 'node_modules', '.expo', 'android', 'ios'];
  const app = readdirSync('mobile').filter((name) => !notBundled.includes(name));
  await buildIfChanged({
    name: 'web app',
    inputs: [...sharedInputs, ...app.sort().map((name) => join('mobile', name))],
    output: join(webFolder, 'index.html'),
    build: buildWeb,
  });
}

main().catch((error: Error) => {
  console.error(`The build failed: ${error.message}`);
  process.exitCode = 1;
});
