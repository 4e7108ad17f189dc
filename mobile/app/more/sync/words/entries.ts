import { MEASURED_NAMES, msg, showDay, showMoney, showPercent, showQuantity, showTyped, t } from '@dairy/domain';
import { supplierName, type AreaRows, type AreaWrites } from './kinds';

export const entryWrites = {
  addCollection: { title: msg('Milk entry'), fix: 'EntryForm' },
  editCollection: { title: msg('Entry edited'), fix: 'EntryForm' },
  deleteCollection: { title: msg('Entry deleted') },
  swapCollections: { title: msg('Two entries swapped') },
  setMeasuring: { title: msg('What is measured') },
} satisfies AreaWrites;

export const entryRows: AreaRows = {
  measuring: { icon: 'test-tube', facts: ({ reading }) => [t(MEASURED_NAMES[reading])] },
  collections: {
    icon: 'water-outline',
    facts: ({ supplierId, date, shift, litres, fatPct, snfPct, clr, amount, rate }, names) => [
      supplierName(names, supplierId),
      shift === 'morning' ? t('{{day}} morning', { day: showDay(date) }) : t('{{day}} evening', { day: showDay(date) }),
      [
        showQuantity(litres),
        t('fat {{fat}}', { fat: showPercent(fatPct) }),
        !!clr && t('CLR {{clr}}', { clr: showTyped(clr, 1) }),
        snfPct !== null && t('SNF {{snf}}', { snf: showPercent(snfPct) }),
      ],
      t('{{amount}} at {{rate}}', { amount: showMoney(amount), rate: showMoney(rate) }),
    ],
  },
};
