import {
  listPaths,
  mayRead,
  notFound,
  ROLES,
  TABLE_NAMES,
  teamMember,
  type ApiRow,
  type Row,
  type Table,
} from '@dairy/domain';
import { z } from 'zod';
import { memberGuard, type Caller } from '../accounts/guards';
import { loginsOf } from '../accounts/membership';
import { describe, recordReply, removedReply } from '../http/openapi';
import { idParams, present } from '../http/records';
import type { App, Services } from '../services';
import { readerOf, type Scope } from '../storage/records';
import { listPage, listQuery, stopsPage } from './pages';
import { refuseBackwards } from './reportRoutes';
import { ownStops } from './stops';

export function addListRoutes(app: App, services: Services): void {
  const { database, now, lastSyncs } = services;

  async function show(scope: Scope, caller: Caller, table: Table, rows: Row[]): Promise<ApiRow[]> {
    const items = rows.map((row) => present(caller, table, row));
    if (table !== 'members') return items;
    const [logins, syncs] = [await loginsOf(scope), await lastSyncs.ofBusiness(scope)];
    return items.map((member) => {
      const at = syncs.get(member.id);
      return {
        ...member,
        login: logins.get(member.userId as string),
        lastSyncAt: at ? new Date(at).toISOString() : null,
      };
    });
  }

  for (const table of TABLE_NAMES) {
    const readers = ROLES.filter((role) => mayRead(role, table));
    const onRequest = memberGuard(services, readers);
    const record = table === 'members' ? teamMember : recordReply(table);
    const list = z.object({ items: z.array(z.union([record, removedReply])), cursor: z.string(), more: z.boolean() });

    app.get(
      listPaths[table],
      { onRequest, schema: { ...describe(`List ${table}`, list), querystring: listQuery(table) } },
      ({ caller, query }) =>
        database.read(async (tx) => {
          refuseBackwards(query);
          const scope = { tx, businessId: caller.businessId };
          const { rows, cursor, more } = await (caller.role === 'delivery'
            ? stopsPage(scope, table, query, caller.memberId, now())
            : listPage(scope, table, query));
          return { items: await show(scope, caller, table, rows), cursor, more };
        }),
    );

    // One bill comes with its lines, from a route of its own.
    if (table === 'bills') continue;
    app.get(
      `${listPaths[table]}/:id`,
      { onRequest, schema: { ...describe(`Read one of ${table}`, record), params: idParams } },
      ({ caller, params: { id } }) =>
        database.read(async (tx) => {
          const scope = { tx, businessId: caller.businessId };
          const row =
            caller.role === 'delivery'
              ? (await ownStops(scope, caller.memberId, now()))[table]?.find((seen) => seen.row.id === id)?.row
              : await readerOf(scope).get(table, id);
          if (!row || row.deleted) throw notFound(table);
          return (await show(scope, caller, table, [row]))[0];
        }),
    );
  }
}
