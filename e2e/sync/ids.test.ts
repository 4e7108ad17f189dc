import { ownId } from '@dairy/domain';
import { expect, test } from 'vitest';
import { nextId } from '@/src/services/ids';

const DAWN = Date.parse('2027-01-06T06:00:00+05:30');

test('ids sort by when they were made', () => {
  const ids = [0, 1, 999, 86_400_000, 400 * 86_400_000].map((later) => nextId(DAWN + later));
  expect([...ids].sort()).toEqual(ids);
});

test('ids of one millisecond are no series: 74 of their bits each flip about half of the time', () => {
  const ids = Array.from({ length: 2001 }, () => BigInt(`0x${nextId(DAWN).replaceAll('-', '')}`));
  const flips = Array.from(
    { length: 128 },
    (_, bit) => ids.slice(1).filter((id, index) => ((id ^ ids[index]) >> BigInt(bit)) & 1n).length,
  );
  expect(flips.filter((count) => Math.abs(count - 1000) < 200)).toHaveLength(74);
});

test.each([0, -1, 2 ** 50, 0.5])('a clock at %d still gives an id that the server takes', (time) => {
  expect(ownId.safeParse(nextId(time)).success).toBe(true);
});
