/** In rem, so that text follows the browser's font size. react-native-web passes the unit through. */
export const textSize = (points: number): number => `${points / 16}rem` as unknown as number;

export const textWidth = textSize;
