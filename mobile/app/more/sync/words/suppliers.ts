import {
  MILK_TYPE_NAMES,
  msg,
  showEntries,
  showRange,
  showStart,
  showSupplier,
  showTerms,
  t,
  type DayRange,
} from '@dairy/domain';
import { showRupees, type AreaRows, type AreaWrites } from './kinds';

export const supplierWrites = {
  addSupplier: { title: msg('New supplier'), fix: 'SupplierForm' },
  editSupplier: { title: msg('Supplier changed'), fix: 'SupplierForm' },
  deleteSupplier: { title: msg('Supplier deleted') },
  addRateCard: { title: msg('New milk rate'), fix: 'RateCardForm' },
  repriceCollections: {
    title: msg('Entries re-priced'),
    fix: 'Reprice',
    facts: (plan: DayRange & { entries: number; difference: string }) => [
      showRange(plan),
      showEntries(plan.entries),
      t('difference {{amount}}', { amount: showRupees(plan.difference) }),
    ],
  },
} satisfies AreaWrites;

export const supplierRows: AreaRows = {
  suppliers: {
    icon: 'cow',
    facts: (supplier) => [
      showSupplier(supplier),
      t(MILK_TYPE_NAMES[supplier.milkType]),
      supplier.phone,
      supplier.archived && t('Archived'),
    ],
  },
  rateCards: {
    icon: 'tag-outline',
    facts: (card) => [t(MILK_TYPE_NAMES[card.milkType]), showStart(card), ...Object.values(showTerms(card))],
  },
};
