import type { Change } from '@dairy/domain';

/** A row as queued writes leave it, with the last write that changed it and the one that made it. */
export type Overlay = Change & { writeId: string; makerId?: string };

const MOST_RECENT = 100;

/** The rows that queued writes have changed, by id. Deleted rows are here too. */
export class Overlays {
  constructor(
    private readonly older: ReadonlyMap<string, Overlay> = new Map(),
    private readonly recent = new Map<string, Overlay>(),
  ) {}

  /** A copy to change. Thousands may be waiting, so it shares all but the most recent. */
  copy(): Overlays {
    const { older, recent } = this;
    return recent.size < MOST_RECENT ? new Overlays(older, new Map(recent)) : new Overlays(this.all());
  }

  set(id: string, overlay: Overlay): void {
    this.recent.set(id, overlay);
  }

  get(id: string): Overlay | undefined {
    return this.recent.get(id) ?? this.older.get(id);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  values(): Iterable<Overlay> {
    return this.all().values();
  }

  private all(): Map<string, Overlay> {
    return new Map([...this.older, ...this.recent]);
  }
}
