import { expect } from '@playwright/test';
import type { Account } from './api';
import type { Phone } from './phone';

/** The Add form, worked as an operator works it. */
export class Counter {
  constructor(readonly phone: Phone) {}

  /** From anywhere in the app. `say` gives a name in the phone's language. */
  async open(shift: 'Morning' | 'Evening' = 'Morning', say = (english: string) => english) {
    await this.phone.tab(say('Collection'));
    await this.phone.press(say('Add collection'));
    await this.phone.choose(say(shift));
    await this.phone.field(say('Supplier')).click();
    return this;
  }

  /** Types each value and Enter, without waiting for the app. */
  async type(...values: (string | number)[]) {
    await this.phone.page.keyboard.type(values.map((value) => `${value}\n`).join(''));
  }

  /** One ordinary entry: the digits and four presses. */
  async record(supplier: string | number, litres = '10', fat = '4.5', snf = '8.5') {
    await this.type(supplier, litres, fat, snf);
    await expect(this.lastSave).toContainText(new RegExp(`^${supplier} · .*${Number(litres)} L`));
    await expect(this.phone.field('Supplier')).toHaveValue('');
  }

  async close() {
    await this.phone.press('Back');
  }

  get lastSave() {
    return this.phone.part('last-save');
  }

  get guard() {
    return this.phone.part('duplicate-guard');
  }

  /** The live rate and amount. */
  get working() {
    return this.phone.part('working');
  }
}

/** A cow rate, and suppliers 1 to 3, of whom two share a name. */
export async function village(owner: Account) {
  await owner.rateCard();
  return {
    ram: await owner.supplier('Ram Patil', { number: 1 }),
    otherRam: await owner.supplier('Ram Patil', { number: 2, village: 'Mogri' }),
    lakshmi: await owner.supplier('लक्ष्मी त्रिपाठी', { number: 3 }),
  };
}

/** Waits until the server's entries are exactly these, in order of litres. */
export async function expectEntries(owner: Account, entries: object[]) {
  const onServer = async () => (await owner.list('/collections')).sort((a, b) => a.litres - b.litres);
  await expect.poll(onServer).toMatchObject(entries);
}
