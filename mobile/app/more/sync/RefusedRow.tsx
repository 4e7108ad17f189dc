import { t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, confirm, Split, toast } from '@/components';
import type { Judged, Names, PendingWrite, Step, UnreadableWrite } from '@/src/hooks/queuedWrites';
import { useRefusals } from '@/src/hooks/useQueue';
import { useLocal } from '@/src/hooks/useRecords';
import { ConflictSides, sharedFacts, type Version } from './ConflictSides';
import { asText, describeRow, describeWrite, WRITE_WORDS } from './words';
import { UnreadableCard, WriteCard } from './WriteCard';

export function mayDiscard(values: string): Promise<boolean> {
  const message = `${values}\n\n${t('It will not be sent, and cannot be brought back.')}`;
  return confirm({ title: t('Discard your change?'), message, confirmLabel: t('Discard'), danger: true });
}

function versionsOf({ chain, sides }: Judged, names: Names): { mine: Version; theirs: Version } | undefined {
  if (!sides) return undefined;
  const { table, mine, theirs, deletes } = sides;
  const author = theirs && 'enteredBy' in theirs && names.get('members', theirs.changedBy ?? theirs.enteredBy);
  return {
    mine: {
      heading: t('Yours'),
      facts: mine ? describeRow(table, mine, names) : describeWrite(chain.at(-1)!),
      gone: deletes ? t('Deleted') : undefined,
    },
    theirs: {
      heading: author ? t('By {{name}}', { name: author.name }) : t('On the server'),
      facts: theirs ? describeRow(table, theirs, names) : [],
      gone: theirs ? undefined : t('Deleted'),
    },
  };
}

function noteOn({ automatic, useMine }: Judged): string | undefined {
  if (automatic?.[0]?.mutation.startsWith('dispute')) return t('This goes to the owner at the next sync.');
  return useMine && useMine.length > 1 ? t('“Use mine” also deletes the entry that you moved.') : undefined;
}

export function RefusedRow({ write }: { write: PendingWrite }): ReactNode {
  const navigation = useNavigation();
  const refusals = useRefusals();
  const judged = refusals.judge(write);
  const { chain, automatic, useMine, secondCan } = judged;
  const versions = versionsOf(
    judged,
    useLocal(({ records }) => records),
  );
  const form = WRITE_WORDS[write.mutation].fix;

  const settling = (steps: Step[], done: string) => async (): Promise<void> => {
    if (await refusals.settle(judged, steps)) toast(done);
  };
  async function discard(): Promise<void> {
    if (await mayDiscard(asText(describeWrite(chain.at(-1)!)))) await refusals.settle(judged, []);
  }
  const fix = form && {
    label: t('Fix'),
    onPress: () => navigation.navigate(form as 'EntryForm', { fixId: write.id }),
  };
  const choices = useMine
    ? [
        { label: t('Use mine'), onPress: settling(useMine, t('Yours will replace theirs.')) },
        { label: t('Keep theirs'), onPress: discard },
        secondCan && { label: t('Add as a second can'), onPress: settling(secondCan, t('The two cans are added.')) },
        // A taken slot is often a wrong number.
        write.mutation === 'addCollection' && chain.length === 1 && fix,
      ]
    : [
        !automatic && fix,
        refusals.maySendAgain(write) && { label: t('Send again'), onPress: () => refusals.sendAgain([write]) },
        { label: t('Discard'), onPress: discard },
      ];

  return (
    <WriteCard
      write={write}
      note={noteOn(judged)}
      {...(versions && { values: asText(sharedFacts(versions.mine, versions.theirs), '\n') })}
    >
      {versions && <ConflictSides {...versions} />}
      <Split minWidth={140}>
        {choices.map((choice) => choice && <Button key={choice.label} variant="outline" {...choice} />)}
      </Split>
    </WriteCard>
  );
}

export function UnreadableRow({ write }: { write: UnreadableWrite }): ReactNode {
  const { discardUnreadable } = useRefusals();
  return (
    <UnreadableCard write={write}>
      <Button
        variant="outline"
        label={t('Discard')}
        onPress={async () => (await mayDiscard(t('This change could not be read.'))) && discardUnreadable(write)}
      />
    </UnreadableCard>
  );
}
