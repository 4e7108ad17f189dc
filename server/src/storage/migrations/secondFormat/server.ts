import type { Step } from '../steps';

export const server: Step[] = [
  `create table "wrongGuesses" (secret text not null, address text not null, count bigint not null,
    until bigint not null, primary key (secret, address))`,
  `create index "wrongGuessesByEnd" on "wrongGuesses" (until)`,
  `create table "roomTest" (filler text not null)`,
];
