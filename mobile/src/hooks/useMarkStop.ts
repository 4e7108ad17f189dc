import { goodsSeen, reasonOf, t, toApi, type Assignment, type BodyOf, type Order, type Refused } from '@dairy/domain';
import { confirm, toast } from '@/src/dialogs';
import { tick } from '@/src/platform/haptics';
import { useForm, useLeaveGuard, type Form } from './useForm';
import { useLocal } from './useRecords';
import { useWork } from './useSession';

/** A stop and its order, as the user sees them. */
export interface StopOnRoute {
  stop: Assignment;
  order: Order;
}

type Mark = Pick<BodyOf<'correctStop'>, 'outcome' | 'reason' | 'lines'>;

/** How long a driver waits to hear of newer stock before being asked. */
const SIGNAL_WAIT_MS = 4000;

/** `mark` closes or corrects a stop, and gives the refusal if there is one. `refusal` is the server's, of an earlier try. */
export function useMarkStop({ stop, order }: StopOnRoute): {
  mark(mark: Mark): Promise<Refused['error'] | undefined>;
  refusal: string | undefined;
} {
  const { local, role, syncNow } = useWork();
  const refused = useLocal(({ writes }) => writes.find(({ targetId, refusal }) => refusal && targetId === stop.id));

  async function save({ outcome, ...rest }: Mark, despiteStock?: true): Promise<Refused['error'] | undefined> {
    const body = { saw: { outcome: stop.outcome, ...goodsSeen(order) }, despiteStock, ...rest };
    const isOlder = role === 'owner' && stop.date < local.state.getState().floor;
    const basis = isOlder ? { with: { orders: toApi('orders', order) }, ...toApi('assignments', stop) } : undefined;
    const options = { targetId: stop.id, replaces: refused?.id, basis };
    const saved = await (stop.outcome === 'pending' && outcome !== 'pending' && !rest.lines
      ? local.save('closeStop', { outcome, ...body }, options)
      : local.save('correctStop', { outcome, ...body }, options));
    return saved.ok ? void tick() : saved.error;
  }

  async function mark(asked: Mark): Promise<Refused['error'] | undefined> {
    const error = await save(asked);
    if (error?.code !== 'not_enough_stock') return error;
    // The phone's figure may be from before the morning's batch.
    if (await Promise.race([syncNow(), new Promise((giveUp) => setTimeout(giveUp, SIGNAL_WAIT_MS))]))
      return save(asked);
    const isVouched = await confirm({
      title: t('Not enough stock'),
      message: t('This phone has no signal, so its stock figure may be old. Did you hand the goods over?'),
      confirmLabel: t('Yes, delivered'),
      cancelLabel: t('No'),
    });
    return isVouched ? save(asked, true) : error;
  }

  return { mark, refusal: reasonOf(refused?.refusal?.error) };
}

/** A screen that marks one stop and leaves. */
export function useStopForm<Values extends object>(
  seen: StopOnRoute,
  start: Values,
): Form<Values> & { refusal: string | undefined; finish(mark: Mark, done: string): Promise<void> } {
  const form = useForm(start);
  const leave = useLeaveGuard(form.dirty);
  const { mark, refusal } = useMarkStop(seen);
  return {
    ...form,
    refusal,
    async finish(asked, done) {
      const error = await mark(asked);
      if (error) return form.setErrors({ [error.field ?? '']: reasonOf(error) });
      toast(done);
      leave();
    },
  };
}
