import { msg, showDay, showMoney, showPercent, showQuantity, t } from '@dairy/domain';
import { supplierName, type AreaRows, type AreaWrites } from './kinds';

export const entryWrites = {
  addCollection: { title: msg('Milk entry'), fix: 'EntryForm' },
  editCollection: { title: msg('Entry edited'), fix: 'EntryForm' },
  deleteCollection: { title: msg('Entry deleted') },
} satisfies AreaWrites;

export const entryRows: AreaRows = {
  collections: {
    icon: 'water-outline',
    facts: ({ supplierId, date, shift, litres, fatPct, snfPct, amount, rate }, names) => [
      supplierName(names, supplierId),
      shift === 'morning' ? t('{{day}} morning', { day: showDay(date) }) : t('{{day}} evening', { day: showDay(date) }),
      [
        showQuantity(litres),
        t('fat {{fat}}', { fat: showPercent(fatPct) }),
        snfPct !== null && t('SNF {{snf}}', { snf: showPercent(snfPct) }),
      ],
      t('{{amount}} at {{rate}}', { amount: showMoney(amount), rate: showMoney(rate) }),
    ],
  },
};
