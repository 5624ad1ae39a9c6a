import { formatDay, formatDaySpan, shiftDay } from '@/lib/domain/time';
import { expect, test } from '@/tests/support/app';
import { aTask } from '@/tests/support/logbook';
import { pinch } from '@/tests/support/pinch';
import { swipe } from '@/tests/support/touch';

const TODAY = '2027-01-06';
const aircraft = [{ id: 'plane', registration: 'G-ABCD', model: 'A320' }];
const on = (day) => ({ startAt: `${day}T08:00:00+00:00` });

test.beforeEach(({ page }) => page.clock.setSystemTime(`${TODAY}T12:00:00`));

/** The finger rests before it lifts: Chromium spends the first tap after a fling on stopping it. */
async function drag(locator, dx) {
  const lift = await swipe(locator, dx, 0, { release: false });
  await locator.page().waitForTimeout(200);
  await lift();
}

async function visibleSpan(app) {
  const [from, to] = (await app.byId('hours-span').textContent())
    .split(' – ')
    .map((day) => Date.parse(`${day} UTC`));
  return { from, to, days: (to - from) / 86_400_000 + 1 };
}

async function addSession(app, values) {
  await app.tap('Add work session');
  await app.fill(values);
  await app.tap('Save');
  await expect(app.rows().filter({ hasText: formatDay(values.date) })).toBeVisible();
}

test('acceptance check 8: 1Y shows three months’ sessions, and a pinch narrows the span', async ({
  app,
  page,
}) => {
  await app.start({}, '/hours');
  await expect(app.text('No work sessions yet')).toBeVisible();
  await addSession(app, { date: '2026-03-11', hours: '7,5' });
  await addSession(app, { date: '2026-05-13', hours: '4' });
  await addSession(app, { date: '2026-11-18', hours: '2:15' });

  await app.choose('year');
  const chart = app.byId('hours-bars');
  await expect(chart).toHaveAccessibleName(
    'Hours per week. 09 Mar 2026 – 15 Mar 2026: 7.5 h. 11 May 2026 – 17 May 2026: 4 h. 16 Nov 2026 – 22 Nov 2026: 2.25 h',
  );
  await expect(app.byId('hours-total')).toHaveText('13.75 h');
  await expect(app.byId('hours-span')).toHaveText('05 Jan 2026 – 06 Jan 2027');
  const plot = app.byId('hours-plot');
  await expect(app.byId('chart-bars')).toBeVisible();
  const weeksWithBars = () =>
    plot.evaluate((frame) => {
      const line = [...frame.querySelectorAll('path')].at(-1);
      const { left, bottom, width } = frame.getBoundingClientRect();
      const painted = (week) => {
        const onScreen = new DOMPoint(left + ((week + 0.5) / 53) * width, bottom - 5);
        return line.isPointInStroke(onScreen.matrixTransform(line.getScreenCTM().inverse()));
      };
      return [...Array(53).keys()].filter(painted);
    });
  await expect.poll(weeksWithBars).toEqual([9, 18, 45]);

  await pinch(plot, { at: 18.5 / 53, from: 30, to: 200 });
  await expect(app.byId('hours-total')).toHaveText('4 h');
  const pinched = await visibleSpan(app);
  expect(pinched.days).toBeLessThan(200);
  const heldAt = (Date.parse('2026-05-14') - pinched.from) / (pinched.to - pinched.from);
  expect(Math.abs(heldAt - 18.5 / 53)).toBeLessThan(0.1);
  expect(await page.evaluate(() => visualViewport.scale)).toBe(1);

  await pinch(plot, { from: 30, to: 280 });
  await pinch(plot, { from: 30, to: 280 });
  await expect.poll(async () => (await visibleSpan(app)).days).toBe(49);
  const closest = await visibleSpan(app);
  await drag(plot, 180);
  await expect.poll(async () => (await visibleSpan(app)).from).toBeLessThan(closest.from);
  await pinch(plot, { from: 280, to: 20 });
  await pinch(plot, { from: 280, to: 20 });
  await expect(app.byId('hours-total')).toHaveText('13.75 h');
  await expect(app.button('Zoom out')).toBeDisabled();

  await app.choose('month');
  await expect(app.byId('hours-total')).toHaveText('0 h');
  await app.tap('Zoom in');
  await expect(app.byId('hours-span')).toHaveText(formatDaySpan(shiftDay(TODAY, -14), TODAY));
  await app.button('Earlier').press('Enter');
  await expect(app.byId('hours-span')).toHaveText(formatDaySpan(shiftDay(TODAY, -29), shiftDay(TODAY, -15)));
});

