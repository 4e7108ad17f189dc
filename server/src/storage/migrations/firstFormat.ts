import { records } from './steps';

export const firstFormat = [
  `create table users (id text primary key, login text not null unique, name text not null,
    "passwordHash" text not null, "createdAt" bigint not null)`,
  `create table sessions ("refreshHash" text primary key, "userId" text not null references users,
    "expiresAt" bigint not null)`,
  `create index "sessionsByUser" on sessions ("userId")`,
  `create table "accessTokens" (hash text primary key,
    "refreshHash" text not null references sessions on delete cascade, "userId" text not null,
    "expiresAt" bigint not null)`,
  `create index "accessTokensBySession" on "accessTokens" ("refreshHash")`,

  `create table businesses (id text primary key, name text not null, city text not null, "milkUnit" text not null,
    "createdAt" bigint not null, seq bigint not null)`,
  `create table history ("businessId" text not null, seq bigint not null, stamp text not null,
    primary key ("businessId", seq))`,
  `create table answers ("businessId" text not null, key text not null, fingerprint text not null,
    status smallint not null, body text not null, primary key ("businessId", key))`,
  `create table invites ("businessId" text not null references businesses, login text not null, name text not null,
    role text not null, "codeHash" text not null, "issuedBy" text not null, "expiresAt" bigint not null,
    primary key (login, "businessId"))`,
  `create table "resetCodes" ("userId" text primary key references users,
    "businessId" text not null references businesses, "codeHash" text not null, "issuedBy" text not null,
    "expiresAt" bigint not null)`,
  `create table "lastSyncs" ("businessId" text not null, "memberId" text not null, at bigint not null,
    primary key ("businessId", "memberId"))`,

  ...records('members', `"userId" text not null, name text not null, role text not null, active smallint not null`),
  `create unique index "oneBusinessAtATime" on members ("userId") where active = 1`,

  ...records(
    'suppliers',
    `rev bigint not null, number bigint not null, name text not null, phone text, village text,
    "milkType" text not null, archived smallint not null`,
  ),
  `create unique index "oneSupplierANumber" on suppliers ("businessId", number) where deleted = 0`,

  ...records(
    'rateCards',
    `"effectiveFrom" text not null, rank bigint not null, "milkType" text not null, "baseRate" bigint,
    "baseFat" bigint, "perFatPoint" bigint, "baseSnf" bigint, "perSnfPoint" bigint, chart text`,
  ),

  ...records(
    'collections',
    `rev bigint not null, "supplierId" text not null, date text not null, shift text not null,
    "milkType" text not null, litres bigint not null, "fatPct" bigint not null, "snfPct" bigint not null,
    rate bigint not null, amount bigint not null, "rateOverride" bigint, "rateCardId" text,
    "enteredBy" text not null, "changedBy" text, "createdAt" bigint not null, "syncedLate" smallint not null`,
  ),
  `create unique index "oneEntryASlot" on collections ("businessId", date, shift, "supplierId") where deleted = 0`,
  `create index "collectionsBySupplier" on collections ("businessId", "supplierId", date) where deleted = 0`,

  ...records(
    'collectionChanges',
    `"collectionId" text not null, kind text not null, "memberId" text not null, at bigint not null,
    "before" text not null`,
  ),
  `create index "collectionChangesByEntry" on "collectionChanges" ("businessId", "collectionId", seq)`,

  ...records(
    'customers',
    `rev bigint not null, name text not null, phone text, address text not null, "standingOrder" text not null,
    archived smallint not null`,
  ),

  ...records(
    'products',
    `rev bigint not null, name text not null, unit text not null, active smallint not null,
    archived smallint not null, "lowStockThreshold" bigint not null, "onHand" bigint not null check ("onHand" >= 0),
    "alertArmed" smallint not null`,
  ),

  ...records(
    'prices',
    `"effectiveFrom" text not null, rank bigint not null, "productId" text not null, price bigint not null`,
  ),
  `create index "pricesByProduct" on prices ("businessId", "productId")`,

  ...records(
    'orders',
    `rev bigint not null, "customerId" text not null, date text not null, lines text not null, total bigint not null,
    status text not null, paid smallint not null, "payMethod" text, "assignmentId" text, "createdAt" bigint not null`,
  ),
  `create index "ordersByDate" on orders ("businessId", date)`,
  `create index "ordersByCustomer" on orders ("businessId", "customerId", date)`,
  `create index "ordersByStatus" on orders ("businessId", status, paid)`,

  ...records(
    'assignments',
    `"orderId" text not null, "memberId" text not null, date text not null, "assignedAt" bigint not null,
    outcome text not null, withdrawn smallint not null, reason text, "closedAt" bigint`,
  ),
  `create index "assignmentsByDate" on assignments ("businessId", date)`,
  `create index "assignmentsByOrder" on assignments ("businessId", "orderId", seq)`,
  `create index "assignmentsByOutcome" on assignments ("businessId", outcome, "memberId", "closedAt")`,

  ...records(
    'batches',
    `rev bigint not null, date text not null, "milkLitresUsed" bigint not null, "productId" text not null,
    "qtyProduced" bigint not null, note text`,
  ),
  `create index "batchesByDate" on batches ("businessId", date)`,

  ...records(
    'movements',
    `"productId" text not null, change bigint not null, kind text not null, "refId" text, reason text,
    at bigint not null`,
  ),
  `create index "movementsByProduct" on movements ("businessId", "productId", seq)`,

  ...records(
    'income',
    `rev bigint not null, date text not null, amount bigint not null, source text not null, "orderId" text, note text`,
  ),
  `create index "incomeByDate" on income ("businessId", date)`,

  ...records(
    'alerts',
    `"productId" text not null, date text not null, at bigint not null, "onHand" bigint not null,
    threshold bigint not null`,
  ),
  `create index "alertsByDate" on alerts ("businessId", date)`,
];
