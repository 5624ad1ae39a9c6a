import { expect, test } from '@/tests/support/app';

async function addAuthenticator(page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('WebAuthn.enable');
  const { authenticatorId } = await devtools.send('WebAuthn.addVirtualAuthenticator', {
    options: { protocol: 'ctap2', transport: 'internal', hasUserVerification: true, isUserVerified: true },
  });
  const send = (command, values = {}) => devtools.send(`WebAuthn.${command}`, { authenticatorId, ...values });
  return {
    recognises: (isUserVerified) => send('setUserVerified', { isUserVerified }),
    forget: () => send('clearCredentials'),
  };
}

/** A headless page is always visible, so the test tells it otherwise and moves its clock. */
const setVisibility = (page, state, minutesLater = 0) =>
  page.evaluate(
    ([value, shift]) => {
      const now = Date.now;
      Date.now = () => now() + shift;
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    [state, minutesLater * 60_000],
  );

async function leaveFor(page, minutes) {
  await setVisibility(page, 'hidden');
  await expect(page.getByRole('heading')).toHaveCount(0);
  // Until the lock screen listens, this key goes to whichever dialog is hidden under the cover.
  await page.keyboard.press('Escape');
  await setVisibility(page, 'visible', minutes);
}

test('acceptance check 9: three minutes in the background lock the app, and a failed biometric offers the passcode', async ({
  app,
  page,
}) => {
  const authenticator = await addAuthenticator(page);
  const lockScreen = app.byId('lock-screen');
  const toggle = page.getByRole('switch', { name: 'Biometric lock' });
  await app.start({}, '/settings');
  await toggle.tap();
  await expect(toggle).toBeChecked();

  await app.byId('open-profile').tap();
  await app.fill({ name: 'Unsaved Name' });
  await leaveFor(page, 1);
  await app.tap('Back');
  await expect(app.text('Discard your changes?')).toBeVisible();

  await leaveFor(page, 3);
  await expect(lockScreen).toBeVisible();
  await page.keyboard.press('Escape');
  expect(await page.locator('body').ariaSnapshot()).not.toMatch(/Unsaved|Profile|Discard/);
  expect(await page.locator('body').innerText()).not.toMatch(/Profile|Discard/);

  await authenticator.recognises(false);
  await app.tap('Unlock');
  await expect(app.button('Use passcode')).toBeVisible();
  await app.picture('lock');
  await authenticator.recognises(true);
  await app.tap('Unlock');
  await app.tap('Keep editing');
  await expect(app.field('name')).toHaveValue('Unsaved Name');

  await test.step('a clock that went backwards locks, and Back does not get past', async () => {
    await leaveFor(page, -1);
    await expect(lockScreen).toBeVisible();
    await page.evaluate(() => history.back());
    await app.tap('Unlock');
    await expect(lockScreen).toBeHidden();
  });

  await test.step('a form within a sheet is kept too', async () => {
    await page.goto('/tasks/new');
    await app.tap('Unlock');
    await app.field('aircraftId').tap();
    await app.tap('New aircraft');
    await app.fill({ registration: 'G-KEEP' });
    await leaveFor(page, 3);
    await app.tap('Unlock');
    await expect(app.field('registration')).toHaveValue('G-KEEP');
  });

  await test.step('a link locks at launch, and a deleted passkey locks nobody out', async () => {
    await authenticator.forget();
    await page.goto('/settings');
    await app.tap('Unlock');
    await expect(app.text('Test Engineer')).toHaveCount(0);
    await app.tap('Use passcode');
    await expect(app.text('Test Engineer')).toBeVisible();
  });

  await test.step('turning it off takes an unlock', async () => {
    await toggle.tap();
    await expect(toggle).not.toBeChecked();
    await page.reload();
    await toggle.waitFor();
    await authenticator.recognises(false);
    await toggle.tap();
    await expect(app.text('The lock was not changed')).toBeVisible();
    await expect(toggle).not.toBeChecked();
  });
});
