import { PixelRatio } from 'react-native';

/** Past this, a column would be wider than a small phone. */
const MAX_WIDTH_SCALE = 2;

/** Phones scale points by the user's text size themselves. */
export const textSize = (points: number): number => points;

/** The width of a column of text, which a phone does not scale with the text. */
export const textWidth = (points: number): number =>
  points * Math.min(PixelRatio.getFontScale(), MAX_WIDTH_SCALE);
