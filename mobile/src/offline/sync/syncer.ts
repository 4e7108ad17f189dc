// One sync is a push and then a pull, repeated while either has more to do. It never pulls while a sent write is
// unanswered, so every page is known to include exactly the accepted writes. That keeps totals from dipping or doubling.
// If either call shows that the server was restored, the sent log goes first.
import { FIRST_DAY, LAST_DAY, msg, pullReply, restoreInWords, type PullReply } from '@dairy/domain';
import type { ServerClient } from '@/src/services/client';
import type { Clock } from '@/src/services/clock';
import { CallFailure, TIMEOUT_MS } from '@/src/services/transport';
import type { LocalStore } from '../localStore';
import { marksOf } from '../store/sentLog';
import { SCHEMA } from '../store/snapshot';
import type { SyncStatus } from '../store/status';
import { pushQueue, serverTooOld, type Link } from './push';
import { resendLog } from './resend';

const FULL_SPEED = { batchSize: 500, timeoutMs: TIMEOUT_MS };
const LONGEST_TIMEOUT_MS = 120_000;
const OUTDATED: Record<string, SyncStatus['outdated']> = { update_app: 'app', update_server: 'server' };

const codeOf = (error: unknown): string => (error instanceof CallFailure && error.refused?.error.code) || '';

export class Syncer {
  private readonly link: Link;
  private running: Promise<boolean> | undefined;
  private askedAgain = false;

  constructor(
    private readonly local: LocalStore,
    client: ServerClient,
    clock: Clock,
    private readonly businessId: string,
    private readonly onMembershipChanged: () => void,
  ) {
    this.link = { local, client, clock, stopped: false, ...FULL_SPEED };
  }

  /** True if it went through. A call during a sync makes that one go round again. It never throws. */
  sync(): Promise<boolean> {
    this.askedAgain = true;
    this.running ??= this.run();
    return this.running;
  }

  stop(): void {
    this.link.stopped = true;
  }

  private async run(): Promise<boolean> {
    const { status, state } = this.local;
    status.state.setState({ syncing: true });
    const failure = await this.exchange().then(
      () => undefined,
      (error: unknown) => this.adaptTo(error),
    );
    this.running = undefined;
    if (this.link.stopped) return false;
    const fault = [...state.getState().putOff.values()].find((reason) => reason.status >= 500);
    const outcome = failure ?? { problem: fault?.error.message ?? null, outdated: null, lastSyncAt: this.local.now() };
    const failures = status.state.getState().failures + Number(!!outcome.problem);
    await status.change({ ...outcome, failures, syncing: false });
    return !failure;
  }

  private async exchange(): Promise<void> {
    while (this.askedAgain && !this.link.stopped) {
      this.askedAgain = false;
      try {
        await pushQueue(this.link);
        // Pushing goes on between pages, so that a first download holds up no entry.
        if (!this.link.stopped && (await this.pull())) this.askedAgain = true;
      } catch (error) {
        if (codeOf(error) !== 'history_changed' || !(await this.resend())) throw error;
        this.askedAgain = true;
      }
    }
    Object.assign(this.link, FULL_SPEED);
  }

  /** Gets ready for the next try, and says what went wrong. */
  private adaptTo(error: unknown): Partial<SyncStatus> {
    if (!(error instanceof CallFailure))
      return { problem: msg('The phone’s storage is full or failing. Free some space.') };
    if (error.kind === 'timeout') this.link.timeoutMs = Math.min(this.link.timeoutMs * 2, LONGEST_TIMEOUT_MS);
    if (codeOf(error) === 'not_a_member') this.onMembershipChanged();
    const outdated = OUTDATED[codeOf(error)];
    return { problem: error.message, ...(outdated && { outdated }) };
  }

  private resend(): Promise<boolean> {
    const { remote, status } = this.local;
    const seen = { cursor: remote.snapshot.cursor ?? undefined, lastSyncAt: status.state.getState().lastSyncAt };
    return resendLog(this.link.client, remote.sentLog, { businessId: this.businessId, ...seen });
  }

  /** Pulls one page. True if there is more to pull. */
  private async pull(): Promise<boolean> {
    const { client, clock, timeoutMs } = this.link;
    const { remote, actor } = this.local;
    const { snapshot, keepFrom } = remote;
    const head = await remote.sentLog.head();
    const { sent, cursor } = marksOf(head, snapshot.cursor);
    const goesOn = snapshot.cursor && snapshot.schema === SCHEMA;
    const query = {
      ...(goesOn && { since: snapshot.cursor!, floor: snapshot.floor }),
      // A phone with a wild clock must still get an answer, since that is what corrects it.
      keep: [FIRST_DAY, keepFrom, LAST_DAY].sort()[1],
      // An earlier app's cache is fetched again, but its cursor can still show a restore.
      mark: sent ?? (goesOn ? undefined : cursor),
    };
    const page = await client.call('GET', '/sync/pull', pullReply, { query, timeoutMs });
    if (!page.protocol) throw serverTooOld();
    await clock.setFromServer(page.now);
    if (page.role !== actor.role) this.onMembershipChanged();
    const isNewRestore = (page.restored && cursor) || (page.restore && page.restore.id !== head.restoreId);
    if (isNewRestore && (await this.resend())) return true;
    await this.tellOfRestore(page);
    // The page may have set a wrong clock back, and then other days are wanted.
    const wantsOtherDays = remote.keepFrom < keepFrom;
    return !(await remote.takePage(snapshot, page)) || page.more || wantsOtherDays;
  }

  private async tellOfRestore({ restore }: PullReply): Promise<void> {
    const { status } = this.local;
    const isNews = restore && restore.id !== status.state.getState().restore?.id;
    status.state.setState({ restore: restore ?? null });
    if (isNews) await status.notify('restore', restoreInWords(restore));
  }
}
