import { loginField, parseInput } from '@dairy/domain';
import { hashPassword, randomPassword } from '../accounts/secrets';
import { setPassword } from '../accounts/sessions';
import { existingFile, openDatabase, type DatabaseSource } from '../storage/open';

/** The password is made here, since one given as an argument would stay in the shell's history. */
export async function resetPassword(source: DatabaseSource, typedLogin: string): Promise<void> {
  const login = parseInput(loginField, typedLogin);
  if ('dataDir' in source) existingFile(source.dataDir);
  const database = await openDatabase(source);
  try {
    const user = await database.peek.selectFrom('users').select('id').where('login', '=', login).executeTakeFirst();
    if (!user) throw new Error(`No account has the login ${login}.`);
    const password = randomPassword();
    const passwordHash = await hashPassword(password);
    await database.write((tx) => setPassword(tx, user.id, passwordHash));
    console.log(`New password for ${login}: ${password}`);
  } finally {
    await database.close();
  }
}
