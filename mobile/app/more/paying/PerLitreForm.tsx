import {
  amountFor,
  ITEM_KIND_NAMES,
  nextBillRange,
  perLitreField,
  readTyped,
  showFarmers,
  showMoney,
  showQuantity,
  sumOf,
  t,
  toFixed,
} from '@dairy/domain';
import { useMemo, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { RangeNotes } from '@/app/collection/report/RangeNotes';
import { Choice, FormPage, Notice, optionsOf, RangeField, Split, TextField, Working } from '@/components';
import { useCollectionReport } from '@/src/hooks/useCollectionReport';
import { useFarmers, useLatestBill } from '@/src/hooks/usePaying';
import { useCachedRange } from '@/src/hooks/useRecords';
import { useRemembered } from '@/src/hooks/useRemembered';
import { useToday } from '@/src/hooks/useSession';
import { useWriteForm } from '@/src/hooks/useWriteForm';
import { chosenOf, FarmerChoice } from './FarmerChoice';

const kinds = z.enum(['bonus', 'deduction']);
const terms = z.object({ perLitre: z.string(), note: z.string(), farmers: z.array(z.string()).nullable() });
const lastChoice = z.object({ kind: kinds, bonus: terms, deduction: terms });
type LastChoice = z.infer<typeof lastChoice>;

const BLANK = { perLitre: '', note: '', farmers: null };

export function PerLitreForm(): ReactNode {
  const [last, remember] = useRemembered('perLitre', lastChoice);
  return (
    last !== undefined && <Form last={last ?? { kind: 'bonus', bonus: BLANK, deduction: BLANK }} remember={remember} />
  );
}

function Form({ last, remember }: { last: LastChoice; remember: (choice: LastChoice) => void }): ReactNode {
  const today = useToday();
  const latest = useLatestBill();
  const [range, setRange] = useState(() =>
    latest?.to === today ? { from: latest.from, to: today } : nextBillRange(latest, today),
  );
  const form = useWriteForm('accountItems', {}, () => ({ kind: last.kind, ...last[last.kind] }));
  const { kind, ...typed } = form.values;
  // Dated on the range's last day, so that the bill for these days takes it.
  const date = range.to < today ? range.to : today;

  const { report, notes } = useCollectionReport(range);
  const everybody = useFarmers();
  const withMilk = useMemo(() => {
    const litres = new Map(report.suppliers.map((line) => [line.supplierId, line.litres]));
    return everybody
      .map((farmer) => ({
        litres: [farmer.id, ...farmer.linked].reduce((sum, id) => sum + (litres.get(id) ?? 0), 0),
        ...farmer,
      }))
      .filter((farmer) => farmer.litres > 0);
  }, [report, everybody]);
  const chosen = chosenOf(withMilk, typed.farmers);
  const perLitre = readTyped(typed.perLitre);
  const rate = perLitreField.safeParse(perLitre).data ?? 0;
  const total = chosen.reduce((sum, { litres }) => sum + amountFor(litres, rate), 0);
  const earlier = useCachedRange('accountItems', range).find((item) => item.perLitre && item.kind === kind);

  async function save(): Promise<void> {
    const short = notes.find((note) => note.kind === 'short' || note.kind === 'loading');
    if (short) return form.setErrors({ '': short.say() });
    const farmers = chosen.map(({ supplierId, litres }) => ({ supplierId, litres: toFixed(litres, 2) }));
    const body = { id: form.newId, date, kind, perLitre, note: typed.note, farmers };
    if (await form.finish('addPerLitre', body, t('{{amount}} goes on the next bill', { amount: showMoney(total) })))
      remember({ ...last, kind, [kind]: typed });
  }

  return (
    <FormPage
      title={t('Bonus or deduction a litre')}
      form={form}
      working={
        <Working
          label={showFarmers(chosen.length)}
          detail={`${showQuantity(sumOf(chosen, 'litres'))} × ${showMoney(rate)}`}
          value={showMoney(total)}
          testID="per-litre-total"
        />
      }
      save={{ label: t('Save'), onPress: save }}
    >
      <Choice
        label={t('Kind')}
        hideLabel
        options={optionsOf({ bonus: ITEM_KIND_NAMES.bonus, deduction: ITEM_KIND_NAMES.deduction })}
        value={kind}
        onChange={(next) => form.set({ kind: next, ...(last[next].perLitre && last[next]) })}
      />
      <Notice
        text={
          earlier &&
          t('These days already have one of {{amount}} a litre, dated {{date, day}}.', {
            amount: showMoney(earlier.perLitre!),
            date: earlier.date,
          })
        }
      />
      <Split minWidth={130}>
        <TextField kind="decimal" label={t('Amount a litre')} placeholder="₹" {...form.field('perLitre')} />
        <TextField label={t('Note')} placeholder={t('Optional')} {...form.field('note')} />
      </Split>
      <RangeField value={range} onChange={setRange} today={today} />
      <RangeNotes notes={notes} />
      <FarmerChoice farmers={withMilk} detailOf={({ litres }) => showQuantity(litres)} {...form.field('farmers')} />
    </FormPage>
  );
}
