import { dayField, rowSchemas, SHIFTS } from '@dairy/domain';
import debounce from 'lodash/debounce';
import { z } from 'zod';
import type { LocalStore } from '@/src/offline/localStore';
import { parseStored, readKey } from '@/src/offline/store/keys';
import { Desk } from './desk';
import { hasReadings, type Typed } from './typed';

const turn = z.object({ date: dayField, shift: z.enum(SHIFTS) });
const storedDraft = z.array(
  turn.extend({
    id: z.string(),
    supplier: z.string(),
    supplierId: z.string().nullable(),
    litres: z.string(),
    fatPct: z.string(),
    snfPct: z.string(),
    rateOverride: z.string(),
    setIn: turn.nullable(),
    keptIn: turn.nullable(),
    editing: rowSchemas.collections.nullable(),
  }),
) as unknown as z.ZodType<Typed[]>;

const PAUSE_MS = 300;

export interface Counter {
  desk: Desk;
  /** Stores the draft now, not at the next pause in typing. */
  flush(): void;
}

/** The app may have been killed after the entry was stored and before its draft was removed. */
function wasSaved(local: LocalStore, { id, editing }: Typed): boolean {
  const { records, writes } = local.state.getState();
  if (!editing) return writes.some(({ payload }) => payload.id === id) || !!records.get('collections', id);
  const entry = records.get('collections', editing.id);
  return !!entry && entry.rev > editing.rev && entry.changedBy === local.actor.memberId;
}

function openCounter(local: LocalStore): Counter {
  const desk = new Desk(local.now);
  const key = `${local.scope}draft`;
  const nothing = '[]';
  let stored = nothing;

  const store = debounce(() => {
    const { typed, aside } = desk.state.getState();
    const text = JSON.stringify(z.encode(storedDraft, [typed, ...aside].filter(hasReadings)));
    if (text === stored) return;
    stored = text;
    // A draft is a courtesy. A disk that fails is reported by the save itself.
    (text === nothing ? local.store.multiRemove([key]) : local.store.setItem(key, text)).catch(() => (stored = ''));
  }, PAUSE_MS);

  void readKey(local.store, key)
    .catch(() => null)
    .then((text) => {
      stored = text ?? nothing;
      for (const typed of parseStored(storedDraft, text) ?? [])
        if (!wasSaved(local, typed)) desk.giveBack({ ...typed, note: 'This was being typed when the app closed.' });
      desk.state.subscribe(() => store());
      store();
    });
  return { desk, flush: () => store.flush() };
}

const counters = new WeakMap<LocalStore, Counter>();

/** The one desk of this store, whichever tab opens it. What is half typed on it survives an app kill. */
export function counterOf(local: LocalStore): Counter {
  if (!counters.has(local)) counters.set(local, openCounter(local));
  return counters.get(local)!;
}
