/** Real touch events, as Chromium gets them from a screen. `paths` holds each finger's start and end. */
export async function touchMove(page, paths, { steps = 12, release = true } = {}) {
  const session = await page.context().newCDPSession(page);
  const at = (progress) =>
    paths.map(([from, to], id) => ({
      id,
      x: from.x + (to.x - from.x) * progress,
      y: from.y + (to.y - from.y) * progress,
    }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: at(0) });
  for (let step = 1; step <= steps; step += 1) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: at(step / steps) });
  }
  const lift = async () => {
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await session.detach();
  };
  return release ? lift() : lift;
}

/** Drags one finger across an element. Negative `dx` is to the left. */
export async function swipe(locator, dx, dy = 0, options = {}) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const from = { x: box.x + box.width / 2 - dx / 2, y: box.y + box.height / 2 };
  return touchMove(locator.page(), [[from, { x: from.x + dx, y: from.y + dy }]], options);
}
