import { join } from 'node:path';
import { serve } from '../../../e2e/support/serve';
import { bundleServer } from '../../../scripts/bundleServer';

/** The real server, from its source. It runs apart, since the presets resolve packages as a phone would. */
export default async function startServer() {
  const folder = join(__dirname, '../../../.build/app-test-server');
  await bundleServer(folder);
  globalThis.dairyServer = await serve({ command: [join(folder, 'dairy.mjs')] });
  process.env.TEST_SERVER = globalThis.dairyServer.address;
}
