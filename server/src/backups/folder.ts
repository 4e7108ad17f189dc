// The backups that the server takes by itself. Each is named for its kind and its time, and other files are left alone.
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { databaseFile } from '../storage/sqliteFiles';
import { writeBackup } from './file';

export interface SqliteFolders {
  dataDir: string;
  /** By default, `backups` in the data folder. */
  backupDir?: string;
}

/** Counted apart, so that an upgrade which fails at every start cannot push the daily ones out. */
const KEPT = { daily: 7, 'before-upgrade': 3 };
type Kind = keyof typeof KEPT;

const NAME = /^([a-z-]+)-(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d\.\d{3}Z)\.sqlite(\.partial.*)?$/;

const folderOf = ({ dataDir, backupDir }: SqliteFolders): string => backupDir ?? join(dataDir, 'backups');

/** Newest first. */
export function listBackups(folders: SqliteFolders, kind: Kind): { file: string; at: number; isWhole: boolean }[] {
  const folder = folderOf(folders);
  return (existsSync(folder) ? readdirSync(folder) : [])
    .flatMap((name) => {
      const [, named, hour, minute, second, partial] = NAME.exec(name) ?? [];
      if (named !== kind) return [];
      return { file: join(folder, name), at: Date.parse(`${hour}:${minute}:${second}`), isWhole: !partial };
    })
    .sort((a, b) => b.at - a.at);
}

/** Another process may be at work on a younger one. */
const ABANDONED_AFTER_MS = 3_600_000;

/** An old backup goes only once the new one is whole. */
export async function addBackup(folders: SqliteFolders, kind: Kind, now: number): Promise<void> {
  const earlier = listBackups(folders, kind);
  for (const { file, at, isWhole } of earlier) {
    if (!isWhole && now - at > ABANDONED_AFTER_MS) rmSync(file, { force: true });
  }
  const name = `${kind}-${new Date(now).toISOString().replaceAll(':', '-')}.sqlite`;
  await writeBackup(databaseFile(folders.dataDir), join(folderOf(folders), name));
  for (const { file } of earlier.filter(({ isWhole }) => isWhole).slice(KEPT[kind] - 1)) rmSync(file, { force: true });
}
