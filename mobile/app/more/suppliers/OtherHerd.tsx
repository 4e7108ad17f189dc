import {
  farmerIdOf,
  MILK_TYPE_NAMES,
  msg,
  otherRecords,
  showSupplier,
  t,
  type BodyOf,
  type MilkType,
  type Supplier,
} from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { Button, confirm, Heading, PickerSheet, toast } from '@/components';
import { useRows } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';
import { nextId } from '@/src/services/ids';
import { SupplierRow } from './SupplierRow';

export const ALSO_BRINGS = { cow: msg('Also brings cow milk'), buffalo: msg('Also brings buffalo milk') };

export const otherKind = (milkType: MilkType): 'cow' | 'buffalo' => (milkType === 'buffalo' ? 'cow' : 'buffalo');

/** The farmer's record for their other kind of milk. It takes the next free number. */
export function otherHerdBody(supplier: Supplier): BodyOf<'addSupplier'> {
  const { name, phone, village, milkType } = supplier;
  return { id: nextId(), name, phone, village, milkType: otherKind(milkType), paidWith: farmerIdOf(supplier) };
}

interface OtherHerdProps {
  supplier: Supplier;
  /** The supplier's own record has been changed here. */
  onChanged: (supplier: Supplier) => void;
}

/** The farmer's other records, and the ways to add, link and unlink one. */
export function OtherHerd({ supplier, onChanged }: OtherHerdProps): ReactNode {
  const write = useWrite();
  const isOwner = useWork().role === 'owner';
  const suppliers = useRows('suppliers');
  const [isLinking, setLinking] = useState(false);
  const others = otherRecords(suppliers, supplier);
  const firsts = new Set(suppliers.map(({ paidWith }) => paidWith));
  const linkable = suppliers
    .filter((other) => !other.paidWith && !other.archived && !firsts.has(other.id))
    .filter(({ milkType }) => milkType !== supplier.milkType)
    .sort((a, b) => Number(b.name === supplier.name) - Number(a.name === supplier.name) || a.number - b.number);

  async function add(): Promise<void> {
    const second = await write('addSupplier', otherHerdBody(supplier));
    if (second) toast(t('Saved {{supplier}}', { supplier: showSupplier(second) }));
  }

  async function setLink(second: Supplier, paidWith: string | null, other: Supplier): Promise<void> {
    const names = { first: showSupplier(supplier), second: showSupplier(other) };
    const question = paidWith
      ? {
          title: t('Link these two records?'),
          message: t('{{first}} and {{second}} will get one statement and one payment.', names),
          confirmLabel: t('Link'),
        }
      : {
          title: t('Unlink these two records?'),
          message: t('{{first}} and {{second}} will be paid apart.', names),
          confirmLabel: t('Unlink'),
        };
    if (!(await confirm(question))) return;
    const changed = await write('editSupplier', { paidWith, ifRev: second.rev }, { targetId: second.id });
    if (changed?.id === supplier.id) onChanged(changed);
  }

  function link(id: string): Promise<void> {
    const other = linkable.find((each) => each.id === id)!;
    return setLink(other, farmerIdOf(supplier), other);
  }

  if (others.length > 0)
    return (
      <>
        <Heading title={t('Paid together with')} />
        {others.map((other) => (
          <SupplierRow
            key={other.id}
            testID="other-record"
            supplier={other}
            note={other.archived ? t('Archived') : undefined}
            trailing={
              isOwner && (
                <Button
                  variant="link"
                  label={t('Unlink')}
                  onPress={() => setLink(other.paidWith ? other : supplier, null, other)}
                />
              )
            }
          />
        ))}
      </>
    );

  return (
    <>
      <Button variant="outline" label={t(ALSO_BRINGS[otherKind(supplier.milkType)])} onPress={add} />
      {isOwner && linkable.length > 0 && (
        <Button variant="link" label={t('Link a record that exists')} onPress={() => setLinking(true)} />
      )}
      {isLinking && (
        <PickerSheet
          title={t('The same farmer’s other record')}
          options={linkable.map(({ id, number, name, village, milkType }) => ({
            value: id,
            badge: number,
            title: name,
            detail: [village, t(MILK_TYPE_NAMES[milkType])].filter(Boolean).join(' · '),
          }))}
          onChange={link}
          onClose={() => setLinking(false)}
        />
      )}
    </>
  );
}
