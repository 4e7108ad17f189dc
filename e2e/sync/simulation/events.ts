import assert from 'node:assert/strict';
import { setImmediate as quiet } from 'node:timers/promises';
import { CallFailure, type HttpRequest } from '@/src/services/transport';
import { loginPage, refusing, type Reply } from '../support/network';
import type { Phone } from '../support/phone';
import type { Dairy } from '../support/server';
import type { StoreCall, StoreFault } from '../support/store';
import type { Dice } from './dice';
import type { Versions } from './versions';

export type Counts = Record<string, number>;

const MOST_STEPS = 5000;

const NETWORK_FATES = {
  answered: 70,
  droppedRequest: 6,
  droppedReply: 9,
  duplicate: 5,
  delayedRequest: 6,
  loginPage: 2,
  serverBusy: 2,
};

/**
 * Holds up every storage call, request and reply, and lets them through one at a time in an order that the dice choose.
 * The sync code waits on nothing else, so one seed always gives one run.
 */
export class Events {
  readonly counts: Counts = {};
  /** While false, nothing goes wrong. */
  stormy = false;
  readonly outOfRange = new Set<Phone>();
  onAnswer: (request: HttpRequest, reply: Reply) => Promise<void> = async () => {};
  private readonly waiting: (() => unknown)[] = [];
  /** Requests that their phone has given up on, and that can still reach the server. */
  private readonly strays: (() => Promise<Reply>)[] = [];
  private restarts = 0;

  constructor(
    private readonly dice: Dice,
    private readonly dairy: Dairy,
    private readonly versions: Versions,
  ) {}

  count(name: string, times = 1) {
    this.counts[name] = (this.counts[name] ?? 0) + times;
  }

  get busy() {
    return this.waiting.length > 0;
  }

  attach(phone: Phone) {
    phone.store.intercept = (call) =>
      this.stormy ? new Promise((go) => this.waiting.push(() => go(this.storeFate(call)))) : undefined;
    phone.transport = (request) =>
      new Promise((resolve, reject) => {
        const { restarts } = this;
        this.waiting.push(async () => {
          const [outcome] = await Promise.allSettled([this.carry(phone, request)]);
          this.waiting.push(() => {
            if (restarts !== this.restarts) reject(new CallFailure('offline'));
            else if (outcome.status === 'fulfilled') resolve(outcome.value);
            else reject(outcome.reason);
          });
          if (outcome.status === 'rejected' && !(outcome.reason instanceof CallFailure)) throw outcome.reason;
        });
      });
  }

  async next() {
    await this.waiting.splice(this.dice.between(0, this.waiting.length - 1), 1)[0]?.();
    await quiet();
  }

  /** Lets everything through until `job` is done. */
  async finish<Result>(job: Promise<Result>) {
    job.catch(() => undefined);
    await quiet();
    for (let steps = 0; this.busy; steps++) {
      assert(steps < MOST_STEPS, 'A phone goes on syncing for ever');
      await this.next();
    }
    return job;
  }

  /** False if there was none. */
  async landStray() {
    const [deliver] = this.strays.splice(this.dice.between(0, this.strays.length - 1), 1);
    if (!deliver) return false;
    this.count('landedLate');
    await deliver();
    return true;
  }

  /** Every open connection breaks, whether or not its request was carried out. */
  async restartServer() {
    this.restarts++;
    await this.dairy.restart();
  }

  /** For a restore. No request outlasts that. */
  stopServer() {
    this.restarts++;
    this.strays.length = 0;
  }

  private storeFate({ kind, keys }: StoreCall): StoreFault | undefined {
    if (!this.stormy || !this.dice.chance(kind === 'write' ? 0.03 : 0.005)) return;
    const midway = keys.length > 1 ? 6 : 0;
    const fault =
      kind === 'read' ? 'fail' : this.dice.weighted({ fail: 1, killBefore: 1, killAfter: 1, killMidway: midway });
    this.count(fault === 'fail' ? `failed ${kind}` : fault);
    return fault;
  }

  private async deliver(phone: Phone, request: HttpRequest) {
    const reply = await this.versions.answer(phone, request, (sent) => this.dairy.answer(sent));
    await this.onAnswer(request, reply);
    return reply;
  }

  private async carry(phone: Phone, request: HttpRequest): Promise<Reply> {
    const deliver = () => this.deliver(phone, request);
    if (!this.stormy) return deliver();
    if (this.outOfRange.has(phone)) throw new CallFailure('offline');
    const fate = this.dice.weighted(NETWORK_FATES);
    this.count(fate);
    if (fate === 'loginPage') return loginPage(request, deliver);
    if (fate === 'serverBusy') return refusing(this.dice.pick([429, 500, 503])!)(request, deliver);
    if (fate === 'delayedRequest' || fate === 'duplicate') this.strays.push(deliver);
    if (fate === 'duplicate' || fate === 'droppedReply') await deliver();
    if (fate === 'duplicate' || fate === 'answered') return deliver();
    throw new CallFailure('timeout');
  }
}
