import { t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { Blank, Notice, Page, PageBanner, RowList } from '@/components';
import { useOpenDisputes } from '@/src/hooks/useDisputes';
import { useWork } from '@/src/hooks/useSession';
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
  return (
    <PageBanner value={null}>
      <Page
        title={t('Disputes')}
        subtitle={role === 'owner' ? t('Pick what is right') : t('The owner will decide')}
        scroll={false}
      >
        <RowList
          data={sortBy(useOpenDisputes(), 'madeAt')}
          keyOf={({ id }) => id}
          typeOf={({ kind }) => kind}
          renderRow={(dispute) => <DisputeCard dispute={dispute} />}
          onRefresh={syncNow}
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
