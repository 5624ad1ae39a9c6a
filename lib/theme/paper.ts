/** The ground of a stored picture, the same in both themes. */
export const PAPER_WHITE = '#FFFFFF';
