import { showCount } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, Notice, Page, RowList } from '@/components';
import { useLeftBehind, type LeftBehind as Found } from '@/src/hooks/useLeftBehind';
import { queueAsText } from '@/src/offline/describe';
import { offerText } from '@/src/sharing';
import { UnreadableCard, WriteCard } from './WriteCard';

export function LeftBehindNotice({ left: { queue, failed } }: { left: Found }): ReactNode {
  const navigation = useNavigation();
  const count = queue.writes.length + queue.unreadable.length;
  if (failed) return <Notice danger text="The phone’s storage could not be checked for unsent entries." />;
  return (
    <Notice
      icon="cloud-off-outline"
      text={count ? `${showCount(count, 'change')} for your earlier dairy could not be sent.` : null}
      action={{ label: 'Show', onPress: () => navigation.navigate('LeftBehind') }}
    />
  );
}

/** What a removed member had not sent. It can only be read and shared. */
export function LeftBehind(): ReactNode {
  const { queue } = useLeftBehind();
  return (
    <Page
      title="Not sent"
      subtitle="From your earlier dairy"
      scroll={false}
      footer={
        <Button
          icon="share-variant-outline"
          label="Share as text"
          onPress={() => offerText('List', queueAsText(queue))}
        />
      }
    >
      <RowList
        data={[...queue.writes, ...queue.unreadable]}
        keyOf={({ id }) => id}
        header={<Notice text="Share these with that dairy’s owner, who can check and enter them." />}
        renderRow={(write) => ('text' in write ? <UnreadableCard write={write} /> : <WriteCard write={write} />)}
      />
    </Page>
  );
}
