import { writeRoutes, type Mutation } from '@dairy/domain';
import findKey from 'lodash/findKey';
import mapValues from 'lodash/mapValues';
import type { Asked } from '../oracle/claims';
import { COUNTER } from './counter';
import { MANAGING } from './managing';
import { PAYING } from './paying';
import { NothingToDo, type Deeds, type Scene } from './scene';
import { SELLING } from './selling';
import { STOCK } from './stock';

/** A new write fails to compile here until it is played. */
const DEEDS: Deeds = { ...COUNTER, ...PAYING, ...STOCK, ...SELLING, ...MANAGING };

const THEMES = { counter: COUNTER, paying: PAYING, stock: STOCK, selling: SELLING };

/** Each run leans towards one write and its part of the business, so that writes build on one another and collide. */
export interface Leaning {
  favourite: Mutation;
  theme: keyof typeof THEMES;
}

/** Seeds take the writes in turn. */
export function leaningOf(seed: number): Leaning {
  const writes = Object.keys(DEEDS) as Mutation[];
  const favourite = writes[seed % writes.length]!;
  return { favourite, theme: (findKey(THEMES, (deeds) => favourite in deeds) ?? 'counter') as Leaning['theme'] };
}

const TRIES = 5;

/** Something that this user might save next, from what their phone shows. */
export async function nextDeed(scene: Scene, { favourite, theme }: Leaning): Promise<Asked | undefined> {
  const weights = mapValues(DEEDS, ([weight], mutation) => {
    if (!writeRoutes[mutation as Mutation].rule.roles.includes(scene.role)) return 0;
    if (mutation === favourite) return 200;
    return weight * (mutation in THEMES[theme] ? 12 : mutation in MANAGING ? 6 : 1);
  });
  for (let tries = 0; tries < TRIES; tries++) {
    const mutation = scene.dice.weighted(weights);
    try {
      const [payload, targetId] = await DEEDS[mutation][1](scene);
      return { mutation, payload, targetId };
    } catch (error) {
      if (!(error instanceof NothingToDo)) throw error;
    }
  }
}
