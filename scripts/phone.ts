// Starts the server and Expo for a phone on the same network. The app finds the server on Expo's host, at port 4000.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expoCommand } from './expo';

async function main(): Promise<void> {
  const server = spawn(process.execPath, ['dist/dairy.mjs', 'serve', '--host', '0.0.0.0', '--port', '4000'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  server.on('exit', (code) => process.exit(code ?? 1));
  await once(server.stdout, 'data');
  console.log('The server is open to this network on port 4000.');

  const expo = spawn(...expoCommand(['start', ...process.argv.slice(2)]));
  expo.on('exit', () => server.kill());
  process.on('exit', () => expo.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => server.kill());
}

void main();
