import { shadeAt, WHITE, type GreyImage, type Stepwise } from './greyImage';

/** Wider than any stroke of a letter, so that every tile holds some paper. */
const TILE = 32;

/** Makes the paper white everywhere, by dividing each pixel by the brightest one near it. */
export function* evenLight({ pixels, width, height }: GreyImage): Stepwise<void> {
  const [columns, rows] = [Math.ceil(width / TILE) + 1, Math.ceil(height / TILE) + 1];
  const paper: GreyImage = { pixels: new Uint8ClampedArray(columns * rows), width: columns, height: rows };
  for (let y = 0; y < height; y += 1) {
    const tileRow = Math.round(y / TILE) * columns;
    for (let x = 0; x < width; x += 1) {
      const tile = tileRow + Math.round(x / TILE);
      paper.pixels[tile] = Math.max(paper.pixels[tile]!, pixels[y * width + x]!);
    }
    yield;
  }
  for (let y = 0; y < height; y += 1) {
    for (let x = 0; x < width; x += 1) {
      pixels[y * width + x] = (pixels[y * width + x]! * WHITE) / (shadeAt(paper, x / TILE, y / TILE) || 1);
    }
    yield;
  }
}
