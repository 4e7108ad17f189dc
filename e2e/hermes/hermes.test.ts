import { transformAsync } from '@babel/core';
import { build } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { PASSWORD } from '../support/api';
import { openScene, scratchFolder } from '../sync/support/scene';
import { DAWN, morning } from './morning';

const ROOT = join(__dirname, '../..');
const BUILDS = {
  'linux x64': 'linux64-bin',
  'darwin x64': 'osx-bin',
  'darwin arm64': 'osx-bin',
  'win32 x64': 'win64-bin',
};
const FOLDER = BUILDS[`${process.platform} ${process.arch}`];

/** Babel would spend most of its time on zod's messages in fifty languages, and on axios, which needs a network. */
const withoutUnused = {
  name: 'without unused',
  setup: ({ onLoad }) =>
    onLoad({ filter: /zod.v4.locales.index\.js$|node_modules.axios./ }, () => ({ contents: 'export default {}' })),
};

async function runOnHermes(input) {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'onHermes.ts')],
    tsconfig: join(ROOT, 'mobile/tsconfig.json'),
    bundle: true,
    write: false,
    conditions: ['react-native'],
    // The spreadsheet libraries, which the app loads late.
    external: ['@e965/xlsx', '@exodus/bytes'],
    plugins: [withoutUnused],
    define: { __DEV__: 'false' },
  });
  // The profile for a Hermes that has no classes of its own.
  const { code } = await transformAsync(outputFiles[0].text, {
    cwd: join(ROOT, 'mobile'),
    filename: 'bundle.js',
    envName: 'production',
    configFile: false,
    compact: false,
    presets: [['babel-preset-expo', { unstable_transformProfile: 'hermes-v0', enableBabelRuntime: false }]],
    caller: { name: 'metro', platform: 'android', engine: 'hermes' },
  });
  const file = join(scratchFolder(), 'bundle.js');
  writeFileSync(file, `var INPUT = ${JSON.stringify(input)};\n${code}`);
  const hermes = join(ROOT, 'node_modules/hermes-engine-cli', FOLDER, 'hermes');
  return JSON.parse(execFileSync(hermes, ['-w', file], { encoding: 'utf8' }));
}

// Hermes's makers publish no build for Linux on Arm.
test.runIf(FOLDER)('a morning at the counter comes out on Hermes as it does on Node', async () => {
  const { dairy, operator } = await openScene(3);
  dairy.time = DAWN;
  const signIn = { login: operator.login, password: PASSWORD };
  const replies = [];
  const onNode = await morning(async (request) => {
    replies.push(await dairy.answer(request));
    return structuredClone(replies.at(-1));
  }, signIn);

  const onHermes = await runOnHermes({ replies, signIn });
  expect(onHermes).toEqual(JSON.parse(JSON.stringify(onNode)));
  expect(onHermes).toMatchObject({
    money: ['₹330.83', '₹1,23,456.78', '12.5'],
    dates: ['2027-01-11', '11 Jan 2027, 5:15 am', '2028-02-29'],
    found: ['Ram Patil', 'लक्ष्मी त्रिपाठी', 'ज़ाकिर', 'José'],
    english: ['0 members', '1 member', '2 members'],
    outcomes: ['₹430.50', '₹430.50', '₹430.50', 409],
    waiting: [3, 0],
  });
  expect(String(gunzipSync(Uint8Array.from(onHermes.zipped)))).toContain('त्रिपाठी');
});
