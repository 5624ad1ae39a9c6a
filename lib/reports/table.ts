import { formatHours } from '@/lib/domain/numbers';
import { joinPresent } from '@/lib/domain/text';
import { t } from '@/lib/i18n';
import { totalsOf, type Entry } from './entries';
import { markup, type Content, type Markup } from './markup';
import type { Heading } from './report';

export interface Column extends Heading {
  cell: (entry: Entry) => Content;
}

export const table = (headings: readonly Heading[], rows: Content): Markup =>
  markup`<table class="grid"><thead><tr>${headings.map(
    ({ label, width }) => markup`<th style="width:${width}%">${label}</th>`,
  )}</tr></thead><tbody>${rows}</tbody></table>`;

/** A row with more text than this may split, where moving it whole would leave most of a page empty. */
const LONG_ROW = { characters: 700, lines: 16 };

export function rowOf(cells: readonly Content[], text = ''): Markup {
  const long = text.length > LONG_ROW.characters || text.split('\n').length > LONG_ROW.lines;
  return markup`<tr class="${long && 'long'}">${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
}

export const entryRows = (columns: readonly Column[], entries: readonly Entry[]): Content =>
  entries.map((entry) =>
    rowOf(
      columns.map(({ cell }) => cell(entry)),
      entry.task.description + entry.task.actionTaken,
    ),
  );

export const wideRow = (columns: readonly Heading[], kind: 'band' | 'total' | '', content: Content): Markup =>
  markup`<tr class="${kind}"><td colspan="${columns.length}">${content}</td></tr>`;

/** "12 tasks · 31 h · 5 distinct days · 2 not signed" */
export function totalsText(entries: readonly Entry[]): string {
  const { tasks, hours, days, unsigned, disputed } = totalsOf(entries);
  return joinPresent([
    t('reports.totals.tasks', { count: tasks }),
    formatHours(hours),
    t('reports.totals.days', { count: days }),
    unsigned > 0 && t('reports.totals.unsigned', { count: unsigned }),
    disputed > 0 && t('reports.totals.disputed', { count: disputed }),
  ]);
}

export const totalRow = (columns: readonly Heading[], entries: readonly Entry[], of?: string): Markup =>
  wideRow(columns, 'total', `${joinPresent([t('reports.totals.label'), of], ', ')}: ${totalsText(entries)}`);

/** The rows of a whole table end with its total, so that nothing follows the table onto a page of its own. */
export const totalledTable = (columns: readonly Column[], entries: readonly Entry[], rows: Content): Markup =>
  table(columns, [
    entries.length > 0 ? rows : wideRow(columns, '', t('reports.noTasks')),
    totalRow(columns, entries),
  ]);
