import { records, type Step } from '../steps';

const add = (table: string, ...columns: string[]): string[] =>
  columns.map((column) => `alter table ${table} add column ${column}`);

export const sales: Step[] = [
  ...add(
    'customers',
    '"driverId" text',
    'stop bigint',
    '"pausedFrom" text',
    '"pausedTo" text',
    '"openingBalance" bigint not null default 0',
    'balance bigint not null default 0',
  ),

  ...add('products', '"unitFixed" smallint not null default 0'),
  `update products set "unitFixed" = 1
    where exists (select 1 from movements m where m."businessId" = products."businessId" and m."productId" = products.id)
    or exists (select 1 from orders o where o."businessId" = products."businessId" and o.lines like '%' || products.id || '%')`,

  // SQLite cannot drop a "not null", so the customer moves to a new column.
  ...add('orders', 'buyer text', 'received bigint not null default 0', 'ordered text', '"formerIds" text'),
  `update orders set buyer = "customerId", received = case when paid = 1 and status <> 'cancelled' then total else 0 end`,
  'drop index "ordersByCustomer"',
  'alter table orders drop column "customerId"',
  'alter table orders rename column buyer to "customerId"',
  'create index "ordersByCustomer" on orders ("businessId", "customerId", date)',
  'create index "ordersByPayment" on orders ("businessId", "customerId", paid, status)',
  `update customers set balance = (
    select coalesce(sum(case when status = 'delivered' or ("payMethod" is not null and status in ('open', 'assigned'))
      then total else 0 end - received), 0)
    from orders o where o."businessId" = customers."businessId" and o."customerId" = customers.id)`,

  ...add('assignments', '"reportedAt" bigint', 'corrections text'),

  ...add('income', '"customerId" text', '"payMethod" text', '"takenBack" smallint not null default 0'),
  `update income set ("customerId", "payMethod") = (
    select "customerId", "payMethod" from orders o where o."businessId" = income."businessId" and o.id = income."orderId")
    where "orderId" is not null`,
  'create index "incomeByCustomer" on income ("businessId", "customerId", date)',

  ...records(
    'dispatches',
    `rev bigint not null, "customerId" text not null, date text not null, "milkType" text not null,
    litres bigint not null, "fatPct" bigint, "snfPct" bigint, rate bigint, amount bigint not null`,
  ),
  'create index "dispatchesByDate" on dispatches ("businessId", date)',
  'create index "dispatchesByCustomer" on dispatches ("businessId", "customerId", date)',
];
