import { addDays, createMutex, type StockAlert } from '@dairy/domain';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import type { LocalStore } from './localStore';
import { parseStored, readKey } from '@/src/services/storage';

/** An older alert is listed but not announced, which keeps the stored note small. */
const NEWS_DAYS = 7;

/** Alerts dated before `from` are old news. `told` gives the date of each later one that this phone has dealt with. */
const storedNote = z.object({ from: z.string(), told: z.record(z.string(), z.string()) });

interface Announcer {
  list(): StockAlert[];
  notifyOwners(alert: StockAlert): Promise<void>;
}

/** Announces each alert once, until stopped. The server's copy of an alert raised here has the same id. */
export function announceAlerts(local: LocalStore, channel: Announcer): () => void {
  const key = `${local.scope}alerts`;
  const exclusively = createMutex();

  async function catchUp(): Promise<void> {
    if (local.state.getState().cursor === null) return;
    const note = parseStored(storedNote, await readKey(local.store, key));
    const oldest = addDays(local.today, -NEWS_DAYS);
    const from = note ? (note.from > oldest ? note.from : oldest) : local.today;
    const fresh = channel.list().filter(({ id, date }) => date >= from && !note?.told[id]);
    if (note && fresh.length === 0) return;
    const told = pickBy(note?.told, (date) => date >= from);
    for (const { id, date } of fresh) told[id] = date;
    await local.store.setItem(key, JSON.stringify({ from, told }));
    // With no note the phone is new, and what its first sync brought is history.
    if (note) for (const alert of fresh) await channel.notifyOwners(alert);
  }

  // If storage fails, the next change tries again.
  const check = (): void => void exclusively(catchUp).catch(() => undefined);
  check();
  return local.state.subscribe((state, before) => {
    if (state.records.parts.alerts !== before.records.parts.alerts || !state.cursor !== !before.cursor) check();
  });
}
