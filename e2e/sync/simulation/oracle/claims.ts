import { writeRoutes, type Mutation, type PushedWrite } from '@dairy/domain';

export interface Asked {
  mutation: Mutation;
  targetId?: string;
  payload: Record<string, any>;
}

const TELLING = ['id', 'ifRev', 'supplierId', 'outcome', 'ruling', 'role'];

/**
 * Names a save and its author in a way that can be worked out from the form, a queue, the wire and the server's run of
 * it alike. It uses none of the sync code's ids or keys, so two saves can share a claim, and are then counted.
 */
export function claimOf(memberId: string, { mutation, targetId, payload }: Asked) {
  const target = writeRoutes[mutation].path.includes(':id') && targetId;
  return [mutation, target, ...TELLING.map((field) => payload[field]), 'by', memberId].filter(Boolean).join(' ');
}

const BY_ROUTE = new Map(Object.entries(writeRoutes).map(([name, { method, path }]) => [method + path, name]));

export function askedBy({ method, path, body }: PushedWrite): Asked {
  const [targetId] = /[0-9a-f-]{36}/.exec(path) ?? [];
  const mutation = BY_ROUTE.get(method + (targetId ? path.replace(targetId, ':id') : path)) as Mutation;
  return { mutation, targetId, payload: body as Asked['payload'] };
}
