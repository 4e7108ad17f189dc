import { FIRST_DAY } from '@dairy/domain';
import { useShallow } from 'zustand/react/shallow';
import { useLocal } from './useRecords';

/** Which of a new business's first steps are done. On a new phone that is not known until the first page has come. */
export function useFirstSteps(): Record<'isKnown' | 'suppliers' | 'rate' | 'entry', boolean> {
  return useLocal(
    useShallow(({ records, cursor, floor }) => ({
      isKnown: cursor !== null || records.find('suppliers', {}, 1).length > 0,
      suppliers: records.find('suppliers', {}, 1).length > 0,
      rate: records.find('rateCards', {}, 1).length > 0,
      // A phone that lacks older days belongs to a business that has some.
      entry: records.parts.collections.size > 0 || (cursor !== null && floor > FIRST_DAY),
    })),
  );
}
