// The Add form's behaviour, with no screen. Operators type without looking up, so whatever is refused or asked *stops*
// the form: it buzzes, the keyboard closes, and keys do nothing until somebody touches it. Otherwise the next farmer's
// digits would correct this farmer's entry.
import {
  cardForEntry,
  entryBody,
  reasonOf,
  t,
  typedNumber,
  type Collection,
  type Refused,
  type ShiftSlot,
  type Supplier,
} from '@dairy/domain';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import { createStore } from 'zustand/vanilla';
import type { LocalStore } from '@/src/offline/localStore';
import { nextId } from '@/src/services/ids';
import type { DeskState } from './desk';
import type { Counter } from './draft';
import { Lookout, type FormView } from './lookout';
import { queriesFor } from './queries';
import type { Entry } from './review';
import { aimAt } from './start';
import { isBlank, isSameShiftSlot, needsShiftSlot, READING_FIELDS, readingsOf } from './typed';
import type { EntryField, Typed } from './typed';

/** What the form does to the phone. */
export interface Controls {
  /** At once, before the next key. */
  focus(field: EntryField): void;
  /** Once the screen shows what has just changed. */
  focusWhenDrawn(field: EntryField): void;
  /** Buzzes and closes the keyboard. */
  alarm(): void;
  tick(): void;
  say(text: string): void;
}

export interface Purpose {
  /** The refused write that saving replaces. */
  fixId?: string;
  /** Given for a form that saves one entry and leaves. Without it, the form serves a queue. */
  onSaved?: () => void;
}

export interface LastSave {
  entry: Collection;
  supplier: Supplier;
  /** What an edit replaced. */
  before: Collection | undefined;
  typed: Typed;
}

const NOT_AN_EDIT = { editing: null, addsCan: false, milkType: undefined, measured: undefined };

export class CounterForm {
  readonly desk: Counter['desk'];
  readonly lookout: Lookout;
  readonly lastSave = createStore<LastSave | null>(() => null);
  /** The questions about this entry that were answered yes. */
  private agreed: string[] = [];
  /** The field that Enter has left, until the cursor is seen to arrive in another. */
  private leaving: EntryField | undefined;
  private busy = false;
  private hasSaved = false;

  constructor(
    private readonly counter: Counter,
    private readonly local: LocalStore,
    private readonly controls: Controls,
    readonly purpose: Purpose = {},
  ) {
    this.desk = counter.desk;
    this.lookout = new Lookout(this.desk, local, !!purpose.fixId);
  }

  get view(): FormView {
    return this.lookout.state.getState();
  }

  /** The form works from now until the function that this gives is called. */
  open(): () => void {
    const stopWatching = this.lookout.watch();
    const stopListening = this.lookout.state.subscribe((now, before) => {
      if (now.fields !== before.fields && now.typed === before.typed)
        this.stop({ '': t('What the centre measures has changed. Look at the fields.') });
    });
    return () => [stopListening, stopWatching].forEach((stop) => stop());
  }

  /** The cursor has arrived in a field. After a stop, only a finger can have put it there. */
  touch(): void {
    this.leaving = undefined;
    if (this.view.stopped) this.desk.state.setState({ stopped: false, query: null });
  }

  type(field: EntryField, text: string): void {
    if (this.view.stopped) return;
    // On a busy phone a key can beat the cursor. The next figure would then lack its first digit.
    if (field === this.leaving) return this.stop({ '': t('A key was missed. Check what is typed.') });
    this.leaving = undefined;
    if (field === 'supplier') this.setSupplier(text, null);
    else this.desk.set({ [field]: text });
  }

