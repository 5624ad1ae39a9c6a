import type { Credentials } from '../lib/sync/protocol';
import { countAttempt, refundAttempt } from './attempts';
import type { Queries } from './db/database';
import { notSignedIn, Refusal } from './refusal';
import { digest, hashPassword, passwordMatches, randomSecret } from './secrets';

export interface Account {
  id: string;
  email: string;
  epoch: string;
}

export async function createAccount(db: Queries, { email, password }: Credentials): Promise<string> {
  const [created] = await db.query<{ id: string }>(
    'INSERT INTO accounts (email, password_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING RETURNING id',
    [email, await hashPassword(password)],
  );
  if (!created) throw new Refusal(409, 'email_taken', 'An account with this email already exists.');
  return created.id;
}

/** Returns the account's id if the password is right. */
export async function checkPassword(db: Queries, { email, password }: Credentials): Promise<string | null> {
  await countAttempt(db, 'passwordForEmail', email);
  const [account] = await db.query<{ id: string; hash: string }>(
    'SELECT id, password_hash AS hash FROM accounts WHERE email = $1',
    [email],
  );
  if (!(await passwordMatches(password, account?.hash)) || !account) return null;
  await refundAttempt(db, 'passwordForEmail', email);
  return account.id;
}

export async function deleteAccount(db: Queries, accountId: string): Promise<void> {
  await db.query('DELETE FROM accounts WHERE id = $1', [accountId]);
}

export async function issueToken(db: Queries, accountId: string, days: number): Promise<string> {
  const token = randomSecret();
  await db.query(`INSERT INTO tokens VALUES ($1, $2, now() + $3::float8 * interval '1 day')`, [
    digest(token),
    accountId,
    days,
  ]);
  return token;
}

export async function accountForToken(db: Queries, token: string): Promise<Account> {
  const [account] = await db.query<Account>(
    `SELECT id, email, epoch FROM tokens JOIN accounts ON id = account_id
     WHERE hash = $1 AND expires_at > now()`,
    [digest(token)],
  );
  if (!account) throw notSignedIn();
  return account;
}

export async function revokeToken(db: Queries, token: string): Promise<void> {
  await db.query('DELETE FROM tokens WHERE hash = $1', [digest(token)]);
}

export async function dropExpiredTokens(db: Queries): Promise<void> {
  await db.query('DELETE FROM tokens WHERE expires_at < now()');
}

/** Makes every device send and fetch everything again. Returns the number of accounts. */
export async function renewEpochs(db: Queries): Promise<number> {
  return (await db.query('UPDATE accounts SET epoch = gen_random_uuid() RETURNING id')).length;
}
