import { linesToType, readTypedLines, t, totalGoods } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Contact, FormPage, Notice, TextField } from '@/components';
import { useStopForm } from '@/src/hooks/useMarkStop';
import { useNames } from '@/src/hooks/useNames';
import { useRow } from '@/src/hooks/useRecords';

/** Marks a stop delivered with the quantities that were really handed over. */
export function HandedOverForm({ route: { params } }: ScreenProps<'HandedOverForm'>): ReactNode {
  const { order } = params;
  const names = useNames();
  const customer = useRow('customers', order.customerId);
  const ordered = totalGoods(order.ordered ?? order.lines);
  const sofar = totalGoods([...ordered.map(({ productId }) => ({ productId, qty: 0 })), ...order.lines]);
  const form = useStopForm(params, { lines: linesToType(sofar) });
  const { lines } = form.values;
  const save = (): Promise<void> =>
    form.finish({ outcome: 'delivered', lines: readTypedLines(lines) }, t('Marked as delivered'));
  return (
    <FormPage
      title={names.customer(order.customerId)}
      subtitle={t('Quantity handed over')}
      form={form}
      save={{ label: t('Save as delivered'), onPress: save }}
    >
      {customer && <Contact customer={customer} />}
      {lines.map((line, index) => (
        <TextField
          key={line.productId}
          kind="decimal"
          label={names.product(line.productId)}
          help={t('Ordered: {{quantity}}', { quantity: names.quantity(ordered[index]!) })}
          value={line.qty}
          onChange={(qty) => form.set({ lines: lines.map((each) => (each === line ? { ...line, qty } : each)) })}
          error={form.errors[`lines.${index}.qty`]}
        />
      ))}
      <Notice danger text={form.errors.lines} />
    </FormPage>
  );
}
