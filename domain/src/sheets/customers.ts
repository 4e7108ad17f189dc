import groupBy from 'lodash/groupBy';
import { typedNumber } from '../counter';
import { personKey } from '../farmers';
import { msg, phrase, t } from '../language/translate';
import { readTyped, showMoney, showQuantity, toWhole } from '../numbers';
import type { Customer, Member, Product } from '../tables';
import { mayDeliver } from '../writes/deliveries';
import { refusePartOfPiece } from '../writes/stock';
import { headings, nameColumn, NUMBER_WORD, PHONE_COLUMN, type ListColumns } from './columns';
import { digitsCell, listedId, phoneKey, planned, planRows, type ListRow, type RowFate } from './list';
import { excerpt, SheetFault } from './sheet';

export type CustomerKey = 'name' | 'phone' | 'address' | 'qty' | 'driver' | 'stop' | 'openingBalance';

export const CUSTOMER_COLUMNS: ListColumns<CustomerKey> = {
  name: nameColumn('customer|party|buyer|ग्राहक'),
  phone: PHONE_COLUMN,
  address: {
    label: msg('Address'),
    headings: headings(
      '(?:delivery|home|full)?(?:address|addr)|पता|पत्ता',
      `(?:house|flat|मकान|घर)${NUMBER_WORD}?|area|locality|village|मोहल्ला|गांव`,
    ),
  },
  qty: {
    label: msg('Standing quantity'),
    headings: headings(
      '(?:standing|daily)?(?:quantity|qty)|(?:standing|daily)order|standing|(?:रोज|दैनिक)?मात्रा',
      '(?:daily)?(?:milk|litres?|liters?|ltrs?)|दूध|लीटर',
    ),
  },
  driver: {
    label: msg('Usual driver'),
    headings: headings('(?:driver|rider|delivery(?:boy|man|staff))(?:name)?|ड्राइवर|चालक'),
  },
  stop: {
    label: msg('Stop number'),
    headings: headings(`(?:stop|स्टॉप|पडाव)${NUMBER_WORD}?|route(?:order|sequence)|sequence`),
  },
  openingBalance: {
    label: msg('Opening balance'),
    headings: headings(
      '(?:opening|previous|old)(?:balance|bal|dues?)?|(?:पिछला|पुराना|शुरुआती)(?:बकाया|शेष)',
      'balance|dues?|outstanding|बकाया|उधार|बाकी|शेष',
    ),
  },
};

const BESIDE_A_FIGURE = /₹|^rs\.?|\/-$|(?:dr|l|ltr?s?|litres?|liters?|लीटर)\.?$/gi;
/** How account books write money that a customer is ahead by: `200 Cr` or `(200)`. */
const IN_CREDIT = /^(.+?)\s*cr\.?$|^\((.+)\)$/i;

/** A figure without the ₹ or the unit beside it. Blank if it is none or zero. */
function figureCell(cell: string): string {
  // Only to tell "nil" or a dash: it would take the point of 1,250.50 for a mark between groups of digits.
  if (!digitsCell(cell)) return '';
  const figure = readTyped(
    cell
      .replace(BESIDE_A_FIGURE, '')
      .replace(IN_CREDIT, '-$1$2')
      .replace(/^[-−]\s*/, '-'),
  );
  return Number(figure) === 0 ? '' : figure;
}

const whoIs = ({ name, address }: Pick<Customer, 'name' | 'address'>): string => personKey({ name, village: address });

/** Stands in for a missing address, which a customer must have. */
const NO_ADDRESS = '—';

interface CustomerImport {
  customers: readonly Customer[];
  members: readonly Member[];
  /** What the standing quantities are of. */
  product: Product | undefined;
}

/** A customer who is here already keeps all that they have, and gains only a driver if they had none. */
export function planCustomers(
  rows: readonly ListRow<CustomerKey>[],
  { customers, members, product }: CustomerImport,
): RowFate[] {
  const known: Record<string, (Pick<Customer, 'phone'> & ({ row: number } | Customer))[]> = groupBy(customers, whoIs);
  const ids = new Set(customers.map(({ id }) => id));
  const drivers = groupBy(members.filter(mayDeliver), ({ name }) => personKey({ name }));
  return planRows(rows, (cells, row) => {
    const person = { name: cells.name, address: cells.address || NO_ADDRESS, phone: digitsCell(cells.phone) || null };
    const [driver, namesake] = drivers[personKey({ name: cells.driver })] ?? [];
    const driverId = namesake ? undefined : driver?.id;
    const note =
      cells.driver && !driverId
        ? t('No one driver in the team is called {{name}}. Import again once there is.', { name: cells.driver })
        : undefined;
    const same = known[whoIs(person)]?.find(
      ({ phone }) => !phone || !person.phone || phoneKey(phone) === phoneKey(person.phone),
    );
    if (same && 'row' in same)
      throw new SheetFault(phrase('Row {{row}} has this customer already.', { row: same.row }));
    if (same) {
      const writes =
        driverId && !same.driverId ? [planned('editCustomer', { driverId, ifRev: same.rev }, same.id)] : [];
      return {
        title: same.name,
        detail: same.address,
        note: writes.length > 0 ? t('Here already, and gets this driver.') : note,
        writes,
      };
    }

    const [qty, openingBalance, stop] = [
      figureCell(cells.qty),
      figureCell(cells.openingBalance),
      figureCell(digitsCell(cells.stop)),
    ];
    if (qty && !product) throw new SheetFault(msg('Choose the product that the quantities are of.'));
    if (stop && typedNumber(stop) === undefined)
      throw new SheetFault(phrase('“{{cell}}” is not a stop number.', { cell: excerpt(stop) }));
    const id = listedId(ids, whoIs(person), phoneKey(person.phone));
    const write = planned('addCustomer', {
      id,
      fromList: true,
      standingOrder: qty && product ? [{ productId: product.id, qty }] : [],
      driverId,
      stop: typedNumber(stop),
      openingBalance: openingBalance || undefined,
      ...person,
    });
    if (qty && product) refusePartOfPiece(product, toWhole(qty, 2), 'qty');
    (known[whoIs(person)] ??= []).push({ row, phone: person.phone });
    const facts = [
      person.address,
      person.phone,
      qty && `${product?.name} ${showQuantity(toWhole(qty, 2), product?.unit)}`,
      driverId && driver?.name,
      stop && t('Stop {{stop}}', { stop }),
      openingBalance && `${t('Opening balance')} ${showMoney(toWhole(openingBalance, 2))}`,
    ];
    return { title: person.name, detail: facts.filter(Boolean).join(' · '), note, writes: [write] };
  });
}
