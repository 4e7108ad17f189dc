import { showDay } from '@dairy/domain';
import { daysAgo, today } from '../support/api';
import { Counter, village } from '../support/counter';
import { expect, test } from '../support/fixtures';
import { Report, setDate, setRange } from '../support/report';

const OFFLINE = /^May be incomplete: this phone last synced \d+ \w+ \d{4}, .*other phones/;

test('offline, the report has its cached days and says what is unsynced, left out or missing', async ({
  owner,
  phone,
}) => {
  const [old, yesterday] = [daysAgo(50), daysAgo(1)];
  const { ram, lakshmi } = await village(owner);
  await owner.entry(ram, { date: old });
  await owner.entry(ram, { date: yesterday });
  await phone.signIn(owner);
  const report = new Report(phone);
  await report.open(yesterday, daysAgo(-1));
  await report.expectTotals('10 L', '₹420.00');
  await report.expectNotes();

  const reconnect = await phone.blockApi();
  await phone.tab('Today');
  const counter = await new Counter(phone).open();
  await counter.record(1, '8');
  await counter.record(3, '5');
  await counter.close();
  await report.open(yesterday, daysAgo(-1));
  await report.expectTotals('23 L', '₹966.00');
  await report.expectNotes(OFFLINE, /^Includes 2 entries not yet synced\.$/);
  await setRange(phone, yesterday, yesterday);
  await report.expectNotes(OFFLINE);

  await setRange(phone, old, daysAgo(-1));
  await report.expectTotals('23 L', '₹966.00');
  await report.expectNotes(new RegExp(`^Incomplete: ${showDay(old)} – .* is not on this phone`), /Includes 2 entries/);
  await report.line('Ram Patil').click();
  await expect(report.notes).toHaveText([/^Incomplete/, /Includes 1 entry/]);
  expect((await report.pdf()).text).toMatch(/Incomplete.*Includes 1 entry not yet synced/);
  await phone.press('Back');

  // Another phone takes one of the two slots first.
  await owner.entry(lakshmi, { litres: '6' });
  await reconnect();
  await report.expectTotals('34 L', '₹1,428.00');
  await report.expectNotes(/^Leaves out 1 entry held up under “Needs attention”\.$/);
  await setRange(phone, old, yesterday);
  await report.expectTotals('20 L', '₹840.00');
  await report.expectNotes();
});

test('a waiting move out of a day older than the cache marks the report as incomplete', async ({ owner, phone }) => {
  const old = daysAgo(50);
  const { ram } = await village(owner);
  await owner.entry(ram, { date: old });
  await owner.entry(ram, { date: old, shift: 'evening', litres: '8' });
  await phone.signIn(owner);
  const report = new Report(phone);
  await report.open(old, old);
  await report.line('Ram Patil').click();

  // The server answers questions, and takes no writes.
  await phone.page.route('**/sync/push', (route) => route.abort());
  await phone.press(/8 L × ₹42\.00/);
  await phone.press('Edit');
  await setDate(phone, 'Date', daysAgo(1));
  await phone.press('Save');
  await phone.press('Move');
  await expect(phone.button('Share slip')).toBeVisible();
  await phone.press('Back');
  await report.expectTotals('10 L', '₹420.00');
  await phone.press('Back');
  await report.expectTotals('18 L', '₹756.00');
  await report.expectNotes(OFFLINE, /^Incomplete: the figures for older days wait for 1 change to sync\.$/);

  await phone.page.unroute('**/sync/push');
  await phone.reconnect();
  await report.expectTotals('10 L', '₹420.00');
  await report.expectNotes();
});

test('a phone that has not had its first download never says that no milk came', async ({ owner, phone }) => {
  await owner.entry((await village(owner)).ram);
  const download = /\/sync\/pull|\/reports\/tallies/;
  await phone.page.route(download, (route) => route.fulfill({ status: 503 }));
  await phone.signIn(owner);
  const report = new Report(phone);
  await report.open(daysAgo(1), today());
  await expect(report.notes).toHaveText(['Incomplete: this phone has not finished its first download.']);
  await expect(phone.text('Nothing to show yet')).toBeVisible();

  await phone.page.unroute(download);
  await report.expectTotals('10 L', '₹420.00');
  await report.expectNotes();
});
