import type { Phone } from './phone';

export async function pickFile(phone: Phone, content: string | Buffer) {
  const choosing = phone.page.waitForEvent('filechooser');
  await phone.press('Pick a file');
  await (
    await choosing
  ).setFiles({ name: 'brought', mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
