import { useNavigation } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import type { ReactNode } from 'react';
import { Button, confirm, Split, toast } from '@/components';
import { explainFailure } from '@/src/hooks/useForm';
import { useLocal } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { findConflict, isLostInRestore, keepTheirs, maySendAgain, preferMine } from '@/src/offline/conflicts';
import type { PendingWrite, UnreadableWrite } from '@/src/offline/store/queue';
import { ConflictSides, sharedParts } from './ConflictSides';
import { asText, describeRow, describeWrite, WRITE_WORDS } from './words';
import { UnreadableCard, WriteCard } from './WriteCard';

export function toastFailure(failure: unknown): void {
  toast(explainFailure(failure).message);
}

async function discardOnceSure(values: string, discard: () => Promise<void>): Promise<void> {
  const message = `${values}\n\nIt will not be sent, and cannot be brought back.`;
  if (await confirm({ title: 'Discard your change?', message, confirmLabel: 'Discard', danger: true }))
    await discard().catch(toastFailure);
}

/** A settled conflict leaves at once, so the second half of a double tap would land on the next one. */
const unlessDoubleTap = debounce((action: () => Promise<void>) => action(), 300, { leading: true, trailing: false });

export function RefusedRow({ write }: { write: PendingWrite }): ReactNode {
  const navigation = useNavigation();
  const { local } = useWork();
  const state = useLocal((all) => all);
  const conflict = findConflict(write, state);
  const form = WRITE_WORDS[write.mutation].fix;

  if (conflict) {
    const mine = describeWrite(conflict.last);
    const theirs = describeRow(conflict.table, conflict.row, state.records);
    const takeMine = async (): Promise<void> =>
      toast((await preferMine(local, conflict))?.message ?? 'Yours will replace theirs.');
    return (
      <WriteCard write={write} values={asText(sharedParts(mine, theirs))} note={conflict.caution}>
        <ConflictSides conflict={conflict} sides={[mine, theirs]} />
        <Split minWidth={140}>
          {conflict.mine && (
            <Button
              variant="outline"
              label="Use mine"
              onPress={() => unlessDoubleTap(() => takeMine().catch(toastFailure))}
            />
          )}
          <Button
            variant="outline"
            label="Keep theirs"
            onPress={() => discardOnceSure(asText(mine), () => keepTheirs(local, conflict))}
          />
        </Split>
      </WriteCard>
    );
  }
  return (
    <WriteCard write={write}>
      <Split minWidth={140}>
        {form && !isLostInRestore(write) && (
          <Button
            variant="outline"
            label="Fix"
            onPress={() => navigation.navigate(form as 'EntryForm', { fixId: write.id })}
          />
        )}
        {maySendAgain(write) && (
          <Button
            variant="outline"
            label="Send again"
            onPress={() => local.sendAgain([write.id]).catch(toastFailure)}
          />
        )}
        <Button
          variant="outline"
          label="Discard"
          onPress={() => discardOnceSure(asText(describeWrite(write)), () => local.discard(write.id))}
        />
      </Split>
    </WriteCard>
  );
}

export function UnreadableRow({ write }: { write: UnreadableWrite }): ReactNode {
  const { local } = useWork();
  return (
    <UnreadableCard write={write}>
      <Button
        variant="outline"
        label="Discard"
        onPress={() => discardOnceSure('This change could not be read.', () => local.discard(write.id))}
      />
    </UnreadableCard>
  );
}
