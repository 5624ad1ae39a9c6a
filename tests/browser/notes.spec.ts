import { truncateSync, writeFileSync } from 'node:fs';
import { expect, test } from '@/tests/support/app';
import { cameraPhoto, chooseFiles, PLACE } from '@/tests/support/pickedFiles';
import { swipe } from '@/tests/support/touch';

const file = (name, mimeType, text) => ({ name, mimeType, buffer: Buffer.from(text) });
const PDF = file('manual.pdf', 'application/pdf', '%PDF-1.7\n%%EOF');

test('a picked file that is too large or is no image or PDF gets a clear message, and the form is kept', async ({
  app,
}, testInfo) => {
  const huge = testInfo.outputPath('huge.pdf');
  writeFileSync(huge, PDF.buffer);
  truncateSync(huge, 25 * 1024 * 1024 + 1);
  await app.start({}, '/notes/new');
  await app.fill({ title: 'Borescope findings' });
  await chooseFiles(app, 'Add PDF', PDF);

  for (const [button, picked, message] of [
    ['Add PDF', huge, 'huge.pdf is larger than 25 MB'],
    ['Add PDF', [PDF, file('page.pdf', 'application/pdf', '<html>')], 'page.pdf is not a PDF'],
    ['Choose image', file('fake.jpg', 'image/jpeg', 'text'), 'fake.jpg is not an image'],
    ['Choose image', file('list.txt', 'text/plain', 'text'), 'is not an image'],
  ]) {
    await chooseFiles(app, button, picked);
    await expect(app.error('attachmentUris')).toContainText(message);
    await expect(app.error('attachmentUris')).toBeInViewport();
  }
  await app.picture('note-editor');
  await expect(app.field('title')).toHaveValue('Borescope findings');
  await app.tap('Save');
  await expect(app.rows()).toContainText('1 attachment');
});

test('a note keeps its photo, PDF and link, and is found by category and aircraft', async ({ app, page }) => {
  const aircraft = [{ id: 'plane', registration: 'G-ABCD', model: 'A320' }];
  await app.start(
    { aircraft, note: [{ id: 'stores', title: 'Stores hours', category: 'General' }] },
    '/notes',
  );
  await app.tap('New note');
  await app.tap('Save');
  await expect(app.error('title')).toBeVisible();
  const link = new URL('/health', page.url()).href;
  await app.fill({ title: 'Axle nut', category: 'Torque', body: `See ${link}. Not javascript:alert(1)` });
  await app.field('aircraftId').tap();
  await app.choose('plane');
  await chooseFiles(app, 'Add PDF', PDF);
  await expect(app.button('Open attachment 1')).toBeVisible();
  // Save comes while the 50-megapixel photo is still being resized, and must wait for it.
  await chooseFiles(app, 'Take photo', await cameraPhoto(page, 8192, 6144));
  await page.getByLabel('Adding the file').or(app.button('Open attachment 2')).first().waitFor();
  await app.tap('Save');
  await expect(app.rows().filter({ hasText: 'Axle nut' })).toContainText('2 attachments');

  await page.reload();
  await expect(app.rows()).toHaveCount(2);
  await app.picture('notes');
  await app.choose('Torque');
  await expect(app.rows()).toHaveText([/Axle nut.*G-ABCD/]);
  await app.rows().tap();

  await expect(page.getByRole('link')).toHaveText([link]);
  await app.picture('note');
  const [linked] = await Promise.all([page.context().waitForEvent('page'), page.getByRole('link').tap()]);
  await expect(linked).toHaveURL(link);
  await linked.close();
  const [viewer] = await Promise.all([page.waitForEvent('popup'), app.tap('Open attachment 1')]);
  await viewer.waitForURL(/^blob:/, { waitUntil: 'commit' });
  await viewer.close();

  await app.tap('Open attachment 2');
  const photo = page.getByRole('dialog').locator('img').last();
  await expect(photo).toHaveJSProperty('naturalWidth', 1800);
  await expect(photo).toHaveJSProperty('naturalHeight', 2400);
  expect(await photo.evaluate(async ({ src }) => (await fetch(src)).text())).not.toContain(PLACE);
  await app.picture('viewer');
  await app.tap('Close');

  await app.tap('Back');
  await swipe(app.rows(), -250);
  await app.tap('Delete');
  await expect(app.rows()).toHaveText([/Stores hours/]);
  await app.tap('Undo');
  await expect(app.rows()).toHaveText([/Axle nut/]);

  await page.goto('/aircraft/plane');
  await app.tab('Notes');
  await expect(app.rows()).toHaveText([/Axle nut/]);
  await app.picture('aircraft-notes');
  await app.tap('New note');
  await expect(app.field('aircraftId')).toContainText('G-ABCD');
});
