// SQLite copies and checks a database in calls that block, so the daily backup has a thread of its own.
import { workerData } from 'node:worker_threads';
import { addBackup } from './folder';

await addBackup(workerData.folders, 'daily', workerData.now).catch(({ message, code }) => {
  // SQLite's own kind of error would reach the server without its message.
  throw Object.assign(new Error(message), { code });
});
