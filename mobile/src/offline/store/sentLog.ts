// The writes that the server accepted from this phone lately, each with its receipt, for the day on which the server is
// restored from a backup. They are stored deflated, in pieces whose keys name their day, and outlast a sign-out.
import { addDays, resendInput, SENT_LOG_DAYS, type Day, type PhoneMarks, type SentWrite } from '@dairy/domain';
import { deflateSync, inflateSync, strFromU8, strToU8 } from 'fflate';
import { v4 as uuid } from 'uuid';
import { z } from 'zod';
import { keysWhere, parseStored, readKey, type KeyValueStore } from '@/src/services/storage';
import { SENT, SENT_HEAD } from './keys';

const storedHead = z.object({
  /** A point in the server's history that includes the whole log. */
  mark: z.string().optional(),
  /** The last restore for which the whole log was sent again. */
  restoreId: z.string().optional(),
  /** The cache's cursor at that time. If the server lacks it, that is no longer news. */
  lostCursor: z.string().optional(),
});

export type LogHead = z.infer<typeof storedHead>;

/** The points of history that the phone has seen. A server that lacks one has been restored. */
export function marksOf({ mark, lostCursor }: LogHead, cursor?: string | null): PhoneMarks {
  return { sent: mark, cursor: cursor && cursor !== lostCursor ? cursor : undefined };
}

/** With a signal, writes go one by one, and such pieces hardly deflate. This many are joined into one. */
const JOIN_AT = 50;
const SMALL = '.small';
/** In characters before deflating. A piece is sent as one request. */
const LARGEST_PIECE = 200_000;

const isLogKey = (key: string): boolean => key.includes(`/${SENT}`);
const dayIn = (key: string): Day => key.split('/').at(-2)!;

export class SentLog {
  /** Writes for which there was no room yet. */
  private unstored: SentWrite[] = [];
  private unstoredMark: string | undefined;

  constructor(
    private readonly store: KeyValueStore,
    private readonly scope: string,
  ) {}

  async head(): Promise<LogHead> {
    const stored = parseStored(storedHead, await readKey(this.store, this.scope + SENT_HEAD));
    return { ...stored, ...(this.unstoredMark && { mark: this.unstoredMark }) };
  }

  async setHead(head: LogHead): Promise<void> {
    await this.store.setItem(this.scope + SENT_HEAD, JSON.stringify(head));
    this.unstoredMark = undefined;
  }

  add(writes: readonly SentWrite[], mark: string): void {
    this.unstored = [...this.unstored, ...writes];
    this.unstoredMark = mark;
  }

  /** Stores what was added. If this throws, the next call tries again. */
  async save(today: Day): Promise<void> {
    if (!this.unstoredMark && this.unstored.length === 0) return;
    const keys = await keysWhere(this.store, isLogKey);
    const oldest = addDays(today, -SENT_LOG_DAYS);
    const expired = keys.filter((key) => dayIn(key) < oldest);
    await this.store.multiRemove(expired);
    await this.storePieces(today, this.unstored);
    this.unstored = [];
    await this.setHead(await this.head());

    const small = keys.filter((key) => key.startsWith(this.scope) && key.endsWith(SMALL) && !expired.includes(key));
    if (small.length < JOIN_AT) return;
    await this.storePieces(today, (await Promise.all(small.map((key) => this.read(key)))).flat());
    await this.store.multiRemove(small);
  }

  /** Gives `send` the whole log, a piece at a time and in no order. */
  async forEachPiece(send: (writes: SentWrite[]) => Promise<unknown>): Promise<void> {
    const keys = await keysWhere(this.store, (key) => key.startsWith(this.scope + SENT));
    const rest = [...this.unstored];
    for (const key of keys) {
      const writes = await this.read(key);
      if (key.endsWith(SMALL)) rest.push(...writes);
      else await send(writes);
    }
    for (const piece of inPieces(rest)) await send(piece);
  }

  /** Drops the oldest day of every log on the phone, since an unsent write matters more. False if little is left. */
  async makeRoom(): Promise<boolean> {
    const keys = await keysWhere(this.store, (key) => isLogKey(key) && !key.endsWith(SMALL));
    const [oldest] = keys.map(dayIn).sort();
    await this.store.multiRemove(keys.filter((key) => dayIn(key) === oldest));
    return keys.length > 0;
  }

  private async storePieces(day: Day, writes: readonly SentWrite[]): Promise<void> {
    for (const piece of inPieces(writes)) {
      const key = `${this.scope}${SENT}${day}/${uuid().slice(0, 8)}${writes.length < JOIN_AT ? SMALL : ''}`;
      await this.store.setItem(key, btoa(strFromU8(deflateSync(strToU8(JSON.stringify(piece))), true)));
    }
  }

  /** A damaged piece has nothing to give. The server finds lesser damage by the receipts. */
  private async read(key: string): Promise<SentWrite[]> {
    const text = await readKey(this.store, key);
    try {
      return resendInput.shape.writes.parse(JSON.parse(strFromU8(inflateSync(strToU8(atob(text ?? ''), true)))));
    } catch {
      return [];
    }
  }
}

function inPieces(writes: readonly SentWrite[]): SentWrite[][] {
  const pieces: SentWrite[][] = [];
  let room = 0;
  for (const write of writes) {
    const size = JSON.stringify(write).length;
    if (size > room) {
      pieces.push([]);
      room = LARGEST_PIECE;
    }
    pieces.at(-1)!.push(write);
    room -= size;
  }
  return pieces;
}
