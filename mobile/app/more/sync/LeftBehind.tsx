import { reasonOf, t } from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, IconButton, Notice, Page, RowList } from '@/components';
import { confirm, toast } from '@/src/dialogs';
import { explainFailure } from '@/src/hooks/useForm';
import { useLeftBehind, type LeftBehind as Found } from '@/src/hooks/useLeftBehind';
import { offerText } from '@/src/sharing';
import { queueAsText } from './words';
import { UnreadableCard, WriteCard } from './WriteCard';

export function LeftBehindNotice({ left: { queue, failed } }: { left: Found }): ReactNode {
  const navigation = useNavigation();
  const count = queue.writes.length + queue.unreadable.length;
  if (failed) return <Notice danger text={t('The phone’s storage could not be checked for unsent entries.')} />;
  return (
    <Notice
      icon="cloud-off-outline"
      text={
        count
          ? t('{{count}} changes for your earlier dairy could not be sent.', {
              count,
              one: '{{count}} change for your earlier dairy could not be sent.',
            })
          : null
      }
      action={{ label: t('Show'), onPress: () => navigation.navigate('LeftBehind') }}
    />
  );
}

/** What a removed member had not sent. It can be read, shared and discarded, but never sent. */
export function LeftBehind(): ReactNode {
  const navigation = useNavigation();
  const { queue, discard } = useLeftBehind();

  async function askToDiscard(): Promise<void> {
    const message = t('They are only on this phone. Share them first if the owner still needs them.');
    if (await confirm({ title: t('Discard all of these?'), message, confirmLabel: t('Discard'), danger: true }))
      await discard().then(navigation.goBack, (failure: unknown) => toast(reasonOf(explainFailure(failure))));
  }

  return (
    <Page
      title={t('Not sent')}
      subtitle={t('From your earlier dairy')}
      actions={<IconButton danger icon="delete-outline" label={t('Discard all')} onPress={askToDiscard} />}
      scroll={false}
      footer={
        <Button icon="share-variant-outline" label={t('Share as text')} onPress={() => offerText(queueAsText(queue))} />
      }
    >
      <RowList
        data={[...queue.writes, ...queue.unreadable]}
        keyOf={({ id }) => id}
        header={<Notice text={t('Share these with that dairy’s owner, who can check and enter them.')} />}
        renderRow={(write) => ('text' in write ? <UnreadableCard write={write} /> : <WriteCard write={write} />)}
      />
    </Page>
  );
}
