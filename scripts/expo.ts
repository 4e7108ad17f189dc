import { createRequire } from 'node:module';
import { resolve } from 'node:path';

/** The arguments of `spawn` or `execFile` that run Expo's command line in the app's folder, with no account or telemetry. */
export function expoCommand(
  args: string[],
  settings: Record<string, string> = {},
): [string, string[], { cwd: string; stdio: 'inherit'; env: NodeJS.ProcessEnv }] {
  const cli = createRequire(resolve('mobile/package.json')).resolve('expo/bin/cli');
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return [process.execPath, [cli, ...args], { cwd: 'mobile', stdio: 'inherit', env }];
}
