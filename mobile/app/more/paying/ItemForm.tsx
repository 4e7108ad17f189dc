import {
  ITEM_KIND_NAMES,
  PAYOUT_METHOD_NAMES,
  readTyped,
  showMoney,
  showSupplier,
  showTyped,
  t,
  typedNumber,
  type ItemKind,
  type PayoutMethod,
} from '@dairy/domain';
import omit from 'lodash/omit';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import type { ScreenProps } from '@/app/params';
import {
  Choice,
  DayField,
  FormPage,
  IconButton,
  optionsOf,
  PickerSheet,
  Split,
  TextField,
  toast,
  Working,
} from '@/components';
import { useFarmer } from '@/src/hooks/usePaying';
import { useRows } from '@/src/hooks/useRecords';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';
import { nextId } from '@/src/services/ids';

const KINDS = omit(ITEM_KIND_NAMES, 'opening');

/** Opened for nobody in particular, it stays open after a save, for the next farmer in the book. */
export function ItemForm({ route: { params = {} } }: ScreenProps<'ItemForm'>): ReactNode {
  const today = useToday();
  const suppliers = useRows('suppliers');
  const asked = useFarmer(params.supplierId);
  const form = useWriteForm('accountItems', params, () => ({
    supplierId: asked?.id ?? '',
    kind: (params.kind ?? 'advance') as Exclude<ItemKind, 'opening'>,
    amount: params.kind && asked ? showTyped(asked.due, 2) : '',
    instalment: '',
    method: 'cash' as PayoutMethod,
    note: '',
    date: today,
  }));
  const { supplierId, kind, date, note, ...typed } = form.values;
  const farmer = useFarmer(supplierId);
  const numberOf = (id: string): string => String(suppliers.find((each) => each.id === id)?.number ?? '');
  const [number, setNumber] = useState(() => numberOf(supplierId));
  const [isSearching, setSearching] = useState(false);
  const [numberField, amountField] = [useRef<TextInput>(null), useRef<TextInput>(null)];
  const isOfAdvances = kind === 'advance' || kind === 'repayment';
  const movesMoney = kind !== 'bonus' && kind !== 'deduction';

  function typeNumber(text: string): void {
    setNumber(text);
    form.set({ supplierId: suppliers.find((each) => each.number === typedNumber(text))?.id ?? '' });
  }

  async function save(): Promise<unknown> {
    const body = {
      supplierId,
      kind,
      date,
      note,
      amount: readTyped(typed.amount),
      instalment: (kind === 'advance' && readTyped(typed.instalment)) || null,
      method: movesMoney ? typed.method || null : null,
    };
    const done = t('{{kind, word}} saved for {{name}}', { kind: KINDS[kind], name: farmer?.name ?? '' });
    if (asked || params.fixId) return form.finish('addAccountItem', { id: form.newId, ...body }, done);
    if (!(await form.save('addAccountItem', { id: nextId(), ...body }))) return;
    toast(done);
    form.reset({ ...form.values, supplierId: '', amount: '', instalment: '' });
    setNumber('');
    numberField.current?.focus();
  }

  return (
    <FormPage
      title={t('Add to an account')}
      form={form}
      working={
        farmer && (
          <Working
            detail={showSupplier(farmer)}
            label={isOfAdvances ? t('Advance left') : t('Due')}
            value={showMoney(isOfAdvances ? farmer.advanceLeft : farmer.due)}
          />
        )
      }
      save={{ label: t('Save'), onPress: save }}
    >
      <Choice variant="chips" label={t('Kind')} options={optionsOf(KINDS)} {...form.field('kind')} />
      <Split minWidth={130}>
        <TextField
          ref={numberField}
          kind="integer"
          label={t('Farmer’s number')}
          autoFocus={!supplierId}
          value={number}
          onChange={typeNumber}
          error={form.errors.supplierId && number ? t('No farmer has this number.') : form.errors.supplierId}
          onSubmit={() => amountField.current?.focus()}
          trailing={<IconButton icon="magnify" label={t('Find a farmer')} onPress={() => setSearching(true)} />}
        />
        <TextField
          ref={amountField}
          kind="decimal"
          label={t('Amount')}
          placeholder="₹"
          autoFocus={!!supplierId}
          onSubmit={save}
          {...form.field('amount')}
        />
      </Split>
      {kind === 'advance' && (
        <TextField
          kind="decimal"
          label={t('Instalment a bill')}
          placeholder="₹"
          help={t('Left empty, the next bill recovers all that it can.')}
          onSubmit={save}
          {...form.field('instalment')}
        />
      )}
      {movesMoney && <Choice label={t('Paid by')} options={optionsOf(PAYOUT_METHOD_NAMES)} {...form.field('method')} />}
      <TextField
        label={t('Note')}
        placeholder={kind === 'deduction' ? t('Feed, ghee, the vet…') : t('Optional')}
        {...form.field('note')}
      />
      <DayField
        label={t('Date')}
        max={today}
        help={kind === 'payment' ? undefined : t('A bill takes what is dated up to its last day.')}
        {...form.field('date')}
      />
      {isSearching && (
        <PickerSheet
          title={t('Find a farmer')}
          options={suppliers.map(({ id, number, name, village }) => ({
            value: id,
            badge: number,
            title: name,
            detail: village ?? '',
          }))}
          onChange={(id) => typeNumber(numberOf(id))}
          onClose={() => setSearching(false)}
        />
      )}
    </FormPage>
  );
}
