import { mayAddAsCan, showInstant, showMoney, t, type Collection, type Dispute } from '@dairy/domain';
import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { Button, confirm, Notice, Split, toast } from '@/components';
import { useStanding } from '@/src/hooks/useDisputes';
import { useLocal, useRow } from '@/src/hooks/useRecords';
import { useWork } from '@/src/hooks/useSession';
import { useWrite } from '@/src/hooks/useWrite';
import { ConflictSides, sharedFacts, type Version } from './ConflictSides';
import { asText, describeRow, tidy } from './words';
import { productAmount } from './words/kinds';
import { STATUS_NAMES } from './words/sales';
import { Card } from './WriteCard';

type Ruling = Exclude<Dispute['ruling'], 'open'>;

interface CaseProps {
  dispute: Dispute;
  title: string;
  claimed: Omit<Version, 'heading'>;
  recorded: Omit<Version, 'heading'>;
  /** The records on show, which must not have changed when the ruling arrives. */
  seen: ({ id: string; rev: number } | undefined)[];
  /** Each ruling's label. */
  rulings: Partial<Record<Ruling, string | false>>;
  caution?: string | null;
}

function Case({ dispute, title, claimed, recorded, seen, rulings, caution }: CaseProps): ReactNode {
  const { role, local } = useWork();
  const write = useWrite();
  const name = useRow('members', dispute.memberId)?.name ?? '';
  const mine = {
    ...claimed,
    heading: dispute.memberId === local.actor.memberId ? t('Yours') : t('By {{name}}', { name }),
  };
  const theirs = { ...recorded, heading: t('Recorded') };

  async function rule(ruling: Ruling, label: string): Promise<void> {
    const message = `${asText(claimed.facts)}\n\n${t('What is recorded will stand.')}`;
    if (ruling === 'dismiss' && !(await confirm({ title: t('Turn this down?'), message, confirmLabel: label }))) return;
    const versions = compact(seen).map(({ id, rev }) => ({ id, rev }));
    if (await write('ruleOnDispute', { ruling, seen: versions }, { targetId: dispute.id })) toast(t('Dispute settled'));
  }

  return (
    <Card
      icon="scale-balance"
      title={title}
      values={asText(sharedFacts(mine, theirs), '\n')}
      note={t('Saved {{time}}', { time: showInstant(dispute.madeAt) })}
    >
      <ConflictSides mine={mine} theirs={theirs} />
      <Notice text={caution} />
      {role === 'owner' && (
        <Split minWidth={140}>
          {Object.entries(rulings).map(
            ([ruling, label]) =>
              label && (
                <Button key={ruling} variant="outline" label={label} onPress={() => rule(ruling as Ruling, label)} />
              ),
          )}
        </Split>
      )}
    </Card>
  );
}

function EntryCase({ dispute, entry }: { dispute: Dispute; entry: Collection }): ReactNode {
  const names = useLocal(({ records }) => records);
  const { deletes } = dispute;
  const { own, rival, incomplete } = useStanding(entry, deletes);
  const recorded = rival ?? own;
  const moved = own && rival && asText(describeRow('collections', own, names));
  const rulings = {
    apply: t('Accept'),
    dismiss: t('Turn down'),
    add: mayAddAsCan({ entry, deletes }, { rival }) && t('Add as a second can'),
  };
  return (
    <Case
      dispute={dispute}
      title={t('Milk entry')}
      claimed={{ facts: describeRow('collections', entry, names), gone: deletes ? t('Deleted') : undefined }}
      recorded={
        recorded
          ? { facts: describeRow('collections', recorded, names) }
          : { facts: [], gone: incomplete ? '…' : t('No entry') }
      }
      seen={[own, rival]}
      rulings={incomplete ? {} : rulings}
      caution={
        incomplete ?? (moved && t('This entry was moved, so accepting it also deletes: {{entry}}', { entry: moved }))
      }
    />
  );
}

function DeliveryCase({
  dispute,
  delivery,
}: {
  dispute: Dispute;
  delivery: NonNullable<Dispute['delivery']>;
}): ReactNode {
  const names = useLocal(({ records }) => records);
  const order = useRow('orders', delivery.orderId);
  const stop = useRow('assignments', order?.assignmentId);
  const { outcome, reason, saw = order, lines } = { ...delivery, saw: delivery.saw ?? undefined };
  const goods = lines ?? saw?.lines ?? [];
  const factsOf = (seen: typeof saw, items: typeof goods, last: (string | null | undefined)[]): Version['facts'] =>
    tidy([
      seen?.customerId && names.get('customers', seen.customerId)?.name,
      [...items.map((line) => productAmount(names, line)), items === seen?.lines && showMoney(seen.total)],
      last,
    ]);
  const short = goods.flatMap(({ productId, qty }) => {
    const onHand = names.get('products', productId)?.onHand ?? qty;
    return onHand < qty && order?.status !== 'delivered' ? productAmount(names, { productId, qty: onHand }) : [];
  });
  const driver = order?.status === 'assigned' && stop ? names.get('members', stop.memberId)?.name : undefined;
  return (
    <Case
      dispute={dispute}
      title={t('Delivery')}
      claimed={{ facts: factsOf(saw, goods, [t(STATUS_NAMES[outcome]), reason]) }}
      recorded={
        order
          ? { facts: factsOf(order, order.lines, [t(STATUS_NAMES[order.status]), driver]) }
          : { facts: [], gone: t('Not on this phone') }
      }
      seen={[order]}
      rulings={{ apply: t('Accept'), dismiss: t('Turn down') }}
      caution={
        short.length > 0
          ? t('Stock has only {{stock}}. Add to it before you accept.', { stock: short.join(', ') })
          : null
      }
    />
  );
}

export function DisputeCard({ dispute }: { dispute: Dispute }): ReactNode {
  const { entry, delivery } = dispute;
  if (entry) return <EntryCase dispute={dispute} entry={entry} />;
  return delivery && <DeliveryCase dispute={dispute} delivery={delivery} />;
}