test('sessions are edited, deleted and brought back, and signed ones stay as they are', async ({
  app,
  page,
}) => {
  const open = aTask('plane', { ...on(TODAY), manHours: 1 });
  const signed = aTask('plane', { ...on(TODAY), status: 'signed', signedAt: on(TODAY).startAt });
  const workSession = [
    { id: 'shift', date: TODAY, hours: 8, taskId: open.id },
    { id: 'sealed', date: TODAY, hours: 4, taskId: signed.id },
    { id: 'course', date: TODAY, hours: 6, note: 'Human factors course' },
  ];
  await app.start({ aircraft, task: [open, signed], workSession }, '/hours');
  const total = app.byId('hours-total');
  await expect(total).toHaveText('18 h');

  await app.byId('row-course').tap();
  await app.fill({ hours: '25' });
  await app.tap('Save');
  await expect(app.error('hours')).toHaveText('Enter more than 0 and at most 24 hours');
  await app.fill({ hours: '5' });
  await app.tap('Save');
  await expect(total).toHaveText('17 h');

  await drag(app.byId('row-shift'), -200);
  await app.tap('Delete');
  await expect(total).toHaveText('10 h');
  await app.tap('Undo');
  await expect(total).toHaveText('17 h');

  await drag(app.byId('row-sealed'), -200);
  await expect(app.text('Reopen the task to change them')).toBeVisible();
  await app.tap('Cancel');
  await app.tap('Actions for 4 h on 06 Jan 2027');
  await app.tap('Edit');
  await expect(app.button('Open task')).toBeVisible();
  await expect(app.field('hours')).toHaveCount(0);
  await app.tap('Back');
  await app.byId('row-shift').tap();
  await expect(page).toHaveURL(`/tasks/${open.id}`);
});

test('the Dashboard counts 30 days, and stays whole when the chart cannot load', async ({ app, page }) => {
  await app.start();
  await expect(app.text('Add your first aircraft')).toBeVisible();

  await page.route('**/plots-*.js', (route) => route.abort());
  const task = [0, -29, -30].map((days) => aTask('plane', on(shiftDay(TODAY, days))));
  await app.start({ aircraft, task: [...task, aTask('plane', { ...on(TODAY), category: 'Base' })] });
  await expect(app.byId(/^tile-/)).toHaveText([/2Line/, /1Base/, /0Component/]);
  await expect(app.byId('hours-total')).toHaveText('7.5 h');
  for (const action of ['New task', 'Scan workcard', 'New aircraft'])
    await expect(app.button(action)).toBeInViewport({ ratio: 1 });
  await expect(app.text('The chart could not be drawn')).toBeVisible();

  await page.unroute('**/plots-*.js');
  await app.tap('Try again');
  await expect(app.byId('chart-bars')).toBeVisible();
  await app.byId('tile-Line').tap();
  await expect(page.getByRole('heading', { name: 'Tasks', exact: true })).toBeVisible();
  await expect(app.rows()).toHaveCount(2);
});

test('an aircraft’s bars open the tasks that they count', async ({ app, page }) => {
  const task = [
    aTask('plane', on('2027-01-04')),
    aTask('plane', { ...on('2026-11-02'), category: 'Base', manHours: 9 }),
    aTask('plane', { ...on('2026-03-02'), ataChapter: '29', manHours: 1 }),
    aTask('other', on('2027-01-04')),
  ];
  await app.start({ aircraft: [...aircraft, { id: 'other', registration: 'G-WXYZ' }], task }, '/aircraft');
  async function expectToOpen(choose, listed) {
    await app.tab('Aircraft');
    await app.byId('row-plane').tap();
    await app.tab('Analytics');
    await expect(app.byId('chart-ring')).toBeVisible();
    await choose();
    await expect(app.rows()).toHaveCount(listed.length);
    for (const index of listed) await expect(app.byId(`row-${task[index].id}`)).toBeVisible();
    await expect(page.locator('[role=tab][aria-label=Dashboard]')).toHaveCount(1);
  }

  await expectToOpen(() => app.tap('32 Landing Gear: 2 tasks'), [0, 1]);
  await expectToOpen(() => app.button('Line: 2 tasks, 67%').press('Enter'), [0, 2]);
  await expectToOpen(async () => {
    await expect(app.byId('hours-total')).toHaveText('11.5 h');
    await app.tap('Earlier');
    await expect(app.byId('hours-span')).toHaveText('Mar 2026 – Aug 2026');
    await app.tap('Mar 2026: 1 h');
  }, [2]);
});
