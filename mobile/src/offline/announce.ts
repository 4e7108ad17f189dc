import { shiftDay, takingTurns, type StockAlert } from '@dairy/domain';
import pickBy from 'lodash/pickBy';
import { z } from 'zod';
import type { Books } from './books';
import { parseStored, readKey } from './keys';

/** An older alert is listed but not announced, which keeps the stored note small. */
const NEWS_DAYS = 7;

/** Alerts dated before `from` are old news. `told` gives the date of each later one that this phone has dealt with. */
const storedNote = z.object({ from: z.string(), told: z.record(z.string(), z.string()) });

interface Announcer {
  list(): StockAlert[];
  notifyOwners(alert: StockAlert): Promise<void>;
}

/** Announces each alert once, until stopped. The server's copy of an alert raised here has the same id. */
export function announceAlerts(books: Books, channel: Announcer): () => void {
  const key = `${books.scope}alerts`;
  const inTurn = takingTurns();

  async function catchUp(): Promise<void> {
    if (books.state.getState().cursor === null) return;
    const note = parseStored(storedNote, await readKey(books.store, key));
    const oldest = shiftDay(books.today, -NEWS_DAYS);
    const from = note ? (note.from > oldest ? note.from : oldest) : books.today;
    const fresh = channel.list().filter(({ id, date }) => date >= from && !note?.told[id]);
    if (note && fresh.length === 0) return;
    const told = pickBy(note?.told, (date) => date >= from);
    for (const { id, date } of fresh) told[id] = date;
    await books.store.setItem(key, JSON.stringify({ from, told }));
    // With no note the phone is new, and what its first sync brought is history.
    if (note) for (const alert of fresh) await channel.notifyOwners(alert);
  }

  // If storage fails, the next change tries again.
  const check = (): void => void inTurn(catchUp).catch(() => undefined);
  check();
  return books.state.subscribe((state, before) => {
    if (state.ledger.parts.alerts !== before.ledger.parts.alerts || !state.cursor !== !before.cursor) check();
  });
}
