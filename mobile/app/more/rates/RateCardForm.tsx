import {
  reasonOf,
  cardInEffect,
  MILK_TYPE_NAMES,
  planRepricing,
  rateTermsInput,
  readChart,
  showDay,
  type BodyOf,
  type MilkType,
  type RateCard,
} from '@dairy/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import { useMemo, useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, confirm, DateField, FormPage, optionsOf, toast } from '@/components';
import { useForm, useLeaveGuard } from '@/src/hooks/useForm';
import { useRows, useWriteToFix } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import type { LocalStore } from '@/src/offline/localStore';
import { nextId } from '@/src/services/ids';
import { formulaBody, valuesOfBody, valuesOfCard, type CardValues, type TermValues } from './cardValues';
import { ChartFields } from './ChartFields';
import { FormulaFields } from './FormulaFields';
import { RatePreview } from './RatePreview';

const kindOptions = [
  { value: 'formula', label: 'Formula' },
  { value: 'chart', label: 'Chart' },
] as const;

/** A new card. Cards are never edited, so it starts from the one in effect. */
export function RateCardForm({ route }: ScreenProps<'RateCardForm'>): ReactNode {
  const { fixId, milkType: firstType = 'cow' } = route.params ?? {};
  const navigation = useNavigation();
  const { local } = useWork();
  const today = useToday();
  const cards = useRows('rateCards');
  const refused = useWriteToFix(fixId);
  const fixing = refused?.payload as BodyOf<'addRateCard'> | undefined;
  const currentTerms = (type: MilkType): TermValues =>
    valuesOfCard(cardInEffect(cards, type, { date: today, shift: 'evening' }));
  // Entries that wait for a refused card name it by its id.
  const [id] = useState(() => fixing?.id ?? nextId());
  const form = useForm<CardValues>(() =>
    fixing
      ? { ...valuesOfBody(fixing), milkType: fixing.milkType, effectiveFrom: fixing.effectiveFrom }
      : { ...currentTerms(firstType), milkType: firstType, effectiveFrom: today },
  );
  const leave = useLeaveGuard(form.dirty);
  const { milkType, effectiveFrom, kind, chart: pasted } = form.values;

  const reading = useMemo(() => readChart(pasted), [pasted]);
  const chartTerms = useMemo(() => reading.chart && rateTermsInput.safeParse(reading).data, [reading]);
  const terms = kind === 'chart' ? chartTerms : rateTermsInput.safeParse(formulaBody(form.values)).data;

  // Typed figures stay. Untouched ones give way to those of the other type's card.
  const changeMilkType = (next: MilkType): void =>
    form.set({ milkType: next, ...(isMatch(form.values, currentTerms(milkType)) && currentTerms(next)) });

  async function save(): Promise<void> {
    if (kind === 'chart' && reading.problem) return form.setErrors({ chart: reading.problem });
    const body = kind === 'chart' ? { chart: reading.chart } : formulaBody(form.values);
    const card = await form.save('addRateCard', { id, milkType, effectiveFrom, ...body }, { replaces: fixId });
    if (!card) return;
    toast(`Rate for ${milkType} milk saved`);
    const wantsReview =
      mayReplaceRates(local, card) &&
      (await confirm({
        title: 'Re-price earlier entries?',
        message: `Milk already recorded since ${showDay(effectiveFrom)} keeps its old rate unless you re-price it. You will see the difference first.`,
        confirmLabel: 'See difference',
        cancelLabel: 'Not now',
      }));
    if (wantsReview)
      navigation.dispatch(StackActions.replace('Reprice', { range: { from: effectiveFrom, to: today } }));
    else leave();
  }

  return (
    <FormPage
      title="Set a milk rate"
      form={{ error: form.error, refusal: reasonOf(refused?.refusal?.error) }}
      save={{ label: 'Save', onPress: save }}
    >
      <Choice
        label="Milk type"
        options={optionsOf(MILK_TYPE_NAMES)}
        {...form.field('milkType')}
        onChange={changeMilkType}
      />
      <DateField label="Effective from" {...form.field('effectiveFrom')} />
      <Choice hideLabel label="Kind of rate" options={kindOptions} {...form.field('kind')} />
      {kind === 'chart' ? <ChartFields form={form} problem={reading.problem} /> : <FormulaFields form={form} />}
      {terms && <RatePreview terms={terms} milkType={milkType} />}
    </FormPage>
  );
}

/** True if entries that the card covers were priced by another, or may have been on days that the phone does not hold. */
function mayReplaceRates(local: LocalStore, { id, milkType, effectiveFrom }: RateCard): boolean {
  const { records, floor } = local.state.getState();
  const cards = records.find('rateCards', { milkType });
  if (effectiveFrom < floor && cards.some((other) => other.id !== id && other.effectiveFrom < floor)) return true;
  const entries = records.between('collections', { from: effectiveFrom, to: local.today });
  return planRepricing(entries, cards).changes.some(({ rateCardId }) => rateCardId === id);
}
