import { msg, t } from '../language/translate';
import { showMoney, showQuantity } from '../numbers';
import type { AccountItem, ItemKind, PayoutMethod } from './accounts';

export const ITEM_KIND_NAMES: Record<ItemKind, string> = {
  advance: msg('Advance'),
  deduction: msg('Deduction'),
  bonus: msg('Bonus'),
  repayment: msg('Repayment'),
  payment: msg('Payment'),
  opening: msg('Opening due'),
};

export const PAYOUT_METHOD_NAMES: Record<PayoutMethod, string> = {
  cash: msg('Cash'),
  upi: msg('UPI'),
  bank: msg('Bank'),
};

export const FIGURE_NAMES = {
  milk: msg('Milk'),
  corrections: msg('Corrections'),
  bonus: msg('Bonus'),
  deductions: msg('Deductions'),
  broughtForward: msg('Brought forward'),
  recovered: msg('Advance recovered'),
  net: msg('Net'),
  payable: msg('Payable'),
  advanceLeft: msg('Advance left'),
};

/** What there is to say of an item beside its kind, date and amount. */
export function itemDetails({ note, litres, perLitre, instalment, method }: AccountItem): string {
  return [
    note,
    litres && perLitre && `${showQuantity(litres)} × ${showMoney(perLitre)}`,
    instalment && t('{{amount}} a bill', { amount: showMoney(instalment) }),
    method && t(PAYOUT_METHOD_NAMES[method]),
  ]
    .filter(Boolean)
    .join(' · ');
}
