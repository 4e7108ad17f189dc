import type { Step } from '../steps';

export const accounts: Step[] = [
  `alter table members add column "operatorUntil" bigint`,
  `alter table members add column "deliveryUntil" bigint`,

  // A code from the server's command has no business or issuer. SQLite cannot make a column optional in place.
  `create table "passwordCodes" ("userId" text primary key references users, "businessId" text references businesses,
    "codeHash" text not null, "issuedBy" text, "expiresAt" bigint not null)`,
  `insert into "passwordCodes" select "userId", "businessId", "codeHash", "issuedBy", "expiresAt" from "resetCodes"`,
  `drop table "resetCodes"`,
  `alter table "passwordCodes" rename to "resetCodes"`,
];
