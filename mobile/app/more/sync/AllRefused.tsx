import { t } from '@dairy/domain';
import type { ReactNode } from 'react';
import { Button, Column, confirm, Split } from '@/components';
import { space } from '@/constants/tokens';
import type { Judged, PendingWrite, Step } from '@/src/hooks/queuedWrites';
import { useRefusals } from '@/src/hooks/useQueue';

/** For when two phones have recorded the same shift, or one cause has refused many changes. */
export function AllRefused({ writes }: { writes: PendingWrite[] }): ReactNode {
  const refusals = useRefusals();
  const resendable = writes.filter(refusals.maySendAgain);
  const conflicts = writes.filter((write) => refusals.judge(write).useMine);

  // Each is judged in its turn, since settling one can change what the next one meets.
  async function settleEach(chosen: PendingWrite[], stepsOf: (judged: Judged) => Step[] | undefined): Promise<void> {
    for (const write of chosen) {
      const judged = refusals.judge(write);
      const steps = stepsOf(judged);
      if (steps && !(await refusals.settle(judged, steps))) return;
    }
  }

  async function preferAll(): Promise<void> {
    const title = t('Use yours in {{count}} conflicts?', {
      count: conflicts.length,
      one: 'Use yours in {{count}} conflict?',
    });
    if (await confirm({ title, message: t('Yours will replace theirs.'), confirmLabel: t('Replace') }))
      await settleEach(conflicts, (judged) => judged.useMine);
  }

  async function discardAll(): Promise<void> {
    const title = t('Discard {{count}} changes?', { count: writes.length, one: 'Discard {{count}} change?' });
    const message = t('What the server has will stand. Yours will not be sent, and cannot be brought back.');
    if (await confirm({ title, message, confirmLabel: t('Discard'), danger: true })) await settleEach(writes, () => []);
  }

  return (
    <Column style={{ paddingVertical: space.sm }}>
      <Split minWidth={140}>
        {resendable.length > 1 && (
          <Button variant="outline" label={t('Send all again')} onPress={() => refusals.sendAgain(resendable)} />
        )}
        {conflicts.length > 1 && <Button variant="outline" label={t('Use all of mine')} onPress={preferAll} />}
        <Button variant="outline" label={t('Discard all')} onPress={discardAll} />
      </Split>
    </Column>
  );
}
