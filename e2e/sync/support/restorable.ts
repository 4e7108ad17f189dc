import { TABLE_NAMES, type BodyOf, type Mutation } from '@dairy/domain';
import { randomUUID } from 'node:crypto';
import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { expect } from 'vitest';
import { Phone } from './phone';
import { openScene, saved, scratchFolder } from './scene';
import type { Dairy } from './server';

/** A dairy on disk. `backUp` gives the function that takes the server back to that moment. */
export async function openRestorable(supplierCount?: number) {
  const folder = scratchFolder();
  const [dataDir, copy] = [join(folder, 'data'), join(folder, 'copy')];
  const scene = await openScene(supplierCount, { dataDir });
  const { dairy } = scene;
  const copyWhileStopped = async (from: string, to: string) => {
    await dairy.close();
    rmSync(to, { recursive: true, force: true });
    cpSync(from, to, { recursive: true });
    await dairy.start();
    dairy.time += 1000;
  };
  const backUp = async () => {
    await copyWhileStopped(dataDir, copy);
    return () => copyWhileStopped(copy, dataDir);
  };
  return { ...scene, backUp, owner: await Phone.of(dairy, dairy.owner) };
}

/** Every row of every table, with its authors and times. */
export async function wholeBusiness(dairy: Dairy) {
  const all = {};
  for (const table of TABLE_NAMES)
    all[table] = Object.fromEntries((await dairy.everyRow(table)).map((row) => [row.id, row]));
  return all;
}

/** The phone catches up, makes a write and sends it. */
export async function does<M extends Mutation>(phone: Phone, mutation: M, body: BodyOf<M>, targetId?: string) {
  await phone.sync();
  const result = await saved(phone, mutation, body, { targetId });
  await phone.sync();
  expect(phone.state.writes).toEqual([]);
  return result;
}

export const made = <Values>(values: Values) => ({ id: randomUUID(), ...values });
