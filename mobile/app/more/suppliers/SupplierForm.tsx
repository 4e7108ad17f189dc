import {
  reasonOf,
  MILK_TYPE_NAMES,
  nextSupplierNumber,
  showSupplier,
  typedNumber,
  type MilkType,
  type Supplier,
} from '@dairy/domain';
import pickBy from 'lodash/pickBy';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, confirm, FormPage, Gone, optionsOf, Split, TextField, toast } from '@/components';
import { useForm, useLeaveGuard } from '@/src/hooks/useForm';
import { useRow, useRows, useWriteToFix } from '@/src/hooks/useRecords';
import { useWrite } from '@/src/hooks/useWrite';
import { nextId } from '@/src/services/ids';

type Values = Record<'name' | 'number' | 'phone' | 'village', string> & { milkType: MilkType };

function valuesOf({ name, number, phone, village, milkType }: Partial<Supplier>): Values {
  return {
    name: name ?? '',
    number: String(number ?? ''),
    phone: phone ?? '',
    village: village ?? '',
    milkType: milkType ?? 'cow',
  };
}

export function SupplierForm({ route: { params = {} } }: ScreenProps<'SupplierForm'>): ReactNode {
  const write = useWrite();
  const suppliers = useRows('suppliers');
  const refused = useWriteToFix(params.fixId);
  const [targetId] = useState(params.supplierId ?? refused?.targetId);
  const current = useRow('suppliers', targetId);
  // As the user saw it when the form opened.
  const [saved] = useState(current);
  const [start] = useState<Partial<Supplier> & { id: string }>(() => ({
    id: nextId(),
    number: nextSupplierNumber(suppliers),
    ...saved,
    ...params.start,
    ...refused?.payload,
  }));
  const form = useForm(() => valuesOf(start));
  const leave = useLeaveGuard(form.dirty);

  async function save(): Promise<void> {
    const { number, ...details } = form.values;
    // Text that is no number goes on as 0, for the schema to refuse in its own words.
    const body = { ...details, number: typedNumber(number) ?? 0 };
    const replaces = params.fixId;
    const before = saved && valuesOf(saved);
    const changes = {
      ...pickBy(body, (_, field) => form.values[field as keyof Values] !== before?.[field as keyof Values]),
      ...(start.archived !== saved?.archived && { archived: start.archived }),
    };
    if (saved && !replaces && Object.keys(changes).length === 0) return leave();
    const supplier = await (saved
      ? form.save('editSupplier', { ...changes, ifRev: saved.rev }, { targetId, replaces })
      : form.save('addSupplier', { ...body, id: start.id }, { replaces }));
    if (!supplier) return;
    toast(`Saved ${showSupplier(supplier)}`);
    leave();
  }

  async function remove(supplier: Supplier): Promise<void> {
    const message = `${showSupplier(supplier)} leaves the counter. A supplier who has entries is archived: they stay in reports and can be restored.`;
    if (!(await confirm({ title: 'Delete this supplier?', message, confirmLabel: 'Delete', danger: true }))) return;
    const result = await write('deleteSupplier', { ifRev: supplier.rev }, { targetId });
    if (!result) return;
    toast(`${showSupplier(supplier)} is ${result.deleted ? 'deleted' : 'archived'}`);
    leave();
  }

  if (targetId && !saved) return <Gone title="Edit supplier" />;

  return (
    <FormPage
      title={saved ? 'Edit supplier' : 'New supplier'}
      subtitle={saved?.archived ? 'Archived' : undefined}
      form={{ error: form.error, refusal: reasonOf(refused?.refusal?.error) }}
      save={{ label: 'Save', onPress: save }}
      remove={saved && !saved.archived ? { label: 'Delete supplier', onPress: () => remove(saved) } : undefined}
    >
      <TextField label="Name" autoCapitalize="words" autoFocus={!start.name} {...form.field('name')} />
      <Split minWidth={140}>
        <TextField label="Number" kind="integer" help="Called at the counter" {...form.field('number')} />
        <TextField label="Phone" kind="phone" placeholder="Optional" {...form.field('phone')} />
      </Split>
      <TextField label="Village" autoCapitalize="words" placeholder="Optional" {...form.field('village')} />
      <Choice
        label="Milk type"
        options={optionsOf(MILK_TYPE_NAMES)}
        help={
          saved
            ? 'Entries already made keep their milk type and rate.'
            : 'A farmer with both cow and buffalo milk has a record for each.'
        }
        {...form.field('milkType')}
      />
    </FormPage>
  );
}
