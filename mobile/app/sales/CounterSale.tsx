import {
  isOnSale,
  msg,
  priceFor,
  quantityField,
  quoteLines,
  readTyped,
  readTypedLines,
  showMoney,
  showPrice,
  showTyped,
  sumOf,
  t,
  UNIT_NAMES,
  type TypedLine,
} from '@dairy/domain';
import type { ReactElement, ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import {
  Button,
  Column,
  inNameOrder,
  ListRow,
  NoneYet,
  Notice,
  optionsOf,
  Page,
  RowList,
  Split,
  TextField,
  Working,
} from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';
import { PAID_BY_NAMES } from './names';

const soFar = quantityField(msg('Quantity'));

/** A tap on a product adds one of it, and the way of paying saves. */
export function CounterSale({ route: { params = {} } }: ScreenProps<'CounterSale'>): ReactNode {
  const today = useToday();
  const prices = useRows('prices');
  const offers = inNameOrder(useRows('products').filter(isOnSale)).flatMap((product) => {
    const price = priceFor(product.id, today, prices);
    return price ? { product, price } : [];
  });
  const form = useWriteForm('orders', params, () => ({ lines: [] as TypedLine[] }));
  const lines = form.values.lines.filter(
    ({ productId, qty }) => qty.trim() && offers.some(({ product }) => product.id === productId),
  );
  const total = showMoney(sumOf(quoteLines(lines, today, prices), 'amount'));
  const sell = (payMethod: keyof typeof PAID_BY_NAMES): Promise<boolean> =>
    form.finish(
      'addCounterSale',
      { id: form.newId, date: today, lines: readTypedLines(lines), payMethod },
      t('Sold for {{total}}', { total }),
    );

  function row({ product: { id: productId, name, unit }, price }: (typeof offers)[number]): ReactElement {
    const qty = form.values.lines.find((line) => line.productId === productId)?.qty ?? '';
    const setQty = (typed: string): void =>
      form.set({
        lines: [...form.values.lines.filter((line) => line.productId !== productId), { productId, qty: typed }],
      });
    const addOne = (): void => setQty(showTyped((soFar.safeParse(readTyped(qty)).data ?? 0) + 100, 2));
    return (
      <ListRow
        avatar={{ icon: 'plus' }}
        title={name}
        detail={showPrice(price.price, unit)}
        chevron={false}
        onPress={addOne}
        trailing={
          <Column style={{ width: 84 }}>
            <TextField
              // Rows are recycled, and the cursor must not pass to another product.
              key={productId}
              hideLabel
              kind="decimal"
              label={t('Quantity of {{name}}', { name })}
              placeholder={t(UNIT_NAMES[unit])}
              value={qty}
              onChange={setQty}
            />
          </Column>
        }
      />
    );
  }

  // The row at fault may be far out of sight, so it is named.
  const [path, reason] = Object.entries(form.errors)[0] ?? [];
  const atFault = lines.find((_, index) => path === `lines.${index}.qty`);
  const named = offers.find(({ product }) => product.id === atFault?.productId)?.product.name;
  const problem = named ? `${named} · ${reason}` : reason;
  return (
    <Page
      title={t('Counter sale')}
      scroll={false}
      above={form.refusal && <Notice danger text={form.refusal} />}
      footer={
        <>
          {problem ? (
            <Notice danger text={problem} />
          ) : (
            <Working testID="sale-total" label={t('Total')} value={total} />
          )}
          <Split>
            {optionsOf(PAID_BY_NAMES).map(({ value, label }) => (
              <Button key={value} label={label} disabled={lines.length === 0} onPress={() => sell(value)} />
            ))}
          </Split>
        </>
      }
    >
      <RowList
        data={offers}
        keyOf={({ product }) => product.id}
        renderRow={row}
        empty={
          <NoneYet
            icon="tag-outline"
            title={t('Nothing to sell yet')}
            message={t('Add a product under Stock, and set its price.')}
          />
        }
      />
    </Page>
  );
}
