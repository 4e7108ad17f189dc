// The same work for both engines. It uses nothing of Node.
import {
  addTranslations,
  amountFor,
  dayOf,
  derivedId,
  figure,
  inLanguage,
  monthOf,
  packRows,
  readFile,
  readTyped,
  search,
  showInstant,
  showMoney,
  t,
  tableCsv,
  tableXlsx,
  unpackRows,
} from '@dairy/domain';
import { gzipSync, strToU8 } from 'fflate';
import { Session } from '@/src/auth/session';
import hindi from '@/src/language/hi.json';

export const DAWN = Date.parse('2027-01-11T05:15:00+05:30');

function words() {
  addTranslations('hi', hindi);
  const entries = (count) => t('{{count}} members', { count, one: '{{count}} member' });
  const names = ['Ram Patil', 'लक्ष्मी त्रिपाठी', 'ज़ाकिर', 'José'];
  return {
    money: [showMoney(amountFor(825, 4010)), showMoney(12_345_678), readTyped('१२,५')],
    dates: [dayOf(DAWN), showInstant(DAWN), monthOf('2028-03-05', 1).to],
    found: ['PAT', 'लक्ष', 'जाकिर', 'jose'].map((query) => search(names, query, (name) => ({ name })).join()),
    english: [0, 1, 2].map(entries),
    hindi: inLanguage('hi', () => [
      entries(1),
      entries(2),
      showInstant(DAWN),
      t('{{name}} (you)', { name: '$t(Save)' }),
    ]),
  };
}

/** A workbook, a CSV, UTF-16 text, and the HTML that some programs save as `.xls`. */
async function sheets() {
  const rows = [['नाम', figure(33_083)]];
  const files = [
    await tableXlsx(rows, 'सूची'),
    strToU8(tableCsv(rows)),
    Uint8Array.of(0xff, 0xfe, 0x28, 0x09),
    strToU8('<table><tr><td>नाम</td><td>7</td></tr></table>'),
  ];
  return Promise.all(files.map(async (file) => (await readFile(file))[0].rows[0]));
}

/** Signs in, records with no signal, restarts, and sends. */
async function shift(transport, signIn) {
  const stored = new Map();
  const get = (key) => stored.get(key) ?? null;
  const set = async (key, value) => void stored.set(key, value);
  const start = async () => {
    const session = new Session({
      store: {
        getAllKeys: async () => [...stored.keys()],
        multiGet: async (keys) => keys.map((key) => [key, get(key)]),
        setItem: set,
        multiRemove: async (keys) => keys.forEach((key) => stored.delete(key)),
      },
      secrets: { get: async (key) => get(key), set, remove: async (key) => void stored.delete(key) },
      transport,
      phoneTime: () => DAWN,
      defaultAddress: 'http://127.0.0.1',
    });
    await session.start();
    return session;
  };
  const first = await start();
  await first.enter('/auth/signin', signIn);
  const { local, syncer } = first.state.getState().work!;
  await syncer.sync();
  const outcomes = [];
  const farmers = local.state.getState().records.all('suppliers');
  // The last is a second entry for the first farmer.
  for (const { id: supplierId } of [...farmers, farmers[0]]) {
    const reading = { litres: '10.25', fatPct: '4.5', snfPct: '8.5' };
    const entry = { id: derivedId(outcomes.length), supplierId, date: dayOf(DAWN), shift: 'morning', ...reading };
    const saved = await local.save('addCollection', entry as any);
    outcomes.push(saved.ok ? showMoney(saved.result.amount) : saved.status);
  }

  const again = (await start()).state.getState().work!;
  const waiting = [again.local.state.getState().writes.length];
  await again.syncer.sync();
  const { writes, records } = again.local.state.getState();
  const packed = JSON.stringify(packRows('suppliers', records.all('suppliers')));
  return {
    outcomes,
    waiting: [...waiting, writes.length],
    entries: records.all('collections'),
    suppliers: unpackRows('suppliers', JSON.parse(packed)),
    zipped: Array.from(gzipSync(strToU8(packed), { mtime: 0 })),
  };
}

export async function morning(transport, signIn) {
  const pushed = [];
  const listening = (request) => {
    pushed.push(...(request.body?.writes ?? []).map(({ path, body, madeAt }) => ({ path, body, madeAt })));
    return transport(request);
  };
  return { ...words(), sheets: await sheets(), ...(await shift(listening, signIn)), pushed };
}
