import { readDate } from './dateFormats';
import type { Row } from './rows';
import {
  agreedValue,
  asDigits,
  findAll,
  isInSentence,
  isLegible,
  readValue,
  textOf,
  type Span,
} from './spans';

/** Recognition reads the stroke of W/O as I, l or 1, and its O as a zero. */
const LABEL =
  /(?<![\w/-])(?:work ?[o0]rder|W(?: ?\/ ?|[Il1.])[O0]{1,2}|W[O0]{1,2})(?![a-z]|-\w|(?<=0)\d)\.?(?: ?(?:n[o0r]|num|number|ref)\b\.?)?/gi;
const VALUE = /^(?=[a-z./-]*\d)[a-z\d][a-z\d./-]{1,28}[a-z\d](?=$|[\s,;.)])/i;
/** A number that carries its own label, such as WO-2026-0142. */
const PREFIXED = /(?<![\w/-])WO-\d[a-z\d./-]{1,25}[a-z\d]/gi;
/** After a value, these show that it was read in two pieces, or that w/o meant "without". */
const NOT_THE_END = /^ (?:\d+(?:\s|$)|-\w|(?:psi|lbs?|kg|mm|hrs?|hours)\b)/i;

const tidy = (value: string): string =>
  value
    .replace(/^W0/i, 'WO')
    .replace(/(?<=\d)[oil]+(?=\d)/gi, asDigits)
    .toUpperCase();

function valuesOf(labels: Span[]): string[] {
  return labels.flatMap((label) => {
    const span = readValue(label, VALUE)?.span;
    if (!span || !isLegible(span) || readDate(textOf(span)).length > 0) return [];
    return NOT_THE_END.test(span.row.text.slice(span.end)) ? [] : [tidy(textOf(span))];
  });
}

export function proposeWorkOrder(rows: Row[]): string | undefined {
  const labels = findAll(rows, LABEL);
  const fields = labels.filter((label) => !isInSentence(label));
  const prefixed = findAll(rows, PREFIXED).filter((span) => isLegible(span) && !isInSentence(span));
  return agreedValue([
    valuesOf(fields),
    prefixed.map((span) => tidy(textOf(span))),
    // The body may cite an earlier order, so it never stands in for a field that is empty or unreadable.
    fields.length > 0 ? [] : valuesOf(labels),
  ]);
}
