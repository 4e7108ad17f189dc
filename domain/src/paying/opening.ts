// The columns of a supplier list that only the owner brings in: bank details and opening balances.
import type { Day } from '../dates';
import { msg, t } from '../language/translate';
import { readTyped, showMoney } from '../numbers';
import { parseInput } from '../refusal';
import { headings, NUMBER_WORD, type ListColumns } from '../sheets/columns';
import { digitsCell, planned, type PlannedWrite, type RowPlan } from '../sheets/list';
import { SheetFault } from '../sheets/sheet';
import { openingInput } from '../writes/accountItems';
import { bankInput } from '../writes/bankDetails';
import type { Account, BankDetails } from './accounts';

export type MoneyKey = 'holder' | 'accountNumber' | 'ifsc' | 'upiId' | 'advance' | 'instalment' | 'due';

// Not translated: these are matched against the headings in a file.
const [ACCOUNT, OPENING, RUPEES] = [
  '(?:bank|बैंक)?(?:account|acct?|ac|खाता)',
  '(?:opening|op|old|पिछला|पुराना|प्रारंभिक)',
  '(?:amount|amt|rs|राशि)?',
];

// Not translated: these are matched against the headings in a file.
export const MONEY_COLUMNS: ListColumns<MoneyKey> = {
  holder: {
    label: msg('Account holder'),
    headings: headings(
      `${ACCOUNT}(?:holders?|धारक)(?:name|कानाम)?|${ACCOUNT}name|beneficiary(?:name)?|name(?:in|asper)bank`,
    ),
  },
  accountNumber: { label: msg('Account number'), headings: headings(`${ACCOUNT}${NUMBER_WORD}?`) },
  ifsc: { label: msg('IFSC'), headings: headings('(?:bank)?(?:ifsc?|आईएफएससी)(?:code|कोड)?') },
  upiId: { label: msg('UPI ID'), headings: headings('(?:upi|यूपीआई)(?:id|आईडी)?|vpa') },
  advance: {
    label: msg('Opening advance'),
    headings: headings(`${OPENING}?(?:advances?|adv|loan|अग्रिम|एडवांस|पेशगी)(?:left|balance|बाकी)?${RUPEES}`),
  },
  instalment: { label: msg('Instalment'), headings: headings(`(?:install?ment|किस्त|किश्त)${RUPEES}`) },
  // A bare "Balance" could be either side's, so the user has to match that one.
  due: {
    label: msg('Opening due'),
    headings: headings(`${OPENING}?(?:dues?|payable|देय)${RUPEES}`, `${OPENING}(?:balance|बकाया)`),
  },
};

/** `₹5,000`, `Rs. 5000/-`, or nothing for a blank or a dash. */
const rupeesIn = (cell: string): string | undefined =>
  readTyped(cell.replace(/₹|rs\.?|\/-$|\s|^[-–—]+$|^nil$/gi, '')) || undefined;

interface Known {
  accounts: readonly Account[];
  bankDetails: readonly BankDetails[];
  today: Day;
  newId(): string;
}

/** Plans those cells, row by row, for one reading of a list. What a farmer has already is left as it is. */
export function moneyPlanner({
  accounts,
  bankDetails,
  today,
  newId,
}: Known): (cells: Record<MoneyKey, string>, supplierId: string) => Pick<RowPlan, 'writes' | 'note'> {
  const opened = new Set(accounts.filter((account) => account.opened).map(({ supplierId }) => supplierId));
  const banked = new Map(bankDetails.map(({ supplierId, accountNumber }) => [supplierId, accountNumber]));
  const listed = new Map<string, string>();

  return (cells, supplierId) => {
    if (!Object.keys(MONEY_COLUMNS).some((key) => cells[key as MoneyKey])) return { writes: [] };
    const bank = {
      holder: cells.holder,
      accountNumber: digitsCell(cells.accountNumber),
      ifsc: digitsCell(cells.ifsc),
      upiId: digitsCell(cells.upiId),
    };
    const { accountNumber, ifsc, upiId } = parseInput(bankInput, bank);
    const instalment = rupeesIn(cells.instalment);
    const sums = {
      due: rupeesIn(cells.due),
      advance: rupeesIn(cells.advance),
      instalment: Number(instalment) === 0 ? null : instalment,
    };
    const { due, advance } = parseInput(openingInput, sums);
    const [writes, notes]: [PlannedWrite[], string[]] = [[], []];

    if ((due || advance) && !opened.has(supplierId)) {
      const earlier = listed.get(supplierId);
      if (earlier && earlier !== `${due} ${advance}`)
        throw new SheetFault(msg('This farmer’s other row has other balances. Add them together on one row.'));
      listed.set(supplierId, `${due} ${advance}`);
      if (earlier) notes.push(t('The balances are taken once, from the farmer’s other row.'));
      else {
        writes.push(planned('openAccount', { supplierId, date: today, ...sums }));
        if (advance) notes.push(t('Advance {{amount}}', { amount: showMoney(advance) }));
        if (due > 0) notes.push(t('You owe them {{amount}}', { amount: showMoney(due) }));
        if (due < 0) notes.push(t('They owe you {{amount}}', { amount: showMoney(-due) }));
      }
    }
    if ((accountNumber || upiId) && !banked.has(supplierId)) {
      banked.set(supplierId, accountNumber);
      const details = { ...bank, ifsc: accountNumber && ifsc };
      writes.push(planned('setBankDetails', { id: newId(), supplierId, replaces: null, ...details }));
      notes.push([accountNumber, accountNumber && ifsc, upiId].filter(Boolean).join(' '));
    } else if (accountNumber && accountNumber !== banked.get(supplierId)) {
      notes.push(t('The bank details in the app differ, and are kept.'));
    }
    return { writes, note: notes.join(' · ') };
  };
}
