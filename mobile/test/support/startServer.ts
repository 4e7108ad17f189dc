import { join } from 'node:path';
import { serve } from '../../../e2e/support/serve';

/** The real server, from its source. It runs apart, since the presets resolve packages as a phone would. */
export default async function startServer() {
  globalThis.dairyServer = await serve({ command: ['--import', 'tsx', join(__dirname, '../../../server/src/cli.ts')] });
  process.env.TEST_SERVER = globalThis.dairyServer.address;
}
