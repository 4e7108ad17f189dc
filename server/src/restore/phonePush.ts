import { msg, Refusal, type Occasion, writeRoutes, type Refused, type Rule } from '@dairy/domain';
import type { BusinessTx } from '../storage/history';
import type { Footprint, Watched } from './footprints';
import { LastWrites } from './lastWrites';
import { secretOf, signReceipt } from './receipts';
import { isAwaitingPhones, isRecent, latestRestore } from './restores';

/** What a push from the app gets beyond one from a script: receipts, and patience after a restore. */
export class PhonePush {
  private readonly lastWrites: LastWrites;
  private secret?: Buffer;
  private firstMadeAt = Infinity;
  private count = 0;

  constructor(
    private readonly business: BusinessTx,
    private readonly phone: string,
  ) {
    this.lastWrites = new LastWrites(business);
  }

  /** Hands the receipt to `keep`. Later writes build on this one only if that succeeds. */
  async giveReceipt<Kept>(
    request: { key: string; fingerprint: string },
    { memberId, role, madeAt, now: at }: Occasion,
    footprint: Footprint,
    keep: (receipt: string) => Promise<Kept>,
  ): Promise<Kept> {
    const { business, phone, lastWrites } = this;
    const place = { at, seq: business.seq, index: this.count++, after: await lastWrites.before(footprint, at) };
    this.secret ??= await secretOf(business);
    const kept = await keep(
      signReceipt(this.secret, request, { memberId, role, madeAt, phone, marks: footprint.marks, ...place }),
    );
    lastWrites.note(footprint, phone, { key: request.key, at });
    this.firstMadeAt = Math.min(this.firstMadeAt, madeAt);
    return kept;
  }

  /** True if resent writes may have been waiting for one of these: it was accepted before, but its reply was lost. */
  async finish(): Promise<boolean> {
    await this.lastWrites.save();
    return this.firstMadeAt <= ((await latestRestore(this.business))?.noticedAt ?? 0);
  }

  /** Throws, so that nothing is recorded, if the write was made on a record or a version that has yet to come back. */
  async waitIfEarly(
    rule: Rule,
    { status, current }: Refused,
    watched: Watched,
    body: unknown,
    now: number,
  ): Promise<void> {
    const { id, ifRev } = body as { id?: unknown; ifRev?: unknown };
    const isEarly = status === 404 ? watched.missedRow(id) : Number(ifRev) > Number(current?.rev);
    if (!isEarly) return;
    const restore = await latestRestore(this.business);
    // No phone may have told of the restore yet. The app would take "not found" for done, and the entry would come back.
    const wouldBeDropped = rule === writeRoutes.deleteCollection.rule && status === 404 && !isRecent(restore, now);
    if (!wouldBeDropped && !isAwaitingPhones(restore, now)) return;
    throw new Refusal(424, 'not_back_yet', msg('This builds on a change that another phone has yet to put back.'));
  }
}
