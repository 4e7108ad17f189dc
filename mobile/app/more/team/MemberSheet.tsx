import { codeReply, type TeamMember } from '@dairy/domain';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { Button, Column, confirm, Figure, Notice, Sheet, toast } from '@/components';
import { explainFailure } from '@/src/hooks/useForm';
import { useSessionState, useWork } from '@/src/hooks/useSession';
import { CodeCard, type IssuedCode } from './CodeCard';
import { ROLE_WORDS } from './roles';

interface MemberSheetProps {
  member: TeamMember;
  lastSync: string;
  onClose: () => void;
  onRemoved: () => unknown;
}

export function MemberSheet({ member, lastSync, onClose, onRemoved }: MemberSheetProps): ReactNode {
  const { local, syncNow } = useWork();
  const client = useSessionState((state) => state.client);
  const [issued, setIssued] = useState<IssuedCode>();
  const [problem, setProblem] = useState<string>();
  const isSelf = member.id === local.actor.memberId;
  const showFailure = (failure: unknown): void => setProblem(explainFailure(failure).message);

  function issueCode(): Promise<void> {
    setProblem(undefined);
    return client.call('POST', `/members/${member.id}/reset-code`, codeReply).then(setIssued, showFailure);
  }

  async function remove(): Promise<void> {
    setProblem(undefined);
    const question = {
      title: isSelf ? 'Leave this business?' : `Remove ${member.name}?`,
      message: `Access ends at once. Entries that the server has stay, but any still waiting on the phone can no longer be sent. Last sync: ${lastSync}.`,
      confirmLabel: isSelf ? 'Leave' : 'Remove',
      danger: true,
    };
    if (!(await confirm(question))) return;
    await client.call('DELETE', `/members/${member.id}`, z.object({ id: z.string() }));
    onClose();
    toast(`${member.name} was removed`);
    onRemoved();
    // Their stops were reopened on the server.
    void syncNow();
  }

  return (
    <Sheet open title={member.name} onClose={onClose}>
      {issued ? (
        <CodeCard
          issued={issued}
          steps={`To set a new password for ${member.login}, open Dairy Management and choose “Reset with a code”.`}
        />
      ) : (
        <>
          <Column gap={0}>
            <Figure label="Role" value={ROLE_WORDS[member.role].name} />
            <Figure label="Login" value={member.login} />
            <Figure label="Last sync" value={lastSync} />
          </Column>
          <Notice danger text={problem} />
          {member.role !== 'owner' && (
            <Button variant="outline" label="Get a password reset code" onPress={issueCode} />
          )}
          <Button
            variant="outline"
            label={isSelf ? 'Leave this business' : 'Remove from team'}
            onPress={() => remove().catch(showFailure)}
          />
        </>
      )}
    </Sheet>
  );
}
