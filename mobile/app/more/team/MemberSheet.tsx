import { codeReply, t, type IssuedCode, type TeamMember } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Button, Column, confirm, Figure, Notice, Sheet, toast, Txt } from '@/components';
import { useForm } from '@/src/hooks/useForm';
import { useGiveUp } from '@/src/hooks/useGiveUp';
import { useSessionState, useWork } from '@/src/hooks/useSession';
import { offerText } from '@/src/sharing';
import { CodeCard, codeMessage } from './CodeCard';
import { RoleChoice } from './RoleChoice';

interface MemberSheetProps {
  member: TeamMember;
  lastSync: string;
  /** The team has nobody else. */
  isAlone: boolean;
  onClose: () => void;
  onChanged: () => unknown;
}

export function MemberSheet({ member, lastSync, isAlone, onClose, onChanged }: MemberSheetProps): ReactNode {
  const { id: targetId, name, login } = member;
  const isSelf = useWork().local.actor.memberId === targetId;
  const { client, address } = useSessionState((state) => state);
  const giveUp = useGiveUp();
  const form = useForm({ role: member.role });
  const [issued, setIssued] = useState<IssuedCode>();
  const call = (request: () => Promise<unknown>): Promise<unknown> => form.send(z.undefined(), undefined, request);

  function finish(said: string): void {
    onClose();
    toast(said);
    onChanged();
  }

  async function changeRole(): Promise<void> {
    if (await form.save('changeRole', form.values, { targetId }))
      finish(t('The role of {{name}} was changed', { name }));
  }

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: isSelf ? t('Leave this business?') : t('Remove {{name}}?', { name }),
      message: t(
        'Access ends at once. Entries that the server has stay, but any still waiting on the phone can no longer be sent. Last sync: {{time}}.',
        { time: lastSync },
      ),
      confirmLabel: isSelf ? t('Leave') : t('Remove'),
      danger: true,
    });
    if (confirmed && (await form.save('removeMember', {}, { targetId }))) finish(t('{{name}} was removed', { name }));
  }

  if (issued) {
    const steps = t('To set a new password for {{login}}, open {{link}} and choose “Reset with a code”.', {
      login,
      link: `${address}/app/`,
    });
    return (
      <Sheet open title={name} onClose={onClose}>
        <CodeCard issued={issued} />
        <Txt size={14}>{steps}</Txt>
        <Button icon="share-variant-outline" label={t('Share')} onPress={() => offerText(codeMessage(issued, steps))} />
      </Sheet>
    );
  }
  return (
    <Sheet open title={name} onClose={onClose}>
      <Column gap={0}>
        <Figure label={t('Login')} value={login} />
        <Figure label={t('Last sync')} value={lastSync} />
      </Column>
      <RoleChoice {...form.field('role')} />
      <Notice danger text={form.error} />
      {form.values.role !== member.role && <Button label={t('Change role')} onPress={changeRole} />}
      {member.role !== 'owner' && (
        <Button
          variant="outline"
          label={t('Get a password reset code')}
          onPress={() => call(() => client.call('POST', `/members/${targetId}/reset-code`, codeReply).then(setIssued))}
        />
      )}
      <Button
        variant="outline"
        label={isSelf ? t('Leave this business') : t('Remove from team')}
        onPress={isAlone ? () => call(giveUp) : remove}
      />
    </Sheet>
  );
}
