import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, FormPage, TextField } from '@/components';
import { useStopForm } from '@/src/hooks/useMarkStop';
import { useNames } from '@/src/hooks/useNames';
import { USUAL_REASONS } from './StopTags';

export function FailedStopForm({ route: { params } }: ScreenProps<'FailedStopForm'>): ReactNode {
  const names = useNames();
  const form = useStopForm(params, { reason: '' });
  const usual = USUAL_REASONS.map((reason) => ({ value: t(reason), label: t(reason) }));
  const typed = form.values.reason;
  const reason = USUAL_REASONS.find((each) => t(each) === typed) ?? typed;
  return (
    <FormPage
      title={t('Delivery failed')}
      subtitle={names.customer(params.order.customerId)}
      form={form}
      save={{ label: t('Save'), onPress: () => form.finish({ outcome: 'failed', reason }, t('Marked as failed')) }}
    >
      <Choice variant="chips" label={t('Usual reasons')} options={usual} {...form.field('reason')} error={undefined} />
      <TextField label={t('Reason')} {...form.field('reason')} />
    </FormPage>
  );
}
