import { loginField, parseInput } from '@dairy/domain';
import { issueResetCode } from '../accounts/codes';
import { openDatabase, type DatabaseSource } from '../storage/open';
import { existingFile } from '../storage/sqliteFiles';

/** Prints a code rather than a password, so that whoever runs the server never knows the password. */
export async function resetPassword(source: DatabaseSource, typedLogin: string): Promise<void> {
  const login = parseInput(loginField, typedLogin);
  if ('dataDir' in source) existingFile(source.dataDir);
  const database = await openDatabase(source);
  try {
    const user = await database.peek.selectFrom('users').select('id').where('login', '=', login).executeTakeFirst();
    if (!user) throw new Error(`No account has the login ${login}.`);
    const { code } = await database.write((tx) => issueResetCode(tx, user.id, Date.now()));
    console.log('In the app, choose “Forgot it? Reset with a code”. The code works once, within a day.');
    console.log(`Reset code for ${login}: ${code}`);
  } finally {
    await database.close();
  }
}
