import { MILK_TYPE_NAMES, msg, SHIFT_NAMES, showPercent, t } from '@dairy/domain';
import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions, View, type TextInput } from 'react-native';
import { Choice, DayField, optionsOf, Split, TextField, Txt, type TextFieldProps } from '@/components';
import { space } from '@/constants/tokens';
import type { EntryField } from '@/src/counter/typed';
import { useCounter, useFormView } from '@/src/hooks/useCounter';
import { useToday, useWork } from '@/src/hooks/useSession';

const LABELS: Record<EntryField, string> = {
  supplier: msg('Supplier'),
  litres: msg('Litres'),
  fatPct: msg('Fat %'),
  snfPct: msg('SNF %'),
  clr: msg('CLR'),
  rateOverride: msg('Rate override'),
};

type EntryInputProps = { name: EntryField } & Partial<Omit<TextFieldProps, 'value' | 'onChange'>>;

export function EntryInput({ name, ...field }: EntryInputProps): ReactNode {
  const { form, cursor } = useCounter();
  const shown = useFormView(({ typed, errors }) => ({ value: typed[name], error: errors[name] }));
  const register = useCallback((input: TextInput | null) => cursor.register(name, input), [cursor, name]);
  return (
    <TextField
      ref={register}
      kind="decimal"
      label={t(LABELS[name])}
      onFocus={() => form.touch()}
      onChange={(text) => form.type(name, text)}
      onSubmit={() => form.enter(name)}
      {...shown}
      {...field}
    />
  );
}

/** The largest thing on the page, in just the fields that this centre measures. */
export function Readings(): ReactNode {
  const fields = useFormView((view) => view.fields);
  return (
    <>
      <Split minWidth={90}>
        {fields.slice(1).map((name) => (
          <EntryInput key={name} large name={name} returnKeyType={name === fields.at(-1) ? 'done' : 'next'} />
        ))}
      </Split>
      {fields.includes('clr') && <WorkedSnf />}
    </>
  );
}

function WorkedSnf(): ReactNode {
  const snfPct = useFormView(({ quality }) => quality?.snfPct ?? null);
  return (
    <Txt semibold align="right" testID="worked-snf" aria-live="polite">
      {t('SNF {{snf}}', { snf: showPercent(snfPct) })}
    </Txt>
  );
}

export function ShiftInput(): ReactNode {
  const { form } = useCounter();
  return (
    <Choice
      hideLabel
      label={t('Shift')}
      options={optionsOf(SHIFT_NAMES)}
      value={useFormView(({ typed }) => typed.shift)}
      onChange={(shift) => form.chooseShiftSlot({ shift })}
    />
  );
}

/** An entry keeps its milk type when its supplier's is corrected, until it is moved here. */
export function MilkTypeInput(): ReactNode {
  const { desk } = useCounter().form;
  const value = useFormView(({ target, supplier, typed, milkType }) =>
    target && target.supplierId === supplier?.id && !typed.addsCan ? milkType : undefined,
  );
  if (!value) return null;
  const options = optionsOf(MILK_TYPE_NAMES);
  return (
    <Choice label={t('Milk type')} options={options} value={value} onChange={(milkType) => desk.set({ milkType })} />
  );
}

/** What the ordinary entry does without. */
export function SmallInputs(): ReactNode {
  const isOwner = useWork().role === 'owner';
  const fontScale = Math.min(useWindowDimensions().fontScale, 1.7);
  const [needsRate, error] = useFormView(({ noRate, errors }) => [!!noRate, errors.rateOverride] as const);
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: space.sm }}>
      <View style={{ width: 112 * fontScale }}>
        <EntryInput
          name="rateOverride"
          placeholder={needsRate ? t('₹ a litre') : t('Optional')}
          returnKeyType="done"
          // The notice above says why there is no rate, and keeps its link to Milk rates.
          error={needsRate ? error && t('Type a rate.') : error}
        />
      </View>
      {isOwner && (
        <View style={{ flexGrow: 1, flexBasis: 164 * fontScale }}>
          <DayInput />
        </View>
      )}
    </View>
  );
}

function DayInput(): ReactNode {
  const { form } = useCounter();
  const today = useToday();
  const [value, error] = useFormView(({ typed, problems }) => [typed.date, problems.date] as const);
  return (
    <DayField
      label={t('Date')}
      value={value}
      max={today}
      error={value > today ? t('The date cannot be in the future.') : error}
      onChange={(date) => form.chooseShiftSlot({ date })}
    />
  );
}
