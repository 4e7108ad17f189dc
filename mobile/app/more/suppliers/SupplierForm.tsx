import {
  farmerIdOf,
  MILK_TYPE_NAMES,
  nextSupplierNumber,
  personKey,
  reasonOf,
  showSupplier,
  t,
  typedNumber,
  type MilkType,
  type Supplier,
} from '@dairy/domain';
import pickBy from 'lodash/pickBy';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, confirm, FormPage, Gone, Notice, optionsOf, Split, TextField, toast, Toggle } from '@/components';
import { useForm, useLeaveGuard } from '@/src/hooks/useForm';
import { useRow, useRows, useWriteToFix } from '@/src/hooks/useRecords';
import { useRestoreSupplier } from '@/src/hooks/useRestoreSupplier';
import { useWrite } from '@/src/hooks/useWrite';
import { nextId } from '@/src/services/ids';
import { ALSO_BRINGS, OtherHerd, otherHerdBody, otherKind } from './OtherHerd';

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
  const restore = useRestoreSupplier();
  const suppliers = useRows('suppliers');
  const refused = useWriteToFix(params.fixId);
  const [targetId] = useState(params.supplierId ?? refused?.targetId);
  const current = useRow('suppliers', targetId);
  // As the user saw it when the form opened.
  const [saved, setSaved] = useState(current);
  const [hasBoth, setHasBoth] = useState(false);
  const [start] = useState<Partial<Supplier> & { id: string }>(() => ({
    id: nextId(),
    number: nextSupplierNumber(suppliers),
    ...saved,
    ...params.start,
    ...refused?.payload,
  }));
  const form = useForm(() => valuesOf(start));
  const leave = useLeaveGuard(form.dirty);

  /** Names repeat, but one that repeats within a village is more often the same farmer typed twice. */
  async function isMeant(): Promise<boolean> {
    const key = personKey(form.values);
    const isNew = !params.fixId && !start.paidWith && (!saved || personKey(saved) !== key);
    const namesake =
      isNew &&
      suppliers.find((other) => personKey(other) === key && farmerIdOf(other) !== (saved && farmerIdOf(saved)));
    if (!namesake) return true;
    const named = { supplier: showSupplier(namesake) };
    return confirm({
      title: t('Is this another farmer?'),
      message: namesake.archived
        ? t('{{supplier}} is archived. If it is the same farmer, restore them from the list of suppliers.', named)
        : t(
            '{{supplier}} is here already. If it is the same farmer, add their other kind of milk on their page.',
            named,
          ),
      confirmLabel: t('Yes, another farmer'),
      cancelLabel: t('Go back'),
    });
  }

  async function save(): Promise<void> {
    const { number, ...details } = form.values;
    // Text that is no number goes on as 0, for the schema to refuse in its own words.
    const body = { ...details, number: typedNumber(number) ?? 0 };
    const replaces = params.fixId;
    const before = saved && valuesOf(saved);
    const changes = {
      ...pickBy(body, (_, field) => form.values[field as keyof Values] !== before?.[field as keyof Values]),
      ...(refused?.payload.archived !== undefined && { archived: start.archived }),
    };
    if (saved && !replaces && Object.keys(changes).length === 0) return leave();
    if (!(await isMeant())) return;
    // A link that the server refused is dropped, so that the farmer and their entries can go on.
    const paidWith = refused?.refusal?.error.field === 'paidWith' ? undefined : start.paidWith;
    const supplier = await (saved
      ? form.save('editSupplier', { ...changes, ifRev: saved.rev }, { targetId, shown: saved, replaces })
      : form.save('addSupplier', { ...body, id: start.id, paidWith }, { replaces }));
    if (!supplier) return;
    toast(t('Saved {{supplier}}', { supplier: showSupplier(supplier) }));
    if (hasBoth) await write('addSupplier', otherHerdBody(supplier));
    leave();
  }

  async function remove(supplier: Supplier): Promise<void> {
    const named = { supplier: showSupplier(supplier) };
    const message = t(
      '{{supplier}} leaves the counter. A supplier who has any history is archived: they stay in reports and can be restored.',
      named,
    );
    if (!(await confirm({ title: t('Delete this supplier?'), message, confirmLabel: t('Delete'), danger: true })))
      return;
    const result = await write('deleteSupplier', { ifRev: supplier.rev }, { targetId });
    if (!result) return;
    toast(result.deleted ? t('{{supplier}} is removed', named) : t('{{supplier}} is archived', named));
    leave();
  }

  if (targetId && !saved) return <Gone title={t('Edit supplier')} />;

  return (
    <FormPage
      title={saved ? t('Edit supplier') : t('New supplier')}
      form={{ error: form.error, refusal: reasonOf(refused?.refusal?.error) }}
      save={{ label: t('Save'), onPress: save }}
      remove={saved && !saved.archived ? { label: t('Delete supplier'), onPress: () => remove(saved) } : undefined}
    >
      {saved?.archived && (
        <Notice
          icon="archive-outline"
          text={t('This supplier is archived, and is not offered at the counter.')}
          action={{ label: t('Restore'), onPress: async () => setSaved((await restore(saved)) ?? saved) }}
        />
      )}
      <TextField label={t('Name')} autoCapitalize="words" autoFocus={!start.name} {...form.field('name')} />
      <Split minWidth={140}>
        <TextField label={t('Number')} kind="integer" help={t('Called at the counter')} {...form.field('number')} />
        <TextField label={t('Phone')} kind="phone" placeholder={t('Optional')} {...form.field('phone')} />
      </Split>
      <TextField label={t('Village')} autoCapitalize="words" placeholder={t('Optional')} {...form.field('village')} />
      <Choice
        label={t('Milk type')}
        options={optionsOf(MILK_TYPE_NAMES)}
        help={saved && t('Entries already made keep their milk type and rate.')}
        {...form.field('milkType')}
      />
      {saved && !saved.archived && <OtherHerd supplier={saved} onChanged={setSaved} />}
      {!saved && !start.paidWith && (
        <Toggle
          label={t(ALSO_BRINGS[otherKind(form.values.milkType)])}
          help={t('One number at the counter, and one payment.')}
          value={hasBoth}
          onChange={setHasBoth}
        />
      )}
    </FormPage>
  );
}
