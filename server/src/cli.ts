import { Command, InvalidArgumentError } from 'commander';
import { version } from '../../package.json';
import type { SqliteFolders } from './backups/folder';
import { backUp, restore } from './commands/backup';
import { fillDemo } from './commands/demo';
import { moveToPostgres } from './commands/moveToPostgres';
import { resetPassword } from './commands/resetPassword';
import { serve } from './commands/serve';
import { isDiskFull } from './storage/diskFull';
import type { DatabaseSource } from './storage/open';

function readPort(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('Give a number up to 65535.');
  return Number(text);
}

interface Folders {
  data: string;
  backups?: string;
}

const foldersOf = ({ data, backups }: Folders): SqliteFolders => ({ dataDir: data, backupDir: backups });

function sourceOf(options: Folders): DatabaseSource {
  const url = process.env.DATABASE_URL;
  return url ? { url } : foldersOf(options);
}

const program = new Command('dairy')
  .description('The Dairy Management server. It uses PostgreSQL if DATABASE_URL is set, and SQLite otherwise.')
  .version(version);

function addCommand(usage: string, description: string): Command {
  return program
    .command(usage)
    .description(description)
    .option('--data <dir>', 'where SQLite keeps its files', './data')
    .option('--backups <dir>', 'where SQLite is backed up daily and before an upgrade (default: backups in --data)');
}

addCommand('serve', 'serve the API and the web app')
  .option('--port <number>', 'the port to listen on, or 0 for any free one', readPort, 4000)
  .option('--host <address>', 'the address to listen on; 0.0.0.0 opens it to the network', '127.0.0.1')
  .option('--trust-proxy <addresses>', 'believe X-Forwarded-For from these addresses or ranges, such as 127.0.0.1')
  .option('--no-new-businesses', 'let nobody create a business; invited staff can still join one')
  .action((options) => serve(sourceOf(options), options));

addCommand('backup <file>', 'copy the database to a new file; the server can keep running').action((file, options) =>
  backUp(sourceOf(options), file),
);

addCommand('restore <file>', 'replace the database with a backup, keeping the old one; stop the server first').action(
  (file, options) => restore(sourceOf(options), file),
);

addCommand(
  'move-to-postgres',
  'copy everything from SQLite into the empty database at DATABASE_URL; stop the server first',
).action((options) => moveToPostgres(foldersOf(options), process.env.DATABASE_URL));

addCommand('reset-password <login>', 'print a one-time code with which an account sets a new password').action(
  (login, options) => resetPassword(sourceOf(options), login),
);

addCommand('demo', 'add a new business with sample data, and print its sign-ins').action((options) =>
  fillDemo(sourceOf(options)),
);

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  console.error(
    `dairy: ${isDiskFull(error) ? 'The disk is full, or cannot be written to. ' : ''}${error.message || error.code}`,
  );
  process.exitCode = 1;
});
