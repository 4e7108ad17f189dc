import type { Instant, ShiftSlot } from '@dairy/domain';
import omit from 'lodash/omit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Query } from './queries';
import { blankEntry, hasReadings, isBlank, isOvertaken, shiftSlotAt, type Typed } from './typed';

export interface DeskState {
  typed: Typed;
  /** By field. The key `''` holds a failure that belongs to none. */
  errors: Record<string, string>;
  /** Something was refused or asked. Keys do nothing until the user touches the form. */
  stopped: boolean;
  /** What Save waits to hear. */
  query: Query | null;
  /** Entries that were not saved, and could not go back in the form because the next farmer was in it. */
  aside: Typed[];
}

const CALM = { errors: {}, stopped: false, query: null };

/** What is typed at the counter. It lives outside React, so that each key press sees the one before it. */
export class Desk {
  readonly state: StoreApi<DeskState>;

  constructor(
    private readonly now: () => Instant,
    typed: Typed = blankEntry(shiftSlotAt(now()), shiftSlotAt(now())),
  ) {
    this.state = createStore<DeskState>(() => ({ typed, aside: [], ...CALM }));
  }

  get typed(): Typed {
    return this.state.getState().typed;
  }

  get clock(): ShiftSlot {
    return shiftSlotAt(this.now());
  }

  set(changes: Partial<Typed>): void {
    this.followClock();
    this.state.setState(({ typed, errors }) => ({
      typed: { ...typed, ...changes },
      ...CALM,
      errors: omit(errors, ['', ...Object.keys(changes)]),
    }));
  }

  setErrors(errors: DeskState['errors']): void {
    this.state.setState({ errors });
  }

  /** The choice holds for the farmers who follow. A past date holds even when noon or midnight passes. */
  chooseShiftSlot(changes: Partial<ShiftSlot>): void {
    this.followClock();
    const { clock, typed } = this;
    const { date, shift } = { ...typed, ...changes };
    // An edit only moves its own entry, and a new shift on an ended day leaves the day still to be asked about.
    const leavesClock = typed.editing || (!changes.date && date !== clock.date);
    this.set({ date, shift, ...(!leavesClock && { setIn: date === clock.date ? clock : null }) });
  }

  /** Only an untouched form moves on by itself. */
  followClock(): void {
    const { clock, typed } = this;
    if (isBlank(typed) && isOvertaken(typed, clock))
      this.state.setState({ typed: blankEntry(clock, clock), errors: {} });
  }

  /** Ready for the next farmer. */
  clear(): void {
    const { typed } = this;
    this.state.setState({ typed: blankEntry(typed.editing ?? typed, typed.setIn), ...CALM });
    this.followClock();
  }

  /** As a form opens. A shift that was chosen for today still holds, and a past date does not. */
  begin(): void {
    const { clock, typed } = this;
    if (hasReadings(typed)) return;
    const isCurrent = typed.setIn && !isOvertaken(typed, clock);
    this.state.setState({ typed: blankEntry(isCurrent ? typed : clock, clock), ...CALM });
  }

  /** Makes room for another farmer without losing what is half typed. */
  setAside(): void {
    const { typed } = this;
    if (!hasReadings(typed)) return;
    this.clear();
    this.state.setState(({ aside }) => ({ aside: [...aside, typed] }));
  }

  /** Puts an unsaved entry back in the form, or aside if that would overwrite another. True if it is in the form. */
  giveBack(typed: Typed, errors: DeskState['errors'] = {}): boolean {
    const fits = isBlank(this.typed);
    const note = Object.values(errors)[0] ?? typed.note;
    this.state.setState(({ aside }) => (fits ? { typed, errors } : { aside: [...aside, { ...typed, note }] }));
    return fits;
  }

  /** Changes places with what is in the form. */
  bringBack(id: string): void {
    this.setAside();
    this.state.setState(({ typed, aside }) => ({
      typed: aside.find((other) => other.id === id) ?? typed,
      ...CALM,
      aside: aside.filter((other) => other.id !== id),
    }));
  }
}
