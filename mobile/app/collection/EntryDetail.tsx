import {
  MILK_TYPE_NAMES,
  showInstant,
  showMoney,
  showPercent,
  showQuantity,
  showSupplier,
  showShiftSlot,
  showTyped,
  t,
  type Collection,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import {
  Button,
  Column,
  confirm,
  DisputedTag,
  Figure,
  Gone,
  Heading,
  IconButton,
  Inline,
  Notice,
  Page,
  SyncBadge,
  Tag,
  Tiles,
  toast,
  Txt,
} from '@/components';
import { aimAt } from '@/src/counter/start';
import { useEntry, useEntryChanges } from '@/src/hooks/useEntry';
import { useRow } from '@/src/hooks/useRecords';
import { useSlip } from '@/src/hooks/useSlip';
import { useToday, useWork } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';
import { ChangeRow } from './ChangeRow';
import { marksOf } from './EntryRow';

export function EntryDetail({ route: { params } }: ScreenProps<'EntryDetail'>): ReactNode {
  const entry = useEntry(params.entryId, params.basis);
  return entry ? <EntryFacts entry={entry} /> : <Gone title={t('Entry')} />;
}

function EntryFacts({ entry }: { entry: Collection }): ReactNode {
  const navigation = useNavigation();
  const { local, role } = useWork();
  const write = useWrite();
  const slip = useSlip();
  const today = useToday();
  const supplier = useRow('suppliers', entry.supplierId) ?? { number: 0, name: t('Unknown supplier'), village: null };
  const enteredBy = useRow('members', entry.enteredBy);
  const isOwner = role === 'owner';
  const mayChange = isOwner || entry.date === today;

  function edit(): void {
    navigation.navigate('EntryForm', { entryId: entry.id, basis: aimAt(local, entry).basis });
  }

  async function remove(): Promise<void> {
    const message = t('{{supplier}}: {{litres}}, {{amount}}. It leaves the totals and the report.', {
      supplier: showSupplier(supplier),
      litres: showQuantity(entry.litres),
      amount: showMoney(entry.amount),
    });
    if (!(await confirm({ title: t('Delete this entry?'), message, confirmLabel: t('Delete'), danger: true }))) return;
    if (!(await write('deleteCollection', { ifRev: entry.rev }, aimAt(local, entry)))) return;
    toast(t('Entry deleted'));
    navigation.goBack();
  }

  return (
    <Page
      title={t('Entry')}
      subtitle={showShiftSlot(entry)}
      actions={mayChange && <IconButton danger icon="delete-outline" label={t('Delete entry')} onPress={remove} />}
      footer={
        <Inline>
          <IconButton icon="printer-outline" label={t('Print slip')} onPress={() => slip.print(entry)} />
          <IconButton icon="message-text-outline" label={t('Send slip by SMS')} onPress={() => slip.sms(entry)} />
          <IconButton icon="share-variant-outline" label={t('Share slip')} onPress={() => slip.share(entry)} />
          <Column grow>{mayChange && <Button label={t('Edit')} onPress={edit} />}</Column>
        </Inline>
      }
    >
      <Column gap={0}>
        <Txt size={20} semibold>
          {showSupplier(supplier)}
        </Txt>
        <Inline wrap gap={4}>
          <SyncBadge id={entry.id} />
          <DisputedTag entry={entry} />
          {isOwner && marksOf(entry).map((mark) => <Tag key={mark} label={mark} />)}
        </Inline>
      </Column>
      <Tiles
        items={[
          {
            label: t('{{milk, word}} milk', { milk: MILK_TYPE_NAMES[entry.milkType] }),
            value: showQuantity(entry.litres),
          },
          { label: t('Amount'), value: showMoney(entry.amount) },
        ]}
      />
      <Column gap={0}>
        <Figure label={t('Fat')} value={showPercent(entry.fatPct)} />
        {entry.clr !== null && <Figure label={t('CLR')} value={showTyped(entry.clr, 1)} />}
        <Figure label={t('SNF')} value={showPercent(entry.snfPct)} />
        <Figure label={t('Rate')} value={t('{{rate}} a litre', { rate: showMoney(entry.rate) })} />
        <Figure label={t('Entered by')} value={enteredBy?.name ?? t('A former member')} />
        <Figure label={t('Entered at')} value={showInstant(entry.createdAt)} />
      </Column>
      {!mayChange && <Notice text={t('Only the owner can change another day’s entries.')} />}
      {isOwner && entry.changedBy !== null && <EntryHistory id={entry.id} />}
    </Page>
  );
}

function EntryHistory({ id }: { id: string }): ReactNode {
  const { changes, incomplete, retry } = useEntryChanges({ collectionId: id });
  return (
    <Column gap={4}>
      <Heading title={t('Changes')} />
      <Notice text={incomplete} action={{ label: t('Try again'), onPress: retry }} />
      {changes.map((change) => (
        <ChangeRow key={change.id} change={change} />
      ))}
    </Column>
  );
}
