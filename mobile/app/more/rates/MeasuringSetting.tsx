import {
  MEASURED_NAMES,
  measuringInEffect,
  readTyped,
  showPercent,
  showTyped,
  snfFromClr,
  t,
  type MeasuringTerms,
} from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { Button, Choice, Column, Notice, optionsOf, Sheet, Split, TextField, Txt } from '@/components';
import { useForm } from '@/src/hooks/useForm';
import { useRows } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';
import { nextId } from '@/src/services/ids';

/** What the centre measures beside fat. A choice is saved as it is made. */
export function MeasuringSetting(): ReactNode {
  const isOwner = useWork().role === 'owner';
  const write = useWrite();
  const terms = measuringInEffect(useRows('measuring'));
  const [changing, setChanging] = useState(false);
  return (
    <Column gap={4} testID="measuring">
      <Choice
        label={t('What the centre measures')}
        options={optionsOf(MEASURED_NAMES)}
        value={terms.reading}
        disabled={!isOwner}
        onChange={(reading) => reading !== terms.reading && write('setMeasuring', { id: nextId(), reading })}
      />
      {terms.reading === 'clr' && (
        <Notice
          text={t('SNF = CLR ÷ 4 + {{fatFactor}} × fat + {{constant}}. CLR 28 at fat 4.5% gives SNF {{snf}}.', {
            ...factorsOf(terms),
            snf: showPercent(snfFromClr(280, 45, terms)),
          })}
          action={isOwner ? { label: t('Edit'), onPress: () => setChanging(true) } : undefined}
        />
      )}
      {changing && <Factors terms={terms} onClose={() => setChanging(false)} />}
    </Column>
  );
}

function factorsOf({ fatFactor, constant }: MeasuringTerms): Record<'fatFactor' | 'constant', string> {
  return { fatFactor: showTyped(fatFactor, 2), constant: showTyped(constant, 2) };
}

function Factors({ terms, onClose }: { terms: MeasuringTerms; onClose: () => void }): ReactNode {
  const form = useForm(factorsOf(terms));
  async function save(): Promise<void> {
    const factors = { fatFactor: readTyped(form.values.fatFactor), constant: readTyped(form.values.constant) };
    if (await form.save('setMeasuring', { id: nextId(), reading: 'clr', ...factors })) onClose();
  }
  return (
    <Sheet open title={t('SNF formula')} onClose={onClose} footer={<Button label={t('Save')} onPress={save} />}>
      <Txt muted>{t('SNF = CLR ÷ 4 + fat factor × fat + constant. Entries already made do not change.')}</Txt>
      <Split>
        <TextField kind="decimal" label={t('Fat factor')} {...form.field('fatFactor')} />
        <TextField kind="decimal" label={t('Constant')} {...form.field('constant')} />
      </Split>
      <Notice danger text={form.error} />
    </Sheet>
  );
}
