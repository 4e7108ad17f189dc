import { restoreNotice, type Phrase } from '@dairy/domain';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { parseStored, readKey, type KeyValueStore } from '@/src/services/storage';

const params = z.record(z.string(), z.union([z.string(), z.number()]));

const storedStatus = z.object({
  lastSyncAt: z.number().nullable(),
  /** Every failed sync so far. */
  failures: z.int(),
  /** Why the last sync failed, as a text for `t`. Null after a good one. */
  problem: z.string().nullable(),
  /** Which of the two must be updated before they can sync. */
  outdated: z.enum(['app', 'server']).nullable().default(null),
  restore: restoreNotice.nullable().default(null),
  /** Things that the server did differently, such as a new supplier number. They stay until dismissed. */
  notices: z.array(z.object({ id: z.string(), text: z.string(), params: params.optional() })),
});

export type SyncStatus = z.infer<typeof storedStatus> & { syncing: boolean };

/** How syncing is going. It is kept across restarts where storage allows, but nothing depends on that. */
export class Status {
  readonly state: StoreApi<SyncStatus> = createStore<SyncStatus>(() => ({
    lastSyncAt: null,
    failures: 0,
    problem: null,
    outdated: null,
    restore: null,
    notices: [],
    syncing: false,
  }));
  private readonly key: string;

  constructor(
    private readonly store: KeyValueStore,
    scope: string,
  ) {
    this.key = `${scope}status`;
  }

  async load(): Promise<void> {
    this.state.setState(parseStored(storedStatus, await readKey(this.store, this.key).catch(() => null)) ?? {});
  }

  async change(changes: Partial<SyncStatus>): Promise<void> {
    this.state.setState(changes);
    await this.store.setItem(this.key, JSON.stringify(this.state.getState())).catch(() => undefined);
  }

  notify(id: string, said: Phrase): Promise<void> {
    return this.change({ notices: [...this.without(id), { id, ...said }] });
  }

  dismiss(id: string): Promise<void> {
    return this.change({ notices: this.without(id) });
  }

  private without(id: string): SyncStatus['notices'] {
    return this.state.getState().notices.filter((notice) => notice.id !== id);
  }
}
