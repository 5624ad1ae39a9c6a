import { PASSWORD } from './httpCaller';

/** From the sync settings, with sync on and signed out. Returns the time of the last tap. */
export async function signIn(app, { email, isNew = false }) {
  const action = isNew ? 'Create account' : 'Sign in';
  await app.tap(action);
  await app.fill({ email, password: PASSWORD });
  const tappedAt = Date.now();
  await app.tap(action);
  return tappedAt;
}
