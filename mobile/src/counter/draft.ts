import { dayField, MEASURED, MILK_TYPES, rowSchemas, SHIFTS, t } from '@dairy/domain';
import debounce from 'lodash/debounce';
import { z } from 'zod';
import type { LocalStore } from '@/src/offline/localStore';
import { parseStored, readKey } from '@/src/services/storage';
import { Desk, type DeskState } from './desk';
import { blankEntry, hasReadings, isBlank, isOvertaken, type Typed } from './typed';

const shiftSlot = z.object({ date: dayField, shift: z.enum(SHIFTS) });
const storedDraft = z.array(
  shiftSlot.extend({
    id: z.string(),
    supplier: z.string(),
    supplierId: z.string().nullable(),
    litres: z.string(),
    fatPct: z.string(),
    snfPct: z.string(),
    clr: z.string().default(''),
    rateOverride: z.string(),
    addsCan: z.boolean().optional(),
    milkType: z.enum(MILK_TYPES).optional(),
    measured: z.enum(MEASURED).optional(),
    setIn: shiftSlot.nullable(),
    keptIn: shiftSlot.nullable(),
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

/** A shift that was chosen against the clock is kept too, as an entry with nothing typed. */
function worthKeeping({ typed, aside }: DeskState): Typed[] {
  if (hasReadings(typed)) return [typed, ...aside];
  const isChosen = typed.setIn && typed.setIn.shift !== typed.shift;
  return isChosen ? [{ ...blankEntry(typed, typed.setIn), id: '' }, ...aside] : aside;
}

function openCounter(local: LocalStore): Counter {
  const desk = new Desk(local.now);
  const key = `${local.scope}draft`;
  const nothing = '[]';
  let stored = nothing;

  const store = debounce(() => {
    const text = JSON.stringify(z.encode(storedDraft, worthKeeping(desk.state.getState())));
    if (text === stored) return;
    stored = text;
    // A draft is a courtesy. A disk that fails is reported by the save itself.
    (text === nothing ? local.store.multiRemove([key]) : local.store.setItem(key, text)).catch(() => (stored = ''));
  }, PAUSE_MS);

  void readKey(local.store, key)
    .catch(() => null)
    .then((text) => {
      stored = text ?? nothing;
      for (const typed of parseStored(storedDraft, text) ?? []) {
        if (hasReadings(typed)) {
          if (!wasSaved(local, typed))
            desk.giveBack({ ...typed, note: t('This was being typed when the app closed.') });
        } else if (isBlank(desk.typed) && !isOvertaken(typed, desk.clock)) desk.chooseShiftSlot({ shift: typed.shift });
      }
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
