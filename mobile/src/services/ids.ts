import { v7 as uuid } from 'uuid';

/**
 * The id of a record that this phone makes, or the key of a write. It starts with the time, so a shift's rows lie together
 * in the server's indexes. Its other 74 bits are drawn afresh, so one id tells nothing of the next.
 */
export function nextId(at = Date.now()): string {
  return uuid({ msecs: at, random: crypto.getRandomValues(new Uint8Array(16)) });
}
