import {
  cardInEffect,
  firstProblem,
  MILK_TYPE_NAMES,
  milkNamedBy,
  msg,
  raisedTerms,
  rateTermsInput,
  readTyped,
  reasonOf,
  SHIFT_NAMES,
  t,
  termsBody,
  type BodyOf,
  type MilkType,
  type RateCard,
} from '@dairy/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import isMatch from 'lodash/isMatch';
import min from 'lodash/min';
import { useMemo, useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import { Choice, confirm, DayField, FormPage, Notice, optionsOf, Split, TextField, toast } from '@/components';
import { useChartInput } from '@/src/hooks/useChartInput';
import { useForm, useLeaveGuard } from '@/src/hooks/useForm';
import { useRows, useWriteToFix } from '@/src/hooks/useRecords';
import { useReplacesRates } from '@/src/hooks/useRepricing';
import { useToday } from '@/src/hooks/useSession';
import { nextId } from '@/src/services/ids';
import { EndNotice, useUnmeasured } from './CardNotes';
import { formulaBody, raiseField, valuesOfBody, valuesOfCard, type CardValues, type TermValues } from './cardValues';
import { ChartFields, showDoubts } from './ChartFields';
import { FormulaFields } from './FormulaFields';
import { MeasuringSetting } from './MeasuringSetting';
import { RatePreview } from './RatePreview';

const KINDS = { formula: msg('Formula'), chart: msg('Chart') };
const RAISE_UNITS = { rupees: msg('Rupees'), percent: msg('Per cent') };

/** A new card. Cards are never edited, so it starts from the one in effect. */
export function RateCardForm({ route }: ScreenProps<'RateCardForm'>): ReactNode {
  const { fixId, milkType: firstType = 'cow' } = route.params ?? {};
  const navigation = useNavigation();
  const today = useToday();
  const cards = useRows('rateCards');
  const replacesRates = useReplacesRates();
  const refused = useWriteToFix(fixId);
  const fixing = refused?.payload as BodyOf<'addRateCard'> | undefined;
  const currentTerms = (type: MilkType): TermValues =>
    valuesOfCard(cardInEffect(cards, type, { date: today, shift: 'evening' }));
  // Entries that wait for a refused card name it by its id.
  const [id, setId] = useState(() => fixing?.id ?? nextId());
  const [isFirst] = useState(cards.length === 0);
  // A workbook's sheets are saved one after another.
  const [saved, setSaved] = useState<RateCard[]>([]);
  const form = useForm<CardValues>(() => ({
    ...(fixing ? valuesOfBody(fixing) : currentTerms(firstType)),
    milkType: fixing?.milkType ?? firstType,
    effectiveFrom: fixing?.effectiveFrom ?? today,
    effectiveShift: fixing?.effectiveShift ?? 'morning',
    raise: '',
    raiseUnit: 'rupees',
  }));
  const { milkType, effectiveFrom, effectiveShift, kind, firstChart, raiseUnit } = form.values;
  const brought = useChartInput(firstChart, milkType);
  const { input, reading } = brought;
  const isChartTouched = !!input.file || input.text !== firstChart;
  const leave = useLeaveGuard(form.dirty);

  // New cells make the form dirty, and the sheet "Buffalo" chooses the milk too.
  const [sheet, setSheet] = useState(input.sheet);
  if (sheet !== input.sheet) {
    setSheet(input.sheet);
    form.set({ milkType: (input.sheet && milkNamedBy(input.sheet.name)) ?? milkType });
  }

  const chart = kind === 'chart' ? reading?.chart : undefined;
  const doubts = useMemo(() => (kind === 'chart' && reading ? showDoubts(reading) : ''), [kind, reading]);
  const raise = raiseField.safeParse(readTyped(form.values.raise) || '0');
  const plain =
    kind === 'chart'
      ? chart && { ...rateTermsInput.parse({}), chart }
      : rateTermsInput.safeParse(formulaBody(form.values)).data;
  const terms = plain && raise.data ? raisedTerms(plain, raise.data, raiseUnit) : plain;
  const unmeasured = useUnmeasured(terms);

  // Typed figures stay. Untouched ones give way to those of the other type's card.
  function changeMilkType(next: MilkType): void {
    const others = !isChartTouched && isMatch(form.values, currentTerms(milkType)) && currentTerms(next);
    form.set({ milkType: next, ...others });
    if (others) input.paste(others.firstChart);
  }

  function answer(answers: typeof brought.answers): void {
    brought.answer(answers);
    form.setErrors({});
  }

  async function save(): Promise<void> {
    if (raise.error) return form.setErrors({ raise: firstProblem(raise.error) });
    if (kind === 'chart' && !chart) {
      const missing =
        input.sheets.length > 0 ? t('Answer the question above first.') : t('Paste a chart, or pick a file.');
      return form.setErrors({ chart: input.problem ?? reading?.problem ?? missing });
    }
    const question = {
      title: t('Are these rates right?'),
      confirmLabel: t('Yes, save them'),
      cancelLabel: t('Go back'),
    };
    if (doubts && !(await confirm({ ...question, message: doubts, danger: true }))) return;
    const body = {
      id,
      milkType,
      effectiveFrom,
      effectiveShift,
      ...(terms ? termsBody(terms) : formulaBody(form.values)),
    };
    const card = await form.save('addRateCard', body, { replaces: refused?.id });
    if (!card) return;
    toast(t('{{milk, word}} rate saved', { milk: MILK_TYPE_NAMES[milkType] }));
    if (!(await goOnToNextSheet([...saved, card]))) await finish([...saved, card]);
  }

  async function goOnToNextSheet(done: RateCard[]): Promise<boolean> {
    const isLeft = (type: MilkType | undefined): boolean => !!type && !done.some((card) => card.milkType === type);
    const index = chart ? input.sheets.findIndex((other) => other !== sheet && isLeft(milkNamedBy(other.name))) : -1;
    const next = input.sheets[index];
    if (!next) return false;
    const title = t('Read the sheet “{{name}}” too?', { name: next.name });
    if (
      !(await confirm({
        title,
        message: t('You will see its rates before they are saved.'),
        confirmLabel: t('Read it'),
        cancelLabel: t('Not now'),
      }))
    )
      return false;
    setSaved(done);
    setId(nextId());
    input.choose(index);
    return true;
  }

  async function finish(done: RateCard[]): Promise<void> {
    const from = min(done.filter(replacesRates).map((card) => card.effectiveFrom));
    const wantsReview =
      from &&
      (await confirm({
        title: t('Re-price earlier entries?'),
        message: t(
          'Milk already recorded since {{from, day}} keeps its old rate unless you re-price it. You will see the difference first.',
          { from },
        ),
        confirmLabel: t('See difference'),
        cancelLabel: t('Not now'),
      }));
    if (wantsReview) navigation.dispatch(StackActions.replace('Reprice', { range: { from, to: today } }));
    else leave();
  }

  return (
    <FormPage
      title={t('Set a milk rate')}
      form={{ error: form.error, refusal: reasonOf(refused?.refusal?.error) }}
      save={{ label: t('Save'), onPress: save }}
    >
      {isFirst && <MeasuringSetting />}
      <Choice
        label={t('Milk type')}
        options={optionsOf(MILK_TYPE_NAMES)}
        {...form.field('milkType')}
        onChange={changeMilkType}
      />
      <DayField label={t('Effective from')} {...form.field('effectiveFrom')} />
      <Choice label={t('First shift')} options={optionsOf(SHIFT_NAMES)} {...form.field('effectiveShift')} />
      <EndNotice card={form.values} />
      <Choice label={t('Kind of rate')} options={optionsOf(KINDS)} {...form.field('kind')} />
      {kind === 'chart' ? <ChartFields {...brought} answer={answer} doubts={doubts} /> : <FormulaFields form={form} />}
      <Notice danger text={unmeasured} />
      {unmeasured && !isFirst && <MeasuringSetting />}
      {!isFirst && (
        <Split minWidth={140}>
          <TextField
            kind="decimal"
            label={t('Raise every rate by')}
            placeholder={t('Optional')}
            {...form.field('raise')}
          />
          <Choice label={t('Raise in')} options={optionsOf(RAISE_UNITS)} {...form.field('raiseUnit')} />
        </Split>
      )}
      {terms && <RatePreview terms={terms} milkType={milkType} />}
    </FormPage>
  );
}
