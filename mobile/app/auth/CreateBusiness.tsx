import { accountInputs } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button, Choice, Notice, Page, TextField } from '@/components';
import { useForm } from '@/src/hooks/useForm';
import { useSession } from '@/src/hooks/useSession';

export function CreateBusiness(): ReactNode {
  const session = useSession();
  const form = useForm({ name: '', city: '', milkUnit: 'litre' });
  const submit = (): Promise<unknown> =>
    form.send(accountInputs.createBusiness, form.values, (body) => session.join('/business', body));
  return (
    <Page title="Create Business" footer={<Button label="Create business" onPress={submit} />}>
      <TextField label="Business name" {...form.field('name')} />
      <TextField label="City" {...form.field('city')} />
      <Choice label="Milk unit" options={[{ value: 'litre', label: 'Litre' }]} {...form.field('milkUnit')} />
      <Notice danger text={form.error} />
    </Page>
  );
}