  enter(field: EntryField): void {
    const { stopped, fields, supplier, typed, problems, errors } = this.view;
    if (stopped || (field === 'supplier' && !supplier && !typed.supplier.trim())) return;
    const next = field === 'rateOverride' ? undefined : fields[fields.indexOf(field) + 1];
    if (!next) return void this.save(field);
    if (field === 'supplier' && supplier) this.desk.set({ supplier: String(supplier.number), supplierId: supplier.id });
    else if (field === 'supplier' && typedNumber(typed.supplier) === undefined)
      return this.stop({ supplier: problems.supplier! });
    // The rest of this farmer's figures are still taken. The form stops at the end of them.
    else if (problems[field]) this.desk.setErrors({ ...errors, [field]: problems[field] });
    this.leaving = field;
    this.controls.focus(next);
  }

  choose({ id, number }: Pick<Supplier, 'id' | 'number'>): void {
    this.setSupplier(String(number), id);
    this.controls.focusWhenDrawn('litres');
  }

  /** In the queue, another shift or day means an entry of its own: the one that was being edited stays where it is. */
  chooseShiftSlot(changes: Partial<ShiftSlot>): void {
    const { typed } = this.desk;
    if (typed.editing && !this.purpose.onSaved && !isSameShiftSlot({ ...typed, ...changes }, typed.editing))
      this.desk.set(NOT_AN_EDIT);
    this.desk.chooseShiftSlot(changes);
  }

  clear(): void {
    this.desk.clear();
    this.controls.focusWhenDrawn('supplier');
  }

  editHolder(): void {
    const { holder, typed, fields } = this.view;
    if (!holder) return;
    const typedSoFar = pickBy(typed, (text, name) => READING_FIELDS.some((field) => field === name) && text !== '');
    // A reading that was typed just now is kept, though the old entry was measured in another way.
    const hasSecond = fields[3] && fields[3] in typedSoFar;
    const start = { ...readingsOf(holder), ...typedSoFar, ...(hasSecond && { measured: undefined }) };
    this.desk.set({ ...start, supplierId: holder.supplierId, editing: holder });
    this.controls.focusWhenDrawn('litres');
  }

  addCan(): void {
    const { holder, typed, fields } = this.view;
    if (!holder) return;
    this.desk.set({ supplierId: holder.supplierId, editing: holder, addsCan: true });
    const empty = fields.find((field) => !typed[field].trim());
    if (empty) this.controls.focusWhenDrawn(empty);
  }

  /** `from` is the field in which Enter was pressed. */
  async save(from?: EntryField): Promise<void> {
    const { typed, holder, target, entry, problems } = this.view;
    if (this.busy) return;
    // The second tap of a double tap finds the form already cleared.
    if (isBlank(typed) && this.hasSaved) return this.controls.focus('supplier');
    if (holder) return this.stop({ '': t('Not saved: this supplier already has an entry.') });
    if (!entry) return this.stop({ ...problems, '': t('Not saved. Tap what is wrong, and correct it.') });
    if (needsShiftSlot(typed, this.desk.clock))
      return this.stop({ '': t('Not saved yet: say which shift this is for.') });
    // Saving an entry as it stands must not mark it as edited.
    if (target && !this.purpose.fixId && isEqual(entryBody(entry), entryBody(target))) return this.finish(from);
    const queries = queriesFor(this.local.state.getState().records, entry, this.view);
    const query = queries.find(({ message }) => !this.agreed.includes(typed.id + message));
    return query ? this.stop({}, query) : this.store(entry, from);
  }

  async answer(yes: boolean): Promise<void> {
    const { query, typed } = this.view;
    if (!query) return;
    this.desk.state.setState({ stopped: false, query: null });
    if (!yes) return this.controls.focusWhenDrawn(query.field);
    this.agreed.push(typed.id + query.message);
    await this.save();
  }

  /** The entry that is being edited, and the one in the slot that it was moved to, exchange their figures. */
  async swap(): Promise<void> {
    const { target, holder } = this.view;
    if (!target || !holder) return;
    const cards = this.local.state.getState().records.all('rateCards');
    const [rateCardId, otherCardId] = [target, holder].map((entry) => cardForEntry(cards, entry, entry)?.id);
    const body = { ifRev: target.rev, otherId: holder.id, otherRev: holder.rev, rateCardId, otherCardId };
    const saved = await this.local.save('swapCollections', body, { targetId: target.id });
    if (!saved.ok) return this.stop({ '': reasonOf(saved.error) });
    this.lastSave.setState(null);
    this.finish();
    this.controls.say(t('The two entries are swapped'));
  }

