import { showSupplier, t } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { FormPage, TextField } from '@/components';
import { useRow, useRows } from '@/src/hooks/useRecords';
import { useWriteForm } from '@/src/hooks/useWriteForm';

export function BankForm({ route: { params } }: ScreenProps<'BankForm'>): ReactNode {
  const { supplierId } = params;
  const supplier = useRow('suppliers', supplierId);
  const [saved] = useState(useRows('bankDetails').find((details) => details.supplierId === supplierId));
  const form = useWriteForm('bankDetails', {}, () => ({
    holder: saved?.holder ?? '',
    accountNumber: saved?.accountNumber ?? '',
    ifsc: saved?.ifsc ?? '',
    upiId: saved?.upiId ?? '',
  }));
  const save = (): Promise<boolean> =>
    form.finish(
      'setBankDetails',
      { id: form.newId, supplierId, replaces: saved?.id ?? null, ...form.values },
      t('Bank details saved'),
    );

  return (
    <FormPage
      title={supplier ? t('Bank details') : t('The dairy’s account')}
      subtitle={supplier && showSupplier(supplier)}
      form={form}
      save={{ label: t('Save'), onPress: save }}
    >
      <TextField label={t('Account number')} kind="integer" {...form.field('accountNumber')} />
      {supplier && (
        <>
          <TextField label={t('IFSC')} autoCapitalize="characters" {...form.field('ifsc')} />
          <TextField
            label={t('Account holder')}
            autoCapitalize="words"
            placeholder={supplier.name}
            help={t('As in the passbook, if it is not the farmer’s name.')}
            {...form.field('holder')}
          />
          <TextField label={t('UPI ID')} kind="email" placeholder={t('Optional')} {...form.field('upiId')} />
        </>
      )}
    </FormPage>
  );
}
