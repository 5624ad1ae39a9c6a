/** On a phone, screen readers follow the rows as they lie on screen, so the list's own cell will do. */
export const ListCell = undefined;
