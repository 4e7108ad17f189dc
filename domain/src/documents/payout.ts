import sortBy from 'lodash/sortBy';
import type { SupplierLabel } from '../counter';
import type { DayRange } from '../dates';
import { sumOf } from '../figures';
import { t } from '../language/translate';
import { showGrouped, showMoney, showQuantity, type Paise } from '../numbers';
import type { AccountItem, BankDetails } from '../paying/accounts';
import { totalsOf, type BillFigures } from '../paying/bill';
import type { NamedLine } from '../paying/statements';
import { FIGURE_NAMES } from '../paying/words';
import { figure, type TableRows } from '../sheets/write';
import type { DocumentHeading } from './heading';
import { columnsOf, pageHtml } from './page';

/** A bill's line, with what is handed over. */
export type Payout = NamedLine & { toPay: Paise };

type Payee = SupplierLabel & { supplierId: string; linked: string[] };

/** The lines with these sums, which are dues or payments. Whoever has a sum and no line is listed too. */
export function payoutsOf(
  lines: readonly NamedLine[],
  farmers: readonly Payee[],
  sums: readonly { supplierId: string; amount: Paise }[],
): Payout[] {
  const billed = new Set(lines.map(({ supplierId }) => supplierId));
  const now = new Map(farmers.flatMap((farmer) => [farmer.supplierId, ...farmer.linked].map((id) => [id, farmer])));
  const toPay = new Map<string, Paise>();
  for (const { supplierId, amount } of sums) {
    const payee = billed.has(supplierId) ? supplierId : (now.get(supplierId)?.supplierId ?? supplierId);
    toPay.set(payee, (toPay.get(payee) ?? 0) + amount);
  }
  const others = farmers.filter(({ supplierId }) => toPay.get(supplierId) && !billed.has(supplierId));
  return [...lines, ...others.map((farmer) => ({ ...farmer, ...totalsOf([]) }))].map((line) => ({
    ...line,
    linked: now.get(line.supplierId)?.linked ?? line.linked,
    toPay: toPay.get(line.supplierId) ?? 0,
  }));
}

/** An A4 list with a column to sign in. */
export function paymentSheetHtml(
  payouts: readonly Payout[],
  order: 'number' | 'village',
  heading: DocumentHeading,
  title: string,
): string {
  const totals = { ...totalsOf(payouts), toPay: sumOf(payouts, 'toPay') };
  const cells = ({ litres, milk, recovered, net, toPay }: BillFigures & { toPay: Paise }): string[] =>
    [litres, milk, net + recovered - milk, recovered, net, toPay].map(showGrouped);
  const village = ({ village }: Payout): string | undefined => village?.toLowerCase();
  return pageHtml(heading, {
    title,
    kind: t('Payment sheet'),
    tiles: [
      { label: t('Farmers'), value: String(payouts.length) },
      { label: t(FIGURE_NAMES.milk), value: showQuantity(totals.litres) },
      { label: t(FIGURE_NAMES.net), value: showMoney(totals.net) },
      { label: t('To pay'), value: showMoney(totals.toPay) },
    ],
    columns: [
      ...columnsOf('label', t('No.')),
      ...columnsOf('words', t('Farmer')),
      ...columnsOf(
        'figure',
        t('Litres'),
        t(FIGURE_NAMES.milk),
        t('Other'),
        t('Recovered'),
        t(FIGURE_NAMES.net),
        t('To pay'),
      ),
      ...columnsOf('signature', t('Signature')),
    ],
    rows: sortBy(payouts, order === 'village' ? [village, 'number'] : ['number']).map((payout) => [
      String(payout.number),
      [payout.name, payout.village].filter(Boolean).join(', '),
      ...cells(payout),
      '',
    ]),
    totals: ['', t('Total'), ...cells(totals), ''],
    footnote: t(
      'Sums are in rupees. “Other” is corrections, bonuses, deductions and what was brought forward. What is not paid now goes on the next bill.',
    ),
  });
}

/** Finds the bank account of a farmer, on their first record or else on another of theirs. */
export function bankFinder(
  details: readonly BankDetails[],
): (farmer: { supplierId: string; linked: readonly string[] }) => BankDetails | undefined {
  const accounts = new Map(details.filter(({ accountNumber }) => accountNumber).map((each) => [each.supplierId, each]));
  return ({ supplierId, linked }) => [supplierId, ...linked].map((id) => accounts.get(id)).find(Boolean);
}

/** Once some payments are marked as by bank, a farmer who was paid another way must not get a transfer as well. */
export function forBankSheet(
  payments: readonly AccountItem[],
  hasAccount: (supplierId: string) => boolean,
): readonly AccountItem[] {
  if (!payments.some(({ method }) => method === 'bank')) return payments;
  return payments.filter(({ method, supplierId }) => method === 'bank' || !hasAccount(supplierId));
}

// Not translated: banks take only plain letters and digits, and about 30 of them.
const narration = ({ to }: DayRange, { number }: Payout): string => `MILK ${number} TO ${to.replace(/-/g, '')}`;

/** The transfers, with nothing but their headings, so that a bank can read them; and the farmers to pay in cash. */
export function bankSheet(
  payouts: readonly Payout[],
  details: readonly BankDetails[],
  range: DayRange,
): { transfers: TableRows; cash: TableRows } {
  const accountOf = bankFinder(details);
  const own = details.find(({ supplierId }) => supplierId === null)?.accountNumber ?? null;
  const transfers: TableRows[number][] = [
    [t('Account holder'), t('Account number'), t('IFSC'), t('Amount'), t('Narration'), t('Debit account')],
  ];
  const cash: TableRows[number][] = [[t('No.'), t('Farmer'), t('Village'), t('Amount')]];
  for (const payout of payouts.filter(({ toPay }) => toPay > 0)) {
    const [bank, amount] = [accountOf(payout), figure(payout.toPay)];
    if (bank)
      transfers.push([
        bank.holder ?? payout.name,
        bank.accountNumber,
        bank.ifsc,
        amount,
        narration(range, payout),
        own,
      ]);
    else cash.push([payout.number, payout.name, payout.village, amount]);
  }
  return { transfers, cash };
}
