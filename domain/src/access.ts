import type { Role, Row, Table } from './tables';

export const OWNER: readonly Role[] = ['owner'];
export const COUNTER_STAFF: readonly Role[] = ['owner', 'operator'];
export const DELIVERERS: readonly Role[] = ['owner', 'delivery'];

/** Logs that only the server keeps. */
const SERVER_ONLY: readonly Table[] = ['collectionChanges', 'movements', 'bills', 'billLines', 'billedDays'];

const READABLE: Record<Exclude<Role, 'owner'>, readonly Table[]> = {
  operator: ['suppliers', 'rateCards', 'collections', 'measuring'],
  // Only the rows of their own stops.
  delivery: ['assignments', 'orders', 'customers', 'products'],
};

const HIDDEN: Record<Role, Partial<Record<Table, readonly string[]>>> = {
  owner: { bills: ['unsettledDays'] },
  operator: { members: ['userId'] },
  delivery: {
    customers: ['standingOrder', 'driverId', 'pausedFrom', 'pausedTo', 'openingBalance', 'balance'],
    products: ['lowStockThreshold', 'alertArmed', 'unitFixed'],
    orders: ['paid', 'payMethod', 'received', 'formerIds'],
  },
};

export function mayRead(role: Role, table: Table): boolean {
  return role === 'owner' || READABLE[role].includes(table);
}

export function isCached(table: Table): boolean {
  return !SERVER_ONLY.includes(table);
}

/** An operator's phone also gets the team's names, to say who made a conflicting entry, and the disputes over entries. */
const ALSO_PULLED: readonly Table[] = ['members', 'disputes'];

export function isPulled(role: Role, table: Table): boolean {
  return isCached(table) && (mayRead(role, table) || (role === 'operator' && ALSO_PULLED.includes(table)));
}

export function isShownTo(role: Role, table: Table, row: Row): boolean {
  return role !== 'operator' || table !== 'disputes' || (row as Row<'disputes'>).kind === 'entry';
}

export function hiddenColumns(role: Role, table: Table): readonly string[] {
  return HIDDEN[role][table] ?? [];
}
