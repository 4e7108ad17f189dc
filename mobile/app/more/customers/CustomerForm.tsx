import { linesToType, readTypedLines } from '@dairy/domain';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { FormPage, Heading, LinesField, TextField } from '@/components';
import { useWriteForm } from '@/src/hooks/useWriteForm';

export function CustomerForm({ route: { params = {} } }: ScreenProps<'CustomerForm'>): ReactNode {
  const form = useWriteForm('customers', params, (customer) => ({
    name: customer?.name ?? params.name ?? '',
    phone: customer?.phone ?? '',
    address: customer?.address ?? '',
    standingOrder: linesToType(customer?.standingOrder ?? []),
  }));

  function save(): Promise<boolean> {
    const details = { ...form.values, standingOrder: readTypedLines(form.values.standingOrder) };
    return form.targetId
      ? form.finish('editCustomer', { ...details, ifRev: form.target?.rev }, 'Customer saved')
      : form.finish('addCustomer', { ...details, id: form.newId }, 'Customer added');
  }

  return (
    <FormPage
      title={form.targetId ? 'Edit customer' : 'New customer'}
      form={form}
      save={{ label: 'Save', onPress: save }}
    >
      <TextField label="Name" autoCapitalize="words" {...form.field('name')} />
      <TextField kind="phone" label="Phone" placeholder="Optional" {...form.field('phone')} />
      <TextField kind="multiline" label="Address" {...form.field('address')} />
      <Heading title="Standing daily order" />
      <LinesField
        name="standingOrder"
        value={form.values.standingOrder}
        onChange={(standingOrder) => form.set({ standingOrder })}
        errors={form.errors}
      />
    </FormPage>
  );
}
