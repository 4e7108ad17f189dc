import {
  MILK_TYPE_NAMES,
  msg,
  showMoney,
  showRange,
  showStart,
  showSupplier,
  showTerms,
  t,
  toWhole,
  type DayRange,
} from '@dairy/domain';
import type { AreaRows, AreaWrites } from './kinds';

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
      t('{{count}} entries', { count: plan.entries, one: '{{count}} entry' }),
      t('difference {{amount}}', { amount: showMoney(toWhole(plan.difference, 2)) }),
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
