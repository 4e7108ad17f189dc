import { msg, nameField } from '@dairy/domain';
import { z } from 'zod';

/** A server on the dairy's own network has no certificate, so its bare address means plain HTTP. */
const LOCAL = /^(localhost|[\d.]+|[\w-]+\.local)(:\d+)?(\/|$)/i;

/** One spelling for each server. The web app's own address, which ends in `/app/`, names its server too. */
function readAddress(typed: string): string | undefined {
  const whole = typed.includes('://') ? typed : `${LOCAL.test(typed) ? 'http' : 'https'}://${typed}`;
  if (/\s/.test(whole) || !z.url({ protocol: /^https?$/ }).safeParse(whole).success) return undefined;
  const { origin, pathname, username, password } = new URL(whole);
  return username || password ? undefined : origin + pathname.replace(/(\/app)?\/*$/, '');
}

export const addressInput = z.object({
  address: nameField(msg('Server address'))
    .transform(readAddress)
    .pipe(z.string({ error: msg('Give an address such as dairy.example.com or 192.168.1.20:4000.') })),
});
