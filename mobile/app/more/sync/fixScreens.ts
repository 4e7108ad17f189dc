import type { Mutation } from '@dairy/domain';
import type { ScreenName } from '@/app/params';

/** The form that "Fix" opens for each kind of refused write. It gets the write's id as `fixId`. */
export const fixScreens: Partial<Record<Mutation, ScreenName>> = {
  addCollection: 'EntryForm',
  editCollection: 'EntryForm',

  addSupplier: 'SupplierForm',
  editSupplier: 'SupplierForm',

  addRateCard: 'RateCardForm',
  repriceCollections: 'Reprice',
};
