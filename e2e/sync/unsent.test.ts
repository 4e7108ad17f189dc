import { dayOf, addDays, toApi } from '@dairy/domain';
import { expect, test } from 'vitest';
import { Draft, RecordSet } from '@/src/offline/store/recordSet';
import { unsentInRange } from '@/src/offline/replay/unsent';
import { replay } from '@/src/offline/replay/replay';

const NOW = Date.parse('2027-01-11T06:00:00+05:30');
const day = (ago) => addDays(dayOf(NOW), -ago);
const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const [RAM, SITA, CACHED, OLD, NEW] = [1, 2, 3, 4, 5].map(id);
const REFUSAL = { status: 409, error: { code: 'slot_taken', message: 'Taken.' } };

const entry = (entryId, date): any => ({
  ...{ id: entryId, deleted: false, rev: 1, supplierId: RAM, date, shift: 'morning', milkType: 'cow' },
  ...{
    litres: 1000,
    fatPct: 45,
    snfPct: 85,
    clr: null,
    rate: 4000,
    amount: 40000,
    rateOverride: 4000,
    rateCardId: null,
  },
  ...{ enteredBy: id(9), changedBy: null, createdAt: NOW, syncedLate: false },
});
const stored = new Draft(RecordSet.empty);
for (const supplierId of [RAM, SITA]) stored.put('suppliers', { id: supplierId, milkType: 'cow' } as any, true);
stored.put('collections', entry(CACHED, day(2)), true);

const milk = { supplierId: RAM, shift: 'evening', litres: '5', fatPct: '4', snfPct: '8.5', rateOverride: '40' };
const add = (date, rest = {}) => ({ mutation: 'addCollection', payload: { id: NEW, date, ...milk }, ...rest });
const edit = (targetId, payload, rest = {}) => ({ mutation: 'editCollection', targetId, payload, ...rest });
const remove = (targetId) => ({ mutation: 'deleteCollection', targetId, payload: {} });
const reprice = (from, to) => ({ mutation: 'repriceCollections', payload: { from, to, entries: 0, difference: '0' } });

/** The counts that are not zero, for a range of days ago, on a phone that holds 35 days. Writes are `w0`, `w1`… */
async function unsent(queued, [from, to], { accepted = [] as string[], ...scope }: any = {}) {
  const writes = queued.map((write, index) => ({ id: `w${index}`, after: [], createdAt: NOW, ...write }));
  const { overlays } = await replay(stored, writes, { memberId: id(9), role: 'owner' });
  const counts = unsentInRange({ writes, overlays, accepted: new Set(accepted), floor: day(34) }, stored, {
    range: { from: day(from), to: day(to) },
    summed: true,
    ...scope,
  });
  return Object.entries(counts).flatMap(([group, kinds]) =>
    Object.entries(kinds).flatMap(([kind, count]) => (count ? [`${group} ${kind} ${count}`] : [])),
  );
}

test('a waiting entry counts for its own day and supplier, until the server accepts it', async () => {
  expect(await unsent([add(day(1))], [1, 1])).toEqual(['included entries 1']);
  expect(await unsent([add(day(1))], [0, 0])).toEqual([]);
  expect(await unsent([add(day(1))], [1, 1], { supplierIds: [SITA] })).toEqual([]);
  expect(await unsent([add(day(1))], [1, 1], { accepted: ['w0'] })).toEqual([]);
});

test('an unsent entry that was then moved or undone counts once, where it now stands', async () => {
  const moved = [add(day(1)), edit(NEW, { date: day(3) })];
  expect(await unsent(moved, [1, 1])).toEqual([]);
  expect(await unsent(moved, [3, 3])).toEqual(['included entries 1']);
  expect(await unsent([add(day(1)), remove(NEW)], [9, 0])).toEqual([]);
  expect(await unsent([add(day(1)), remove(NEW)], [9, 0], { accepted: ['w0'] })).toEqual(['included changes 1']);
});

test('a change counts where the entry was and where it goes', async () => {
  const moved = [edit(CACHED, { date: day(5), supplierId: SITA })];
  expect(await unsent(moved, [2, 2], { supplierIds: [RAM] })).toEqual(['included changes 1']);
  expect(await unsent(moved, [5, 5], { supplierIds: [SITA] })).toEqual(['included changes 1']);
  expect(await unsent(moved, [4, 3])).toEqual([]);
  expect(await unsent([remove(CACHED)], [2, 2])).toEqual(['included changes 1']);
});

test('the server’s sums are in doubt while a write to an older day is queued, accepted or not', async () => {
  const movedOut = [edit(OLD, { date: day(1) }, { basis: toApi('collections', entry(OLD, day(50))) })];
  expect(await unsent(movedOut, [50, 50])).toEqual(['beyondCache changes 1']);
  expect(await unsent(movedOut, [60, 0], { accepted: ['w0'] })).toEqual(['beyondCache changes 1']);
  expect(await unsent(movedOut, [9, 0])).toEqual(['included changes 1']);
  expect(await unsent([add(day(35))], [60, 0])).toEqual(['beyondCache entries 1']);
  expect(await unsent([add(day(34))], [60, 0])).toEqual(['included entries 1']);
  expect(await unsent([add(day(35))], [60, 0], { summed: false })).toEqual(['included entries 1']);
  expect(await unsent([reprice(day(50), day(0))], [60, 0], { summed: false })).toEqual(['beyondCache changes 1']);
  expect(await unsent([reprice(day(50), day(0))], [9, 0])).toEqual(['included changes 1']);
});

test('a refused write is left out, and so is an entry that waits for one', async () => {
  expect(await unsent([add(day(50), { refusal: REFUSAL })], [60, 0])).toEqual(['leftOut entries 1']);
  expect(await unsent([edit(CACHED, { litres: '9' }, { refusal: REFUSAL })], [2, 2])).toEqual(['leftOut changes 1']);
  const refusedSupplier = { mutation: 'addSupplier', payload: {}, refusal: REFUSAL };
  expect(await unsent([refusedSupplier, add(day(1), { after: ['w0'] })], [9, 0])).toEqual(['leftOut entries 1']);
});
