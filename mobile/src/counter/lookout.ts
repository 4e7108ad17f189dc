import type { Collection, Row, Supplier, Table } from '@dairy/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalStore } from '@/src/offline/localStore';
import type { RecordSet } from '@/src/offline/store/recordSet';
import type { Desk, DeskState } from './desk';
import { previousEntry } from './past';
import { reviewEntry, type Known, type Review } from './review';

/** All that the form shows. Each part of the screen picks what it needs, so a key press draws little. */
export interface FormView extends DeskState, Review, Pick<Known, 'suppliers' | 'active'> {
  /** The chosen supplier's entry before this one. */
  previous: Collection | undefined;
}

/** A table's rows, as the same array for as long as the table is unchanged. */
function rowsOf<T extends Table, Kept = Row<T>[]>(
  table: T,
  keep = (rows: Row<T>[]): Kept => rows as Kept,
): (records: RecordSet) => Kept {
  let last: { parts: unknown; kept: Kept } | undefined;
  return (records) => {
    const parts = records.parts[table];
    if (last?.parts !== parts) last = { parts, kept: keep(records.all(table)) };
    return last.kept;
  };
}

/** Holds what is typed against what the phone knows. */
export class Lookout {
  readonly state: StoreApi<FormView>;
  /** The entries of a date that is older than the cache, once the server has given them. */
  private olderEntries: readonly Collection[] = [];
  private readonly cards = rowsOf('rateCards');
  private readonly settings = rowsOf('measuring');
  private readonly people = rowsOf('suppliers', (suppliers: Supplier[]) => ({
    suppliers,
    active: suppliers.filter(({ archived }) => !archived),
  }));

  constructor(
    private readonly desk: Desk,
    private readonly local: LocalStore,
    private readonly fixing: boolean,
  ) {
    this.state = createStore(() => this.look());
  }

  /** Keeps `state` up to date until the function that it gives is called. */
  watch(): () => void {
    const refresh = (): void => this.state.setState(this.look());
    const stops = [
      this.desk.state.subscribe(refresh),
      this.local.state.subscribe((now, before) => now.records !== before.records && refresh()),
    ];
    refresh();
    return () => stops.forEach((stop) => stop());
  }

  setOlderEntries(entries: readonly Collection[]): void {
    this.olderEntries = entries;
    this.state.setState(this.look());
  }

  private look(): FormView {
    const { records, floor } = this.local.state.getState();
    const onDesk = this.desk.state.getState();
    const { date } = onDesk.typed;
    const people = this.people(records);
    const review = reviewEntry(onDesk.typed, {
      ...people,
      cards: this.cards(records),
      settings: this.settings(records),
      fixing: this.fixing,
      entriesOf: (supplierId) => [
        ...records.find('collections', { date, supplierId }),
        ...(date < floor ? this.olderEntries : []).filter((old) => old.date === date && old.supplierId === supplierId),
      ],
    });
    const { supplier, target, holder } = review;
    const previous =
      supplier && previousEntry(records, { supplierId: supplier.id, date, without: [target?.id, holder?.id] });
    return { ...onDesk, ...review, ...people, previous };
  }
}
