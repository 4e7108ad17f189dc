import { invitesReply, reasonOf, showInstant, t, type OpenInvite } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Column, confirm, Heading, IconButton, ListRow, toast } from '@/components';
import { explainFailure } from '@/src/hooks/useForm';
import { useSessionState } from '@/src/hooks/useSession';
import { ROLE_NAMES } from './roles';

/** The server keeps no code, so a tap on an invite leads to a new one. */
export function OpenInvites({ invites, onChanged }: { invites: OpenInvite[]; onChanged: () => unknown }): ReactNode {
  const { navigate } = useNavigation();
  const client = useSessionState((state) => state.client);

  async function cancel({ name, login }: OpenInvite): Promise<void> {
    const confirmed = await confirm({
      title: t('Cancel the invite to {{name}}?', { name }),
      message: t('Its link and code stop working.'),
      confirmLabel: t('Cancel invite'),
      cancelLabel: t('Keep it'),
      danger: true,
    });
    if (!confirmed) return;
    await client
      .call('POST', '/invites/cancel', invitesReply, { body: { login } })
      .then(onChanged, (failure: unknown) => toast(reasonOf(explainFailure(failure))));
  }

  return (
    <Column gap={0}>
      <Heading title={t('Invited')} />
      {invites.map((invite) => {
        const { name, login, role, expiresAt } = invite;
        return (
          <ListRow
            key={login}
            avatar={{ icon: 'email-outline' }}
            title={name}
            detail={`${t(ROLE_NAMES[role])} · ${login}`}
            note={t('Until {{time}}', { time: showInstant(Date.parse(expiresAt)) })}
            chevron={false}
            onPress={() => navigate('Invite', { name, login, role })}
            trailing={
              <IconButton
                icon="close"
                label={t('Cancel the invite to {{name}}', { name })}
                onPress={() => cancel(invite)}
              />
            }
          />
        );
      })}
    </Column>
  );
}
