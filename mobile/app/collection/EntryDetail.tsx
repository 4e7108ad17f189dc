import {
  MILK_TYPE_NAMES,
  showInstant,
  showMoney,
  showPercent,
  showQuantity,
  showSupplier,
  showShiftSlot,
  slipText,
  type Collection,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import {
  Button,
  Column,
  confirm,
  Figure,
  Gone,
  Heading,
  IconButton,
  Inline,
  Notice,
  Page,
  Split,
  SyncBadge,
  Tag,
  Tiles,
  toast,
  Txt,
} from '@/components';
import { aimAt } from '@/src/counter/start';
import { useEntry, useEntryChanges } from '@/src/hooks/useEntry';
import { useRow } from '@/src/hooks/useRecords';
import { useToday, useWork } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';
import { offerText } from '@/src/sharing';
import { ChangeRow } from './ChangeRow';
import { marksOf } from './EntryRow';

export function EntryDetail({ route: { params } }: ScreenProps<'EntryDetail'>): ReactNode {
  const entry = useEntry(params.entryId, params.basis);
  return entry ? <EntryFacts entry={entry} /> : <Gone title="Entry" />;
}

function EntryFacts({ entry }: { entry: Collection }): ReactNode {
  const navigation = useNavigation();
  const { local, business, role } = useWork();
  const write = useWrite();
  const today = useToday();
  const supplier = useRow('suppliers', entry.supplierId) ?? { number: 0, name: 'Unknown supplier', village: null };
  const enteredBy = useRow('members', entry.enteredBy);
  const isOwner = role === 'owner';
  const mayChange = isOwner || entry.date === today;

  function edit(): void {
    navigation.navigate('EntryForm', { entryId: entry.id, basis: aimAt(local, entry).basis });
  }

  async function remove(): Promise<void> {
    const message = `${showSupplier(supplier)}: ${showQuantity(entry.litres)}, ${showMoney(entry.amount)}. It leaves the totals and the report.`;
    if (!(await confirm({ title: 'Delete this entry?', message, confirmLabel: 'Delete', danger: true }))) return;
    if (!(await write('deleteCollection', { ifRev: entry.rev }, aimAt(local, entry)))) return;
    toast('Entry deleted');
    navigation.goBack();
  }

  const share = (): Promise<void> => offerText('Slip', slipText(business, supplier, entry));

  return (
    <Page
      title="Entry"
      subtitle={showShiftSlot(entry)}
      actions={mayChange && <IconButton danger icon="delete-outline" label="Delete entry" onPress={remove} />}
      footer={
        <Split minWidth={140}>
          <Button variant="outline" label="Share slip" onPress={share} />
          {mayChange && <Button label="Edit" onPress={edit} />}
        </Split>
      }
    >
      <Column gap={0}>
        <Txt size={20} semibold>
          {showSupplier(supplier)}
        </Txt>
        <Inline wrap gap={4}>
          <SyncBadge id={entry.id} />
          {isOwner && marksOf(entry).map((mark) => <Tag key={mark} label={mark} />)}
        </Inline>
      </Column>
      <Tiles
        items={[
          { label: `${MILK_TYPE_NAMES[entry.milkType]} milk`, value: showQuantity(entry.litres) },
          { label: 'Amount', value: showMoney(entry.amount) },
        ]}
      />
      <Column gap={0}>
        <Figure label="Fat" value={showPercent(entry.fatPct)} />
        <Figure label="SNF" value={showPercent(entry.snfPct)} />
        <Figure label="Rate" value={`${showMoney(entry.rate)} a litre`} />
        <Figure label="Entered by" value={enteredBy?.name ?? 'A former member'} />
        <Figure label="Entered at" value={showInstant(entry.createdAt)} />
      </Column>
      {!mayChange && <Notice text="Only the owner can change another day’s entries." />}
      {isOwner && entry.changedBy !== null && <EntryHistory id={entry.id} />}
    </Page>
  );
}

function EntryHistory({ id }: { id: string }): ReactNode {
  const { changes, incomplete, retry } = useEntryChanges({ collectionId: id });
  return (
    <Column gap={4}>
      <Heading title="Changes" />
      <Notice text={incomplete} action={{ label: 'Try again', onPress: retry }} />
      {changes.map((change) => (
        <ChangeRow key={change.id} change={change} />
      ))}
    </Column>
  );
}
