import { expect } from '@playwright/test';
import type { Account } from './api';
import { Counter } from './counter';
import type { Phone } from './phone';

export async function openSettings(phone: Phone) {
  await phone.home('Collection');
  if (await phone.page.getByRole('tab', { name: 'More' }).count()) await phone.more('Settings');
  else await phone.press('Settings');
}

export async function openSync(phone: Phone) {
  await openSettings(phone);
  await phone.press(/^Sync/);
}

/** Presses a button of the question on screen. */
export async function answer(phone: Phone, name: string) {
  await phone.page.getByRole('dialog').last().getByRole('button', { name, exact: true }).click();
}

/** Answers the question that follows a jump of the clock. */
export async function giveDate(phone: Phone, date: string) {
  const sheet = phone.page.getByRole('dialog', { name: 'What is today’s date?' });
  await sheet.getByLabel('Today’s date', { exact: true }).fill(date);
  await sheet.getByRole('radio', { name: 'Morning' }).click();
  await answer(phone, 'Use this date');
}

/** Signs in, and waits until the phone could work without a network. */
export async function startShift(phone: Phone, account: Account) {
  await phone.signIn(account);
  await openSync(phone);
  await expect(phone.text('Last synced')).toBeVisible();
  await phone.press('Back');
  await phone.press('Back');
}

/** Records morning entries, each a supplier's number and litres, and closes the form. */
export async function recordAll(phone: Phone, ...entries: [supplier: number, litres: string][]) {
  const counter = await new Counter(phone).open();
  for (const [supplier, litres] of entries) await counter.record(supplier, litres);
  await counter.close();
}

/** Collects what the app hands to the share sheet. Call it before the app opens. */
export async function watchShares(phone: Phone) {
  const shared: string[] = [];
  await phone.page.exposeFunction('noteShare', (text: string) => void shared.push(text));
  await phone.page.addInitScript('navigator.share = ({ text }) => noteShare(text)');
  return shared;
}
