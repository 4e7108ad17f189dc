import { showCount, showInstant, type TeamMember } from '@dairy/domain';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactNode } from 'react';
import { Blank, Button, ListRow, Notice, Page, RowList } from '@/components';
import { explainFailure } from '@/src/hooks/useForm';
import { useWork } from '@/src/hooks/useSession';
import { useTeam } from '@/src/hooks/useTeam';
import { MemberSheet } from './MemberSheet';
import { ROLE_WORDS } from './roles';

function lastSyncOf({ lastSyncAt }: TeamMember): string {
  return lastSyncAt ? showInstant(Date.parse(lastSyncAt)) : 'never';
}

export function Team(): ReactNode {
  const navigation = useNavigation();
  const { memberId } = useWork().local.actor;
  const { data: members, error, refetch } = useTeam();
  const [chosen, setChosen] = useState<TeamMember>();
  const problem = error && explainFailure(error).message;
  const retry = { label: 'Try again', onPress: () => refetch() };
  // Somebody may have joined while their code was on show.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <Page
      title="Team"
      subtitle={members && showCount(members.length, 'member')}
      scroll={false}
      footer={<Button icon="plus" label="Invite a member" onPress={() => navigation.navigate('Invite')} />}
    >
      <RowList
        data={members ?? []}
        keyOf={({ id }) => id}
        onRefresh={retry.onPress}
        header={members && problem ? <Notice text={problem} action={retry} /> : undefined}
        empty={
          problem ? (
            <Blank icon="cloud-off-outline" title="The team cannot be shown" message={problem} action={retry} />
          ) : (
            <Blank loading title="Loading the team" />
          )
        }
        renderRow={(member) => (
          <ListRow
            avatar={{ name: member.name }}
            title={member.id === memberId ? `${member.name} (you)` : member.name}
            detail={`${ROLE_WORDS[member.role].name}\nLast sync: ${lastSyncOf(member)}`}
            onPress={() => setChosen(member)}
          />
        )}
      />
      {chosen && (
        <MemberSheet
          member={chosen}
          lastSync={lastSyncOf(chosen)}
          onClose={() => setChosen(undefined)}
          onRemoved={retry.onPress}
        />
      )}
    </Page>
  );
}
