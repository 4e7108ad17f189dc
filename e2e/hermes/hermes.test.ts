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

const XLSX_PARTS = '{ read, write, utils, SSF }';

/**
 * Babel would spend most of its time on zod's messages in fifty languages, on axios, which needs a network, and on the
 * workbook library, which is ES5 already and runs as it is.
 */
const withoutBulk = {
  name: 'without bulk',
  setup({ onLoad }) {
    onLoad({ filter: /zod.v4.locales.index\.js$|node_modules.axios./ }, () => ({ contents: 'export default {}' }));
    onLoad({ filter: /xlsx\.mjs$/ }, () => ({ contents: `export const ${XLSX_PARTS} = XLSX` }));
  },
};

async function runOnHermes(input) {
  const options = {
    bundle: true,
    write: false,
    platform: 'neutral',
    format: 'iife',
    conditions: ['react-native'],
  } as const;
  const contents = `import ${XLSX_PARTS} from '@e965/xlsx'; globalThis.XLSX = ${XLSX_PARTS};`;
  const workbooks = await build({ ...options, stdin: { contents, resolveDir: join(ROOT, 'domain') } });
  const { outputFiles } = await build({
    ...options,
    entryPoints: [join(__dirname, 'onHermes.ts')],
    tsconfig: join(ROOT, 'mobile/tsconfig.json'),
    mainFields: ['react-native', 'browser', 'main'],
    plugins: [withoutBulk],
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
  writeFileSync(file, `var INPUT = ${JSON.stringify(input)};\n${workbooks.outputFiles[0].text}\n${code}`);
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
  expect(onHermes.error).toBeUndefined();
  expect(onHermes).toEqual(JSON.parse(JSON.stringify(onNode)));
  expect(onHermes).toMatchObject({
    money: ['₹330.83', '₹1,23,456.78', '12.5'],
    dates: ['2027-01-11', '11 Jan 2027, 5:15 am', '2028-02-29'],
    found: ['Ram Patil', 'लक्ष्मी त्रिपाठी', 'ज़ाकिर', 'José'],
    english: ['0 members', '1 member', '2 members'],
    hindi: ['1 सदस्य', '2 सदस्य', expect.stringContaining('जन'), expect.stringContaining('$t(Save)')],
    sheets: [['नाम', '330.83'], ['नाम', '330.83'], ['न'], ['नाम', '7']],
    outcomes: ['₹430.50', '₹430.50', '₹430.50', 409],
    waiting: [3, 0],
  });
  expect(String(gunzipSync(Uint8Array.from(onHermes.zipped)))).toContain('त्रिपाठी');
});
