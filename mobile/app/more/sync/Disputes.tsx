import { t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { Blank, Button, confirm, Notice, Page, PageBanner, RowList } from '@/components';
import { useOpenDisputes } from '@/src/hooks/useDisputes';
import { useWork } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';
import { DisputeCard } from './DisputeCard';

/** For the owner, what waits for their ruling. For staff, how much of their own work does. */
export function useDisputeCount(): number {
  const { role, memberId } = useWork().local.actor;
  return useOpenDisputes().filter((dispute) => role === 'owner' || dispute.memberId === memberId).length;
}

export function DisputesNotice({ onSeen }: { onSeen?: () => void }): ReactNode {
  const navigation = useNavigation();
  const isOwner = useWork().role === 'owner';
  const count = useDisputeCount();
  const text = isOwner
    ? t('{{count}} disputes wait for you', { count, one: '{{count}} dispute waits for you' })
    : t('{{count}} of your changes went to the owner', { count, one: '{{count}} of your changes went to the owner' });
  const review = (): void => {
    onSeen?.();
    navigation.navigate('Disputes');
  };
  return (
    count > 0 && (
      <Notice danger={isOwner} icon="scale-balance" text={text} action={{ label: t('Review'), onPress: review }} />
    )
  );
}

export function Disputes(): ReactNode {
  const { role, syncNow } = useWork();
  const disputes = useOpenDisputes();
  const write = useWrite();

  async function turnDownAll(): Promise<void> {
    const title = t('Turn down {{count}} disputes?', { count: disputes.length, one: 'Turn down {{count}} dispute?' });
    const message = t('What is recorded will stand.');
    if (!(await confirm({ title, message, confirmLabel: t('Turn down'), danger: true }))) return;
    for (const { id } of disputes) if (!(await write('ruleOnDispute', { ruling: 'dismiss' }, { targetId: id }))) return;
  }

  return (
    <PageBanner value={null}>
      <Page
        title={t('Disputes')}
        subtitle={role === 'owner' ? t('Pick what is right') : t('The owner will decide')}
        scroll={false}
      >
        <RowList
          data={sortBy(disputes, 'madeAt')}
          keyOf={({ id }) => id}
          typeOf={({ kind }) => kind}
          renderRow={(dispute) => <DisputeCard dispute={dispute} />}
          onRefresh={syncNow}
          footer={
            role === 'owner' &&
            disputes.length > 1 && <Button variant="outline" label={t('Turn down all')} onPress={turnDownAll} />
          }
          empty={
            <Blank
              icon="check-all"
              title={t('Nothing is disputed')}
              message={t('Late corrections, and deliveries that could not be applied, come here.')}
            />
          }
        />
      </Page>
    </PageBanner>
  );
}
