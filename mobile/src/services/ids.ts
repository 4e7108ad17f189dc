import { v4 as uuid } from 'uuid';

const SERIES_LENGTH = 0x10000;

/**
 * Uuids that share 106 random bits and count up in the rest. Such ids compress to two or three bytes where random ones
 * take twenty, and sit side by side in the server's indexes. A series is never stored, so no restart can repeat one.
 */
export function idSeries(): () => string {
  let start = '';
  let made = 0;
  return () => {
    const count = made++ % SERIES_LENGTH;
    if (count === 0) start = uuid().slice(0, -4);
    return start + count.toString(16).padStart(4, '0');
  };
}

export const nextId = idSeries();
/** A series of their own, since colleagues see ids and must not be able to guess keys from them. */
export const nextKey = idSeries();
