import {
  entryBody,
  habitRange,
  latestEntry,
  shiftAt,
  showSupplier,
  typedNumber,
  unusualValues,
  type Collection,
  type Supplier,
  type ShiftSlot,
} from '@dairy/domain';
import pickBy from 'lodash/pickBy';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { DeskState } from '@/src/counter/desk';
import type { Counter } from '@/src/counter/draft';
import { reviewEntry, type Review } from '@/src/counter/review';
import { aimAt } from '@/src/counter/start';
import { isBlank, needsShiftSlot, READING_FIELDS, readingsOf, type EntryField, type Typed } from '@/src/counter/typed';
import { confirm, toast, type Question } from '@/src/dialogs';
import { tick } from '@/src/platform/haptics';
import { nextId } from '@/src/services/ids';
import { useRange } from './useRange';
import { useCachedRange, useRows } from './useRecords';
import { useClock, useToday, useWork } from './useSession';
import { useWrite } from './useWrite';

export interface LastSave {
  entry: Collection;
  supplier: Supplier;
  /** What an edit replaced. */
  before: Collection | undefined;
  typed: Typed;
}

export interface CounterForm extends DeskState {
  review: Review;
  suppliers: Supplier[];
  /** The chosen supplier's entry before this one, within a week. */
  previous: Collection | undefined;
  /** The clock's shift, while the user has still to say which one this entry is for. */
  newShiftSlot: ShiftSlot | undefined;
  /** Set while the phone lacks the entries of the form's date. */
  incomplete: string | null;
  /** A store of its own, so that it draws only its own line. */
  lastSave: StoreApi<LastSave | null>;
  inputs: Map<EntryField, TextInput | null>;
  /** Where the cursor goes once the form is drawn, as a new object for each move. Without a field, the keyboard closes. */
  focus: { field?: EntryField };
  choose(supplier: Pick<Supplier, 'id' | 'number'>): void;
  /** Enter, in this field. */
  next(field: EntryField): void;
  editHolder(): void;
  clear(): void;
  save(): Promise<void>;
  undo(): Promise<void>;
}

interface Purpose {
  /** The refused write that saving replaces. */
  fixId?: string;
  /** Given for a form that saves one entry and leaves. Without it, the form serves a queue. */
  onSaved?: () => void;
}

const FIELDS: EntryField[] = ['supplier', ...READING_FIELDS];

