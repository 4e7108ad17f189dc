import { addDays, LAST_DAY, linesToType, readTyped, readTypedLines, showTyped, t, typedNumber } from '@dairy/domain';
import type { ReactNode } from 'react';
import { useDriverOptions } from '@/app/more/deliveries/AssignSheet';
import type { ScreenProps } from '@/app/params';
import { DayField, FormPage, Heading, LinesField, PickerField, Split, TextField, Toggle } from '@/components';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';

export function CustomerForm({ route: { params = {} } }: ScreenProps<'CustomerForm'>): ReactNode {
  const today = useToday();
  const drivers = useDriverOptions();
  const form = useWriteForm(
    'customers',
    params,
    (customer) => ({
      name: customer?.name ?? params.name ?? '',
      phone: customer?.phone ?? '',
      address: customer?.address ?? '',
      standingOrder: linesToType(customer?.standingOrder ?? []),
      driverId: customer?.driverId ?? '',
      stop: String(customer?.stop ?? ''),
      pausedFrom: customer?.pausedFrom ?? '',
      pausedTo: customer?.pausedTo ?? '',
      openingBalance: customer?.openingBalance ? showTyped(customer.openingBalance, 2) : '',
    }),
    (sent) => ({ ...sent, stop: String(sent.stop) }),
  );
  const { values } = form;
  const isAway = !!(values.pausedFrom || values.pausedTo);
  const tomorrow = addDays(today, 1);

  function save(): Promise<boolean> {
    const details = {
      ...values,
      standingOrder: readTypedLines(values.standingOrder),
      driverId: values.driverId || null,
      stop: values.stop.trim() ? (typedNumber(values.stop) ?? -1) : null,
      pausedFrom: values.pausedFrom || null,
      pausedTo: values.pausedTo || null,
      openingBalance: readTyped(values.openingBalance) || '0',
    };
    return form.targetId
      ? form.finish('editCustomer', { ...details, ifRev: form.target?.rev }, t('Customer saved'))
      : form.finish('addCustomer', { ...details, id: form.newId }, t('Customer added'));
  }

  return (
    <FormPage
      title={form.targetId ? t('Edit customer') : t('New customer')}
      form={form}
      save={{ label: t('Save'), onPress: save }}
    >
      <TextField label={t('Name')} autoCapitalize="words" {...form.field('name')} />
      <TextField kind="phone" label={t('Phone')} placeholder={t('Optional')} {...form.field('phone')} />
      <TextField kind="multiline" label={t('Address')} {...form.field('address')} />
      <Heading title={t('Standing daily order')} />
      <LinesField
        name="standingOrder"
        value={values.standingOrder}
        onChange={(standingOrder) => form.set({ standingOrder })}
        errors={form.errors}
      />
      <Split minWidth={130}>
        <PickerField
          label={t('Usual driver')}
          options={[{ value: '', title: t('Nobody') }, ...drivers]}
          {...form.field('driverId')}
        />
        <TextField kind="integer" label={t('Stop number')} placeholder={t('Optional')} {...form.field('stop')} />
      </Split>
      <Toggle
        label={t('Away')}
        help={t('No standing order is made for these days.')}
        value={isAway}
        onChange={(away) => form.set({ pausedFrom: away ? tomorrow : '', pausedTo: away ? tomorrow : '' })}
      />
      {isAway && (
        <Split minWidth={140}>
          <DayField label={t('First day away')} {...form.field('pausedFrom')} value={values.pausedFrom || today} />
          <DayField label={t('Last day away')} {...form.field('pausedTo')} value={values.pausedTo || LAST_DAY} />
        </Split>
      )}
      <TextField
        kind="decimal"
        label={t('Opening balance')}
        placeholder="₹"
        help={t('What they owed before you began using this app.')}
        {...form.field('openingBalance')}
      />
    </FormPage>
  );
}
