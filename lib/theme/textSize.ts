/** Phones scale points by the user's text size themselves. */
export const textSize = (points: number): number => points;
