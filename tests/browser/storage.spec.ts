import { expect, test } from '@/tests/support/app';
import { sampleRecords } from '@/tests/support/sampleLogbook';

test('a second tab is told that the logbook is open elsewhere', async ({ app, context }) => {
  await app.start(sampleRecords({ tasks: 20 }), '/more');
  await expect(app.text('Recently deleted')).toBeVisible();
  await app.picture('more');
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await app.page.close();
  await second.getByRole('button', { name: 'Try again' }).tap();
  await expect(second.getByRole('tab', { name: 'Tasks' })).toBeVisible();
});
