import {
  bankFinder,
  ITEM_KIND_NAMES,
  itemDetails,
  showDay,
  showMoney,
  showQuantity,
  showSupplier,
  t,
  toApi,
  type AccountItem,
  type LedgerRow,
} from '@dairy/domain';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import type { ScreenProps } from '@/app/params';
import {
  Blank,
  Button,
  Gone,
  Heading,
  ListRow,
  Notice,
  Page,
  RowList,
  Sheet,
  Split,
  SyncBadge,
  Tiles,
  toast,
  Txt,
} from '@/components';
import { useFarmer, useLedger, type Farmer } from '@/src/hooks/usePaying';
import { useRows } from '@/src/hooks/useRecords';
import { useWrite } from '@/src/hooks/useWrite';
import { Awaited } from './parts';

export function FarmerAccount({ route: { params } }: ScreenProps<'FarmerAccount'>): ReactNode {
  const farmer = useFarmer(params.supplierId);
  return farmer ? <Account farmer={farmer} /> : <Gone title={t('Account')} />;
}

function wordsFor(row: LedgerRow): { title: string; note: string } {
  if (row.kind === 'takenBack') return { title: t('Payment taken back'), note: '' };
  if (row.kind === 'linked') return { title: t('Settled with a linked record'), note: '' };
  if (row.kind !== 'bill') {
    const { item } = row;
    const awaitsBill = !item.billId && (item.kind === 'bonus' || item.kind === 'deduction');
    const note = [itemDetails(item), awaitsBill && t('For the next bill')].filter(Boolean).join(' · ');
    return { title: t(ITEM_KIND_NAMES[item.kind]), note };
  }
  const { litres, recovered, net } = row.line;
  const facts = [
    showQuantity(litres),
    recovered > 0 && t('{{amount}} recovered', { amount: showMoney(recovered) }),
    t('net {{amount}}', { amount: showMoney(net) }),
  ];
  return { title: t('Milk billed'), note: facts.filter(Boolean).join(' · ') };
}

function Account({ farmer }: { farmer: Farmer }): ReactNode {
  const navigation = useNavigation();
  const { supplierId, due } = farmer;
  const ledger = useLedger([supplierId, ...farmer.linked]);
  const details = useRows('bankDetails');
  const bank = bankFinder(details)(farmer) ?? details.find((each) => each.supplierId === supplierId);
  const [opened, setOpened] = useState<AccountItem>();

  function open(row: LedgerRow): (() => void) | undefined {
    if (row.kind === 'bill') return () => navigation.navigate('ClosedBill', { billId: row.line.billId });
    if (row.kind === 'linked') return undefined;
    const { kind, billId, takenBackOn } = row.item;
    return (kind === 'payment' ? takenBackOn : billId) ? undefined : () => setOpened(row.item);
  }

  return (
    <Page
      title={showSupplier(farmer)}
      scroll={false}
      add={{ label: t('Add to an account'), onPress: () => navigation.navigate('ItemForm', { supplierId }) }}
    >
      <RowList
        data={ledger.rows}
        keyOf={({ key }) => key}
        onRefresh={ledger.retry}
        header={
          <>
            <Tiles
              items={[
                { label: t('Due'), value: showMoney(due), testID: 'due' },
                { label: t('Advance left'), value: showMoney(farmer.advanceLeft), testID: 'advance-left' },
              ]}
            />
            <Split minWidth={130}>
              <Button
                variant="outline"
                label={t('Bank details')}
                onPress={() => navigation.navigate('BankForm', { supplierId: bank?.supplierId ?? supplierId })}
              />
              {due > 0 && (
                <Button
                  label={t('Pay')}
                  onPress={() => navigation.navigate('ItemForm', { supplierId, kind: 'payment' })}
                />
              )}
            </Split>
            {bank && (
              <Txt size={14} muted>
                {[bank.holder, bank.accountNumber, bank.ifsc, bank.upiId].filter(Boolean).join(' · ')}
              </Txt>
            )}
            {ledger.rows.length > 0 && <Heading title={t('History')} trailing={t('Balance, after advances')} />}
            {ledger.rows.length > 0 && ledger.problem && (
              <Notice
                icon="cloud-off-outline"
                text={t('Only recent items are on this phone. Bills and the running balance need the network.')}
                action={{ label: t('Retry'), onPress: ledger.retry }}
              />
            )}
          </>
        }
        renderRow={(row) => (
          <ListRow
            testID="ledger-row"
            {...wordsFor(row)}
            detail={showDay(row.date)}
            value={`${row.change > 0 ? '+' : ''}${showMoney(row.change)}`}
            subValue={ledger.data ? showMoney(row.balance) : undefined}
            tags={'item' in row && <SyncBadge id={row.item.id} />}
            onPress={open(row)}
          />
        )}
        empty={
          ledger.data ? (
            <Blank
              icon="book-open-outline"
              title={t('Nothing on this account yet')}
              message={t('Press + for an advance, a deduction or a bonus.')}
            />
          ) : (
            <Awaited of={ledger} />
          )
        }
      />
      {opened && <UndoSheet item={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}

function UndoSheet({ item, onClose }: { item: AccountItem; onClose: () => void }): ReactNode {
  const write = useWrite();
  const { id, kind, groupId } = item;
  const isPayment = kind === 'payment';
  const isHeld = useRows('accountItems').some((each) => each.id === id);

  async function undo(isForAll: boolean): Promise<void> {
    onClose();
    const done = await (isForAll
      ? write('undoItemGroup', {}, { targetId: groupId! })
      : write('deleteAccountItem', {}, { targetId: id, basis: isHeld ? undefined : toApi('accountItems', item) }));
    if (done) toast(isPayment ? t('Taken back, and due again') : t('Removed'));
  }

  return (
    <Sheet open title={`${t(ITEM_KIND_NAMES[kind])} · ${showMoney(item.amount)}`} onClose={onClose}>
      <Txt muted>{[showDay(item.date), itemDetails(item)].filter(Boolean).join(' · ')}</Txt>
      {isPayment && (
        <Txt>{t('If this was a mistake or the bank returned it, take it back. It is then due again.')}</Txt>
      )}
      <Button variant="danger" label={isPayment ? t('Take back') : t('Remove')} onPress={() => undo(false)} />
      {groupId && isHeld && (
        <Button
          variant="outline"
          label={isPayment ? t('Take back from all who were paid with it') : t('Remove for all who got it')}
          onPress={() => undo(true)}
        />
      )}
    </Sheet>
  );
}
