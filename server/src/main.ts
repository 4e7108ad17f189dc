import { isMainThread, Worker } from 'node:worker_threads';

/** On a machine with memory to spare, V8 otherwise lets garbage grow to several times the live heap. */
const HEAP_LIMITS = { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 1024 };

// A program can size only a worker's heap, so the server runs in one. Signals reach only the main thread.
if (isMainThread && process.argv[2] === 'serve') {
  const server = new Worker(new URL(import.meta.url), { argv: process.argv.slice(2), resourceLimits: HEAP_LIMITS });
  for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => server.postMessage('stop'));
  server.on('exit', (code) => (process.exitCode = code));
} else {
  void import('./cli');
}
