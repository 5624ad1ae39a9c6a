import { joinPresent } from '@/lib/domain/text';
import { dayOf, formatMoment } from '@/lib/domain/time';
import { i18n, t } from '@/lib/i18n';
import { aircraftHistory } from './aircraftHistory';
import type { ReportContent } from './content';
import { entriesOf } from './entries';
import { experienceLog } from './experienceLog';
import type { Template } from './heading';
import { markup } from './markup';
import type { Report } from './report';
import type { ReportFormat } from './request';
import { REPORT_STYLES } from './styles';
import { taskRecords } from './taskRecord';

const TEMPLATES: Record<ReportFormat, Template> = {
  task: taskRecords,
  history: aircraftHistory,
  experience: experienceLog,
};

/** `now` is the device's wall time. */
export function renderReport(content: ReportContent, now: string): Report {
  const { request, aircraft, tasks } = content;
  const entries = entriesOf(tasks, request);
  const { body, headings } = TEMPLATES[request.format](content, entries);
  const title = t(`reports.format.${request.format}`);
  const only = request.taskId ? entries[0] : undefined;
  const name = joinPresent(
    [title, aircraft?.registration ?? only?.registration, only?.task.workOrder, dayOf(now)],
    ' ',
  );
  const { html } = markup`<!doctype html><html lang="${i18n.language}"><head><meta charset="utf-8">
<title>${name}</title><style>${{ html: REPORT_STYLES }}</style></head><body>${body}</body></html>`;
  return {
    title,
    name,
    footer: joinPresent([title, t('reports.generated', { moment: formatMoment(now) })]),
    landscape: request.format !== 'task',
    headings: headings.map(({ label, width }) => ({ label, width })),
    html,
  };
}
