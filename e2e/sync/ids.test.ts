import { gzipSync } from 'node:zlib';
import { validate } from 'uuid';
import { expect, test } from 'vitest';
import { idSeries } from '@/src/services/ids';

const take = (count, next = idSeries()) => Array.from({ length: count }, () => next());

test('ids are uuids that never repeat, past the end of a series or after a restart', () => {
  const ids = [...take(140_000), ...take(1000)];
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.filter((id) => !validate(id))).toEqual([]);
});

test('a shift’s ids compress to under four bytes each', () => {
  expect(gzipSync(JSON.stringify(take(300))).length).toBeLessThan(300 * 4);
});
