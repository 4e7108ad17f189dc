import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, FormPage, TextField } from '@/components';
import { useNames } from '@/src/hooks/useNames';
import { useRow } from '@/src/hooks/useRecords';
import { useWriteForm } from '@/src/hooks/useWriteForm';

const USUAL_REASONS = ['Not at home', 'Refused', 'Wrong address'].map((value) => ({
  value,
  label: value,
}));

export function FailedStopForm({ route: { params } }: ScreenProps<'FailedStopForm'>): ReactNode {
  const names = useNames();
  const form = useWriteForm('assignments', params, () => ({ reason: '' }));
  const order = useRow('orders', form.target?.orderId);
  const save = (): Promise<boolean> =>
    form.finish('closeStop', { outcome: 'failed', ...form.values }, 'Marked as failed');
  return (
    <FormPage
      title="Delivery failed"
      subtitle={names.customer(order?.customerId)}
      form={form}
      save={{ label: 'Save', onPress: save }}
    >
      <Choice
        variant="chips"
        label="Usual reasons"
        options={USUAL_REASONS}
        {...form.field('reason')}
        error={undefined}
      />
      <TextField label="Reason" {...form.field('reason')} />
    </FormPage>
  );
}
