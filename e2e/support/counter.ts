import { expect } from '@playwright/test';
import type { Phone } from './phone';

/** The Add form, worked as an operator works it. */
export class Counter {
  constructor(readonly phone: Phone) {}

  /** From anywhere in the app. */
  async open(shift: 'Morning' | 'Evening' = 'Morning') {
    await this.phone.tab('Collection');
    await this.phone.press('Add collection');
    await this.phone.choose(shift);
    await this.phone.field('Supplier').click();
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

  /** A part of the screen that is in sight, by its test id. */
  part(id: string) {
    return this.phone.page.getByTestId(id).and(this.phone.page.locator(':visible:not([aria-hidden="true"] *)'));
  }

  get lastSave() {
    return this.part('last-save');
  }

  get guard() {
    return this.part('duplicate-guard');
  }

  /** The live rate and amount. */
  get working() {
    return this.part('working');
  }
}
