// Bundles the app for Android and iOS, which catches imports that only the web accepts.
import { execFileSync } from 'node:child_process';
import { expoCommand } from './expo';

const platforms = ['--platform', 'android', '--platform', 'ios'];
execFileSync(
  ...expoCommand(['export', ...platforms, '--no-bytecode', '--no-minify', '--output-dir', '../.build/export']),
);