  async undo(): Promise<void> {
    const last = this.lastSave.getState();
    if (!last) return;
    const { entry, before } = last;
    const undone = await (before
      ? this.local.save('editCollection', { ...entryBody(before), ifRev: entry.rev }, aimAt(this.local, entry))
      : this.local.save('deleteCollection', { ifRev: entry.rev }, aimAt(this.local, entry)));
    if (!undone.ok) return this.stop({ '': reasonOf(undone.error) });
    this.lastSave.setState(null);
    if (before) this.controls.say(t('The old values are back'));
    else this.desk.giveBack({ ...last.typed, id: nextId(), note: t('Undone. Correct it, or clear it.') });
    this.controls.focusWhenDrawn('supplier');
  }

  /** The phone's clock has jumped, and the user is being asked what day it is. */
  stopForDate(): void {
    this.stop({ '': t('Nothing can be saved until you give today’s date.') });
  }

  /** An untouched form moves to the true day, and a half-typed one asks. */
  resumeWithDate(): void {
    this.desk.set({});
    if (isBlank(this.desk.typed)) this.controls.focusWhenDrawn('supplier');
  }

  /** A can that turns out to be somebody else's leaves the first farmer's entry alone. */
  private setSupplier(supplier: string, supplierId: string | null): void {
    const { addsCan, editing } = this.desk.typed;
    this.desk.set({ supplier, supplierId, ...(addsCan && supplierId !== editing?.supplierId && NOT_AN_EDIT) });
  }

  private stop(errors: DeskState['errors'], query: DeskState['query'] = null): void {
    this.leaving = undefined;
    this.desk.state.setState({ errors, query, stopped: true });
    this.controls.alarm();
  }

  /** Leaves, or makes ready for the next farmer. */
  private finish(from?: EntryField): void {
    this.agreed = [];
    if (this.purpose.onSaved) return this.purpose.onSaved();
    this.desk.clear();
    this.leaving = from;
    this.controls.focus('supplier');
  }

  private async store(entry: Entry, from?: EntryField): Promise<void> {
    const { local, purpose } = this;
    const { supplier, target } = this.view;
    const typed = { ...this.view.typed, supplierId: entry.supplierId };
    this.hasSaved = true;
    // A queue's form clears before the disk answers, so that the next farmer's digits never land in this entry.
    if (purpose.onSaved) this.busy = true;
    else this.finish(from);
    const [body, replaces] = [entryBody(entry), purpose.fixId];
    const saved = await (target
      ? local.save('editCollection', { ...body, ifRev: target.rev }, { ...aimAt(local, target), replaces })
      : local.save('addCollection', { ...body, id: typed.id }, { replaces }));
    if (saved.ok) {
      this.controls.tick();
      this.lastSave.setState({ entry: saved.result, supplier: supplier!, before: target, typed });
    } else this.takeBack(typed, saved.error);
    this.counter.flush();
    if (saved.ok) purpose.onSaved?.();
  }

  private takeBack(typed: Typed, error: Refused['error']): void {
    const { records } = this.local.state.getState();
    const errors = { '': reasonOf(error) };
    // After a conflict the form shows the other person's values as the old ones, and a second Save replaces those.
    const newer = error.code === 'changed' && typed.editing && records.get('collections', typed.editing.id);
    const again = { ...typed, editing: newer || typed.editing };
    this.busy = false;
    if (this.purpose.onSaved) this.desk.state.setState({ typed: again });
    this.stop(this.purpose.onSaved || this.desk.giveBack(again, errors) ? errors : {});
  }
}
