import { ITEM_KIND_NAMES, itemDetails, msg, showDay, showFarmers, showMoney, showRange, t } from '@dairy/domain';
import type { DayRange, ItemGroup } from '@dairy/domain';
import { showRupees, supplierName, type AreaRows, type AreaWrites, type Facts } from './kinds';

const groupFacts = ({ farmers, total, date }: ItemGroup & { date?: string }): Facts => [
  date && showDay(date),
  showFarmers(farmers),
  showRupees(total),
];

export const payingWrites = {
  addAccountItem: { title: msg('Item on a farmer’s account'), fix: 'ItemForm' },
  deleteAccountItem: { title: msg('Item removed or payment taken back') },
  addPerLitre: { title: msg('Bonus or deduction a litre'), facts: groupFacts },
  undoItemGroup: { title: msg('Items removed or payments taken back'), facts: groupFacts },
  openAccount: {
    title: msg('Opening balances'),
    facts: ({ supplierId, due, advance }: { supplierId: string; due?: string; advance?: string }, names) => [
      supplierName(names, supplierId),
      due && t('Due {{amount}}', { amount: showRupees(due) }),
      advance && t('Advance {{amount}}', { amount: showRupees(advance) }),
    ],
  },
  setBankDetails: { title: msg('Bank details') },
  closeBill: {
    title: msg('Bill closed'),
    facts: (bill: DayRange & { net: string }) => [showRange(bill), showRupees(bill.net)],
  },
  reopenBill: { title: msg('Bill reopened'), facts: () => [] },
  payBill: { title: msg('Farmers paid'), facts: groupFacts },
} satisfies AreaWrites;

export const payingRows: AreaRows = {
  accountItems: {
    icon: 'cash',
    facts: (item, names) => [
      supplierName(names, item.supplierId),
      showDay(item.date),
      [t(ITEM_KIND_NAMES[item.kind]), showMoney(item.amount)],
      itemDetails(item),
    ],
  },
  bankDetails: {
    icon: 'bank-outline',
    facts: ({ supplierId, holder, accountNumber, ifsc, upiId }, names) => [
      supplierId && supplierName(names, supplierId),
      [holder, accountNumber, ifsc, upiId],
    ],
  },
};
