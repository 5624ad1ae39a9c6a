import { touchMove } from './touch';

/** Two real fingers about a share of an element's width, from one distance between them to another. */
export async function pinch(locator, { at = 0.5, from, to, steps = 12 }) {
  const box = await locator.boundingBox();
  const finger = (offset) => ({ x: box.x + box.width * at + offset / 2, y: box.y + box.height / 2 });
  const paths = [-1, 1].map((side) => [finger(side * from), finger(side * to)]);
  await touchMove(locator.page(), paths, { steps });
}
