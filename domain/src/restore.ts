// The calls by which phones put back what a restored server has lost.
import { z } from 'zod';
import { DAY_MS, showInstant } from './dates';
import { LIMITS } from './fields';
import { addFormat, msg, phrase, type Phrase } from './language/translate';
import { writeRoutes, type Mutation } from './routes';
import { errorReply, phoneMarks, type RestoreNotice } from './sync';

/** How long a phone keeps the writes that the server accepted from it. */
export const SENT_LOG_DAYS = 14;
export const SENT_LOG_MS = SENT_LOG_DAYS * DAY_MS;

const sentWrite = z.object({
  key: z.string(),
  method: z.string(),
  path: z.string(),
  body: z.unknown().optional(),
  receipt: z.string(),
});

export const resendInput = z.object({
  businessId: z.guid(),
  mark: phoneMarks,
  /** The last restore for which this phone sent its whole log. */
  restoreId: z.string().max(100).optional(),
  lastSyncAt: z.int().nullish(),
  writes: z.array(sentWrite).max(LIMITS.writesInPush),
  /** The phone has now sent its whole log. */
  isLast: z.boolean(),
});

export const resendReply = z.object({
  restoreId: z.string().optional(),
  mark: z.string(),
  /** The server lacks a point of history that the phone has seen. */
  isLost: z.boolean().optional(),
});

export const restoreReply = z.object({
  /** Member ids. */
  yetToReturn: z.array(z.string()),
  stoppedWaiting: z.boolean(),
  waiting: z.int(),
  refused: z.int(),
  /** The first of them, those with an `error` foremost. */
  writes: z.array(
    z.object({
      key: z.string(),
      mutation: z.enum(Object.keys(writeRoutes) as Mutation[]),
      targetId: z.string(),
      body: z.unknown(),
      memberId: z.string(),
      madeAt: z.number(),
      error: errorReply.shape.error.nullable(),
    }),
  ),
});

export const settleInput = z.object({
  /** Runs the waiting writes without those that have not come back. */
  stopWaiting: z.boolean().optional(),
  /** Drops the refused writes, if they are as many as the owner saw. */
  discard: z.int().optional(),
});

export type SentWrite = z.infer<typeof sentWrite>;
export type RestoreReply = z.infer<typeof restoreReply>;

addFormat('instant', (at) => showInstant(Number(at)));

export function restoreInWords({ backupAt: at }: RestoreNotice): Phrase {
  return at
    ? phrase('The server was restored to how it was on {{at, instant}}. Phones put later changes back by themselves.', {
        at,
      })
    : { text: msg('The server was restored from a backup. Phones put later changes back by themselves.') };
}
