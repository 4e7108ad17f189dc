import type { ApiRow, DayRange, Shift } from '@dairy/domain';
import type { Fixing } from '@/src/hooks/useWriteForm';

export type CollectionParams = {
  CollectionHome: undefined;
  /** `basis` is the entry itself, where it is older than the cache. */
  EntryForm: (Fixing & { entryId?: string; basis?: ApiRow; supplierId?: string; shift?: Shift }) | undefined;
  EntryDetail: { entryId: string; basis?: ApiRow };
  DeletedEntries: undefined;
  Statement: { supplierId: string; range: DayRange };
};
