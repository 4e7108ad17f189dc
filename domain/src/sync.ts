import { z } from 'zod';
import type { Instant } from './dates';
import { dayField, LIMITS } from './fields';
import { msg } from './language/translate';
import type { Packed } from './pack';
import { Refusal } from './refusal';
import { writeRoutes, type Mutation } from './routes';
import { ROLES, type Table } from './tables';
import type { ApiRow } from './wire';

/** Goes up when a release changes the tables, the writes or the sync calls. The first release, 1, sent no number. */
export const PROTOCOL = 2;
/** The app names its protocol in every call. A server with another refuses the call, and records nothing. */
export const PROTOCOL_HEADER = 'dairy-protocol';

export function updateNeeded(older: 'app' | 'server'): Refusal {
  return older === 'app'
    ? new Refusal(
        426,
        'update_app',
        msg('This app is older than the server. Update the app. Nothing you record is lost.'),
      )
    : new Refusal(
        426,
        'update_server',
        msg('The server is older than this app. Ask the owner to update the server. Nothing you record is lost.'),
      );
}

/** A phone names the business that its queue and cache belong to. Any other gets 403 `not_a_member`. */
export const BUSINESS_HEADER = 'business-id';

/**
 * A point in one business's history, from a push's reply. A server that was restored to before that point answers 409
 * `history_changed`, and does nothing else.
 */
const mark = z.string().max(200).optional();

/** The app sends the mark of its sent log and the cursor of its cache. */
export const phoneMarks = z.object({ sent: mark, cursor: mark });

export const pushInput = z.object({
  writes: z
    .array(
      z.object({
        key: z.string(),
        method: z.string(),
        path: z.string(),
        body: z.unknown().optional(),
        madeAt: z.string().optional(),
        after: z.array(z.string()).max(LIMITS.writesInPush).optional(),
        /** Unless the key has an answer already, it gets 409 `withdrawn`, so that the write can never run. */
        withdrawn: z.boolean().optional(),
      }),
    )
    .max(LIMITS.writesInPush),
  mark: z.union([mark, phoneMarks]).optional(),
});

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.string().optional(),
    text: z.string().optional(),
    params: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
  }),
  current: (z.looseObject({ id: z.string() }) as z.ZodType<ApiRow>).optional(),
});

export const pushReply = z.object({
  results: z.array(
    errorReply.partial().extend({
      status: z.int(),
      /** What the write's own route would have answered. Only for a write that needs the network. */
      reply: z.unknown().optional(),
      /** For the app's sent log. */
      receipt: z.string().optional(),
    }),
  ),
  mark: z.string(),
  now: z.number(),
});

export const pullQuery = z.object({
  since: z.string().max(200).optional(),
  /** The phone holds every record dated from here on. By default, the floor of the page that gave `since`. */
  floor: dayField.optional(),
  /** The oldest day that the phone wants. By default, all of history. */
  keep: dayField.optional(),
  mark,
});

export const restoreNotice = z.object({
  id: z.string(),
  /** The time of the backup's last change, if that is known. */
  backupAt: z.number().nullable(),
  /** Writes that phones have sent again, and that are waiting or refused. */
  notBack: z.int(),
});

/**
 * One page, read at one moment. It has every change since the cursor, and the whole of the days by which it lowers the
 * floor. So a phone can store each page as it comes, and never holds half of a write.
 */
export const pullReply = z.object({
  cursor: z.string(),
  /** With this page, the phone holds every record dated from here on. `FIRST_DAY` if nothing is older. */
  floor: z.string(),
  /** Older days, down to `keep`, are still to come. */
  more: z.boolean(),
  /** The page is a fresh start: reference tables, unsettled records and the days from `floor` on. */
  replace: z.boolean(),
  /** The cursor is not in the server's history, so the phone may hold what the server has lost. Implies `replace`. */
  restored: z.boolean(),
  /** The business's latest restore, while it matters. */
  restore: restoreNotice.optional(),
  /** The first release sent none. */
  protocol: z.int().optional(),
  role: z.enum(ROLES),
  now: z.number(),
  /** Only tables that have rows. */
  tables: z.record(z.string(), z.object({ count: z.int(), columns: z.looseObject({}) })) as z.ZodType<
    Partial<Record<Table, Packed>>
  >,
});

export type PushedWrite = z.infer<typeof pushInput>['writes'][number];
export type PhoneMarks = z.infer<typeof phoneMarks>;
export type RestoreNotice = z.infer<typeof restoreNotice>;
export type PushReply = z.infer<typeof pushReply>;
export type PullReply = z.infer<typeof pullReply>;

/** A write as `/sync/push` takes it. */
export function pushedWrite(
  key: string,
  mutation: Mutation,
  body: unknown,
  madeAt: Instant,
  targetId = '',
): PushedWrite {
  const { method, path } = writeRoutes[mutation];
  return { key, method, path: path.replace(':id', targetId), body, madeAt: new Date(madeAt).toISOString() };
}
