import type { Role } from '@dairy/domain';
import type { Kysely } from 'kysely';

export type Stored = string | number | null;
/** A business record as both databases hold it: flags as 0 or 1, lists as JSON text. */
export type StoredRow = Record<string, Stored>;

/** The server's own tables. Those of business records take their shape from the domain. */
export interface Schema {
  schemaVersion: { version: number };
  users: { id: string; login: string; name: string; passwordHash: string; createdAt: number };
  sessions: { refreshHash: string; userId: string; expiresAt: number };
  accessTokens: { hash: string; refreshHash: string; userId: string; expiresAt: number };
  businesses: { id: string; name: string; city: string; milkUnit: string; createdAt: number; seq: number };
  history: { businessId: string; seq: number; stamp: string; at: number | null };
  answers: {
    businessId: string;
    key: string;
    fingerprint: string;
    status: number;
    body: string;
    receipt: string | null;
  };
  lastWrites: { businessId: string; topic: string; phone: string; key: string; at: number };
  /** Each business's latest. `returned` has the ids of the members whose phones have sent their logs. */
  restores: {
    businessId: string;
    id: string;
    noticedAt: number;
    backupAt: number | null;
    stoppedWaiting: number;
    returned: string;
  };
  /** The last three are JSON. */
  resent: { businessId: string; key: string; authorId: string; sent: string; refusal: string; memberBefore: string };
  invites: {
    businessId: string;
    login: string;
    name: string;
    role: Role;
    codeHash: string;
    issuedBy: string;
    expiresAt: number;
  };
  resetCodes: {
    userId: string;
    businessId: string | null;
    codeHash: string;
    issuedBy: string | null;
    expiresAt: number;
  };
  wrongGuesses: { secret: string; address: string; count: number; until: number };
  roomTest: { filler: string };
  lastSyncs: { businessId: string; memberId: string; at: number };
  members: { businessId: string; id: string; userId: string; name: string; role: Role; active: number };
}

export type Tx = Kysely<Schema>;
export type Work<Result> = (tx: Tx) => Promise<Result>;

export interface Database {
  kind: 'sqlite' | 'postgres';
  /**
   * Resolves once the work is on disk, and keeps none of it if it throws. Work that waits in one lane shares a
   * commit. Give the business's id as the lane, since its writes wait for one another anyway.
   */
  write<Result>(work: Work<Result>, lane?: string): Promise<Result>;
  /** Whether work other than the caller's is waiting for this lane's commit, in it or behind it. */
  isAwaited(lane: string): boolean;
  /** For a single statement. */
  peek: Tx;
  /** Sees the database as it was at one moment. */
  read<Result>(work: Work<Result>): Promise<Result>;
  /** A read that pauses between its steps, on a connection that other requests do not wait for. */
  scan<Result>(work: Work<Result>): Promise<Result>;
  close(): Promise<void>;
}