export function useCounter({ desk, flush }: Counter, { fixId, onSaved }: Purpose): CounterForm {
  const { local } = useWork();
  const write = useWrite();
  const state = useStore(desk.state);
  const { typed } = state;
  const clock = { date: useToday(), shift: useClock(shiftAt) };
  const suppliers = useRows('suppliers');
  const cards = useRows('rateCards');
  // A blank form shows no entry, so storing the last farmer's need not draw it again.
  const isNeeded = useCallback(() => !isBlank(desk.typed), [desk]);
  const day = useRange('collections', { from: typed.date, to: typed.date }, { isNeeded });
  const recent = useCachedRange('collections', habitRange(typed.date), isNeeded);
  const [lastSave] = useState(() => createStore<LastSave | null>(() => null));
  const [inputs] = useState<CounterForm['inputs']>(() => new Map());
  const [focus, setFocus] = useState<CounterForm['focus']>({ field: onSaved ? undefined : 'supplier' });
  const busy = useRef(false);
  const hasSaved = useRef(false);
  useEffect(() => desk.followClock(), [desk, clock.date, clock.shift]);

  const known = { suppliers, cards, dayEntries: day.rows, fixing: !!fixId };
  const review = reviewEntry(typed, known);
  const supplierId = review.supplier?.id;
  const own = useMemo(() => recent.filter((entry) => entry.supplierId === supplierId), [recent, supplierId]);
  const earlier = own.filter(({ id }) => id !== review.target?.id && id !== review.holder?.id);

  function choose({ id, number }: Pick<Supplier, 'id' | 'number'>): void {
    desk.set({ supplier: String(number), supplierId: id });
    setFocus({ field: 'litres' });
  }

  function clear(): void {
    desk.clear();
    setFocus({ field: 'supplier' });
  }

  function next(field: EntryField): void {
    if (field === 'snfPct' || field === 'rateOverride') return void save();
    const text = desk.typed.supplier;
    const { supplier, problems } = reviewEntry(desk.typed, known);
    if (field === 'supplier' && supplier) return choose(supplier);
    if (field === 'supplier' && !text.trim()) return;
    const problem = problems[field];
    if (problem) desk.setErrors({ ...desk.state.getState().errors, [field]: problem });
    // A fault does not hold the cursor back: digits typed ahead would land in the wrong field. Only a name waits.
    if (field !== 'supplier' || typedNumber(text) !== undefined)
      inputs.get(FIELDS[FIELDS.indexOf(field) + 1]!)?.focus();
  }

  /** What to ask before saving, each with the field to go back to if the answer is no. */
  function questionsFor(
    now: Typed,
    { supplier, target, litres = 0, rateOverride, cardRate }: Review,
  ): [Question, EntryField][] {
    const questions: [Question, EntryField][] = [];
    if (supplier && target && target.supplierId !== supplier.id) {
      const from = suppliers.find(({ id }) => id === target.supplierId);
      const message = `It goes from ${from ? showSupplier(from) : 'its supplier'} to ${showSupplier(supplier)}.`;
      questions.push([{ title: 'Move this entry?', message, confirmLabel: 'Move' }, 'supplier']);
    }
    const isAsBefore = target?.litres === litres && target.rateOverride === rateOverride;
    const reading = { id: target?.id, supplierId: supplier?.id ?? '', shift: now.shift, litres, rateOverride };
    const doubt = !isAsBefore && unusualValues(reading, recent, cardRate);
    if (doubt) {
      const labels = { confirmLabel: 'Yes, it is right', cancelLabel: 'Correct it' };
      questions.push([{ title: 'Check this entry', message: doubt.question, ...labels }, doubt.field]);
    }
    return questions;
  }

  async function store(now: Typed, { supplier, target, body }: Review): Promise<void> {
    if (!onSaved) {
      // Moving the cursor first lets one render and one layout serve for both.
      inputs.get('supplier')?.focus();
      // The form clears before the disk answers, so that the next farmer's digits never land in this entry.
      clear();
    }
    hasSaved.current = true;
    const saved = await (target
      ? local.save('editCollection', { ...body, ifRev: target.rev }, { ...aimAt(local, target), replaces: fixId })
      : local.save('addCollection', { ...body, id: now.id }, { replaces: fixId }));
    if (saved.ok) {
      tick();
      lastSave.setState({ entry: saved.result, supplier: supplier!, before: target, typed: now });
    } else {
      const { code, field, message } = saved.error;
      const errors = { [FIELDS.find((name) => name === field) ?? '']: message };
      // After a conflict the form shows the other person's values as the old ones, and a second Save replaces those.
      const editing =
        (code === 'changed' && local.state.getState().records.get('collections', target!.id)) || now.editing;
      if (onSaved) desk.state.setState({ typed: { ...desk.typed, editing }, errors });
      else if (desk.giveBack({ ...now, editing }, errors)) setFocus({});
      if (onSaved) busy.current = false;
    }
    flush();
    if (saved.ok) onSaved?.();
  }

  async function save(): Promise<void> {
    const now = desk.typed;
    if (busy.current) return;
    // The second tap of a double tap finds the form already cleared.
    if (isBlank(now) && hasSaved.current) return setFocus({ field: 'supplier' });
    const checked = reviewEntry(now, known);
    if (checked.holder) return hold('Not saved: this supplier already has an entry.');
    if (Object.keys(checked.problems).length > 0) {
      desk.setErrors(checked.problems);
      return setFocus({ field: FIELDS.find((field) => field in checked.problems) });
    }
    if (needsShiftSlot(now, desk.clock)) return hold('Not saved yet: say which shift this is for.');
    // Saving an entry as it stands must not mark it as edited.
    if (checked.unchanged && !fixId) return onSaved ? onSaved() : clear();
    for (const [question, field] of questionsFor(now, checked)) {
      busy.current = true;
      const agreed = await confirm(question);
      busy.current = false;
      if (!agreed) return setFocus({ field });
    }
    busy.current = !!onSaved;
    await store({ ...now, supplierId: checked.body.supplierId }, checked);
  }

  /** The keyboard closes, so that the question is in sight and further keys change nothing. */
  function hold(message: string): void {
    desk.setErrors({ '': message });
    setFocus({});
  }

  function editHolder(): void {
    const { holder } = review;
    if (!holder) return;
    const typedSoFar = pickBy(desk.typed, (text, field) => FIELDS.includes(field as EntryField) && text !== '');
    desk.set({ ...readingsOf(holder), ...typedSoFar, supplierId: holder.supplierId, editing: holder });
    setFocus({ field: 'litres' });
  }

  async function undo(): Promise<void> {
    const last = lastSave.getState();
    if (!last) return;
    const { entry, before } = last;
    const undone = await (before
      ? write('editCollection', { ...entryBody(before), ifRev: entry.rev }, aimAt(local, entry))
      : write('deleteCollection', { ifRev: entry.rev }, aimAt(local, entry)));
    if (!undone) return;
    lastSave.setState(null);
    if (before) toast('The old values are back');
    else desk.giveBack({ ...last.typed, id: nextId(), note: 'Undone. Correct it, or clear it.' });
    setFocus({ field: 'supplier' });
  }

  return {
    ...state,
    review,
    suppliers,
    previous: supplierId ? latestEntry(earlier, supplierId) : undefined,
    newShiftSlot: needsShiftSlot(typed, clock) ? clock : undefined,
    incomplete: day.incomplete,
    lastSave,
    inputs,
    focus,
    choose,
    next,
    editHolder,
    clear,
    save,
    undo,
  };
}
