import { derivedId, toFixed, writeRoutes, type Mutation, type PushedWrite } from '@dairy/domain';
import type { Dairy } from '../support/server';

// A claim names a save in a way that can be worked out from the form, from the wire, from a queue, and from the
// server's tables alike. It uses none of the sync code's own ids or keys.

export interface Asked {
  mutation: Mutation;
  targetId?: string;
  payload: Record<string, any>;
}

export function claimOf({ mutation, targetId, payload }: Asked) {
  const detail = mutation === 'closeStop' ? payload.outcome : payload.litres;
  return [mutation, payload.id ?? targetId, detail].filter(Boolean).join(' ');
}

export function askedBy({ method, path, body }: PushedWrite): Asked {
  const [targetId] = /[0-9a-f-]{36}/.exec(path) ?? [];
  const pattern = targetId ? path.replace(targetId, ':id') : path;
  const [mutation] = Object.entries(writeRoutes).find(([, it]) => it.method === method && it.path === pattern)!;
  return { mutation: mutation as Mutation, targetId, payload: body as Asked['payload'] };
}

export interface Trace {
  claim: string;
  amount?: number;
  memberId?: string | null;
}

/** One for each time that a save took effect. */
export async function tracesOn(dairy: Dairy): Promise<Trace[]> {
  const traces: Trace[] = [];
  const add = (mutation: Mutation, id: string | null, times = 1, more = {}) =>
    traces.push(...Array.from({ length: times }, () => ({ claim: `${mutation} ${id}`, ...more })));

  const changes = new Map((await dairy.everyRow('collectionChanges')).map((change) => [change.id, change]));
  for (const entry of await dairy.everyRow('collections')) {
    const edits = Array.from({ length: entry.rev - 1 }, (_, index) => changes.get(derivedId(entry.id, index + 1))!);
    const versions = [...edits.map(({ before }) => before), entry];
    versions.forEach(({ litres, amount }, index) => {
      const { kind, memberId } = edits[index - 1] ?? { kind: 'add', memberId: entry.enteredBy };
      if (kind === 'delete') add('deleteCollection', entry.id);
      else add(`${kind}Collection` as Mutation, `${entry.id} ${toFixed(litres, 2)}`, 1, { amount, memberId });
    });
  }
  for (const { id, rev } of await dairy.everyRow('suppliers')) {
    add('addSupplier', id);
    add('editSupplier', id, rev - 1);
  }
  for (const { id } of await dairy.everyRow('rateCards')) add('addRateCard', id);
  for (const { id } of await dairy.everyRow('prices')) add('addPrice', id);
  for (const { id, rev } of await dairy.everyRow('batches')) {
    add('addBatch', id);
    add('editBatch', id, rev - 1);
  }
  for (const { id, kind } of await dairy.everyRow('movements')) if (kind === 'adjustment') add('adjustStock', id);
  for (const { id, total, status } of await dairy.everyRow('orders')) {
    add('addOrder', id, 1, { amount: total });
    if (status === 'cancelled') add('cancelOrder', id);
  }
  for (const { id, outcome, withdrawn } of await dairy.everyRow('assignments')) {
    add('assignOrder', id);
    if (outcome !== 'pending' && !withdrawn) add('closeStop', `${id} ${outcome}`);
  }
  for (const { id, source, orderId, amount } of await dairy.everyRow('income')) {
    if (source === 'other') add('addIncome', id, 1, { amount });
    else if (amount > 0) add('recordSale', orderId);
  }
  return traces;
}
