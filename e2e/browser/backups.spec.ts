import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Account } from '../support/api';
import { expect, test } from '../support/fixtures';
import { Phone } from '../support/phone';
import { serve } from '../support/serve';

test('the owner sees when the server was last backed up', async ({ owner, phone }) => {
  await expect.poll(async () => (await owner.call('GET', '/backups')).lastAt).not.toBeNull();
  await phone.signIn(owner);
  await phone.more('Settings');
  await expect(phone.text(/Last one: \d+ \w+ \d{4}/)).toBeVisible();
});

test('a failed backup is on the Dashboard', async ({ page }, testInfo) => {
  // A file stands where the folder of backups should be.
  const dataDir = testInfo.outputPath();
  writeFileSync(join(dataDir, 'backups'), '');
  const server = await serve({ dataDir });
  try {
    const phone = new Phone(page, server.address);
    await phone.signIn(await Account.owner(server.address));
    await expect(phone.text(/The server’s backup failed/)).toBeVisible();
  } finally {
    await server.stop();
  }
});
