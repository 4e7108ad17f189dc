// The app and the server make ids and tokens of their own, and a seed must repeat those too. Import this before anything
// else, since `uuid` keeps the function that it finds.
import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import type { Dice } from './dice';

const { randomUUID, randomBytes } = crypto;
let source: Dice | undefined;

Object.assign(crypto, {
  randomUUID: () => source?.id() ?? randomUUID(),
  randomBytes: (size: number) => source?.bytes(size) ?? randomBytes(size),
});
syncBuiltinESMExports();

const fillRandomly = globalThis.crypto.getRandomValues.bind(globalThis.crypto);
Object.assign(globalThis.crypto, {
  getRandomValues(bytes: Uint8Array<ArrayBuffer>) {
    bytes.set(source?.bytes(bytes.length) ?? fillRandomly(bytes));
    return bytes;
  },
});

export function seedCrypto(dice?: Dice) {
  source = dice;
}
