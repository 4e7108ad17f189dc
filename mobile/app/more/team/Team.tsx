import { showInstant, t, type TeamMember } from '@dairy/domain';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Blank, Button, ListRow, Notice, Page, RowList } from '@/components';
import { useWork } from '@/src/hooks/useSession';
import { useOpenInvites, useTeam } from '@/src/hooks/useTeam';
import { MemberSheet } from './MemberSheet';
import { OpenInvites } from './OpenInvites';
import { ROLE_NAMES } from './roles';

function lastSyncOf({ lastSyncAt }: TeamMember): string {
  return lastSyncAt ? showInstant(Date.parse(lastSyncAt)) : t('never');
}

export function Team(): ReactNode {
  const navigation = useNavigation();
  const { memberId } = useWork().local.actor;
  const { data: members, problem: teamProblem, retry: fetchTeam } = useTeam();
  const { data: invites = [], problem: invitesProblem, retry: fetchInvites } = useOpenInvites();
  const [chosen, setChosen] = useState<TeamMember>();
  const problem = teamProblem ?? invitesProblem;
  const refresh = useCallback(
    (cancelRefetch = true) => Promise.all([fetchTeam({ cancelRefetch }), fetchInvites({ cancelRefetch })]),
    [fetchTeam, fetchInvites],
  );
  const retry = { label: t('Try again'), onPress: () => refresh() };
  // Somebody may have joined while their code was on show.
  useFocusEffect(useCallback(() => void refresh(false), [refresh]));

  return (
    <Page
      title={t('Team')}
      subtitle={members && t('{{count}} members', { count: members.length, one: '{{count}} member' })}
      scroll={false}
      footer={<Button icon="plus" label={t('Invite a member')} onPress={() => navigation.navigate('Invite')} />}
    >
      <RowList
        data={members ?? []}
        keyOf={({ id }) => id}
        onRefresh={retry.onPress}
        header={members && problem ? <Notice text={problem} action={retry} /> : undefined}
        footer={invites.length > 0 && <OpenInvites invites={invites} onChanged={retry.onPress} />}
        empty={
          problem ? (
            <Blank icon="cloud-off-outline" title={t('The team cannot be shown')} message={problem} action={retry} />
          ) : (
            <Blank loading title={t('Loading the team')} />
          )
        }
        renderRow={(member) => (
          <ListRow
            avatar={{ name: member.name }}
            title={member.id === memberId ? t('{{name}} (you)', { name: member.name }) : member.name}
            detail={`${t(ROLE_NAMES[member.role])}\n${t('Last sync: {{time}}', { time: lastSyncOf(member) })}`}
            onPress={() => setChosen(member)}
          />
        )}
      />
      {chosen && (
        <MemberSheet
          member={chosen}
          lastSync={lastSyncOf(chosen)}
          isAlone={members?.length === 1}
          onClose={() => setChosen(undefined)}
          onChanged={retry.onPress}
        />
      )}
    </Page>
  );
}
