import { a4, FOOTER_SIZE, HEADINGS_HEIGHT, MARGIN, pageLabel, type Heading, type Report } from './report';

const MARGIN_RULE = `@page { margin: ${MARGIN.top}pt ${MARGIN.right}pt ${MARGIN.bottom}pt ${MARGIN.left}pt }`;

const htmlWith = ({ html }: Report, css: string): string =>
  html.replace('</head>', () => `<style>${css}</style></head>`);

/** A browser draws the footer itself, in the page's margin. On screen the report is one long sheet. */
export function browserHtml(report: Report): string {
  const footer = JSON.stringify(report.footer);
  const numbers = `"${pageLabel('" counter(page) "', '" counter(pages) "')}"`;
  const font = `font: ${FOOTER_SIZE}pt Helvetica, Arial, sans-serif`;
  // The empty box at the top keeps the browser's own title and date off the page.
  return htmlWith(
    report,
    `${MARGIN_RULE}
    @page {
      size: A4 ${report.landscape ? 'landscape' : 'portrait'};
      @top-left { content: "" }
      @bottom-left { content: ${footer}; ${font} }
      @bottom-right { content: ${numbers}; ${font} }
    }
    @media screen {
      body { min-width: ${a4(report.landscape).width - MARGIN.right}pt; padding: ${MARGIN.top}pt ${MARGIN.left}pt }
      body::after { content: ${footer}; display: block; margin-top: ${MARGIN.top}pt; ${font} }
      .record { content-visibility: auto; contain-intrinsic-height: auto 500pt; padding-inline: 1px }
      .record + .record { margin-top: ${MARGIN.bottom}pt; padding-top: ${MARGIN.top}pt; border-top: 1pt dashed }
    }`,
  );
}

export interface PhoneJob {
  /** For expo-print. */
  options: {
    html: string;
    width: number;
    height: number;
    margins?: Record<keyof typeof MARGIN, number>;
    textZoom?: number;
  };
  /** To stamp on the finished PDF. */
  headings: Heading[];
}

/** Android takes its margins from the CSS and repeats headings. Without `textZoom` it follows the phone's text size. */
export const androidJob = (report: Report): PhoneJob => ({
  options: { html: htmlWith(report, MARGIN_RULE), ...a4(report.landscape), textZoom: 100 },
  headings: [],
});

/**
 * iOS takes its margins as an option, and WebKit does not repeat a table's headings, so they are
 * stamped in room left for them. The rule keeps them from showing twice should WebKit learn to.
 */
export const iosJob = (report: Report): PhoneJob => ({
  options: {
    html: htmlWith(report, 'thead { display: table-row-group }'),
    ...a4(report.landscape),
    margins: { ...MARGIN, top: MARGIN.top + (report.headings.length > 0 ? HEADINGS_HEIGHT : 0) },
  },
  headings: report.headings,
});
