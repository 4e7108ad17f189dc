import type { Step } from '../steps';

export const sync: Step[] = [
  `alter table history add column at bigint`,
  `alter table answers add column receipt text`,
  `create table "lastWrites" ("businessId" text not null, topic text not null, phone text not null, key text not null,
    at bigint not null, primary key ("businessId", topic, phone))`,
  `create table restores ("businessId" text primary key, id text not null, "noticedAt" bigint not null,
    "backupAt" bigint, "stoppedWaiting" smallint not null, returned text not null)`,
  `create table resent ("businessId" text not null, key text not null, "authorId" text not null, sent text not null,
    refusal text not null, "memberBefore" text not null, primary key ("businessId", key))`,
];
