import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@/tests/support/app';
import { records, SCREENS, visit } from '@/tests/support/everyScreen';

const PHONE = { width: 390, height: 844 };
const LAYOUTS = [
  ['320', { width: 320, height: 568 }, '100%'],
  ['tablet', { width: 1024, height: 768 }, '100%'],
  ['large-text', PHONE, '200%'],
];

const seriousFindings = async (page) =>
  (
    await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ resultTypes: ['violations'], iframes: false })
      .analyze()
  ).violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`);

/** Text and controls that run off the side, unless they are in a row that scrolls sideways. */
const overflowing = (page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) || scrollsSideways(element.parentElement));
    const hasOwnText = ({ childNodes }) => [...childNodes].some((node) => node instanceof Text);
    return [...document.body.querySelectorAll('*')]
      .filter((element) => element.matches('input, select, textarea, button') || hasOwnText(element))
      .filter((element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (
          (left < -1 || right > document.documentElement.clientWidth + 1) &&
          !scrollsSideways(element.parentElement)
        );
      })
      .map((element) => element.textContent || element.ariaLabel)
      .filter((name) => name?.trim());
  });

/** Words that a squeezed column has split between two lines. */
const splitWords = (page) =>
  page.evaluate(() => {
    const split = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      if (!text.parentElement.checkVisibility({ visibilityProperty: true })) continue;
      for (const { 0: word, index } of text.textContent.matchAll(/\p{L}{2,}/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1) split.push(word);
      }
    }
    return split;
  });

const misfits = async (page) => [...(await overflowing(page)), ...(await splitWords(page))];

async function check(app, name) {
  const { page } = app;
  const setTextSize = (size) =>
    page.evaluate((value) => (document.documentElement.style.fontSize = value), size);
  const drawn = () =>
    page.evaluate(
      () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
    );
  const picture = (variant) => process.env.PICTURES && app.picture(`${variant}/${name}`);

  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await drawn();
    expect.soft(await seriousFindings(page), `${name}, ${colorScheme}`).toEqual([]);
    await picture(colorScheme);
  }
  for (const [variant, viewport, textSize] of LAYOUTS) {
    await page.setViewportSize(viewport);
    await setTextSize(textSize);
    await drawn();
    await expect
      .configure({ soft: true })
      .poll(() => misfits(page), { message: `${name}, ${variant}`, timeout: 3_000 })
      .toEqual([]);
    await picture(variant);
  }
}

const GROUPS = 3;

for (let group = 0; group < GROUPS; group += 1) {
  test(`screens pass axe in light and dark, and fit 320 px, a tablet and 200% text (${group + 1} of ${GROUPS})`, async ({
    app,
    page,
  }) => {
    test.slow();
    if (group === 0) {
      await visit(app, ['onboarding', '/']);
      await check(app, 'onboarding');
    }
    await app.start(records);
    for (const screen of SCREENS.filter((_, index) => index % GROUPS === group)) {
      await page.setViewportSize(PHONE);
      await visit(app, screen);
      await check(app, screen[0]);
    }
  });
}
