import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

const clusterUrl = process.env.TEST_DATABASE_URL;
export const onPostgres = Boolean(clusterUrl);

const leftovers = [];

/** Runs after the file's tests, latest first. */
export function atEnd(cleanUp) {
  leftovers.unshift(cleanUp);
}

export async function cleanUpAll() {
  for (const cleanUp of leftovers.splice(0)) await cleanUp();
}

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'dairy-test-'));
  atEnd(() => rmSync(folder, { recursive: true }));
  return folder;
}

export async function runOnPostgres(statement, url = clusterUrl) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database of the kind under test. */
export async function freshDatabase() {
  if (!onPostgres) return { dataDir: join(scratchFolder(), 'data') };
  const url = new URL(clusterUrl);
  const name = `dairy_test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(`create database ${name}`);
  atEnd(() => runOnPostgres(`drop database ${name} with (force)`));
  url.pathname = name;
  return { url: url.href };
}
