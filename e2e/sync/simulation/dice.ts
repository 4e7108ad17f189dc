import sortBy from 'lodash/sortBy';
import { createHash } from 'node:crypto';
import { v4 as uuid } from 'uuid';

const MODULUS = 2 ** 31 - 1;

/** Every choice of one run comes from here, so that its seed repeats it. */
export class Dice {
  private state: number;

  constructor(seed: number | string) {
    // Hashed, since near seeds would otherwise start alike.
    this.state = (createHash('sha256').update(String(seed)).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  }

  fraction() {
    this.state = (this.state * 48_271) % MODULUS;
    return this.state / MODULUS;
  }

  chance(likelihood: number) {
    return this.fraction() < likelihood;
  }

  /** Both ends are included. */
  between(least: number, most: number) {
    return least + Math.floor(this.fraction() * (most - least + 1));
  }

  pick<Item>(items: readonly Item[]): Item | undefined {
    return items[this.between(0, items.length - 1)];
  }

  weighted<Name extends string>(weights: Record<Name, number>): Name {
    const entries = Object.entries<number>(weights);
    let left = this.fraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    return entries.find(([, weight]) => (left -= weight) < 0)![0] as Name;
  }

  shuffled<Item>(items: readonly Item[]): Item[] {
    return sortBy(items, () => this.fraction());
  }

  bytes(size: number) {
    return Buffer.alloc(size).map(() => this.between(0, 255)) as Buffer;
  }

  id() {
    return uuid({ random: this.bytes(16) });
  }
}
