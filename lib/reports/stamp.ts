import {
  grayscale,
  ParseSpeeds,
  PDFDocument,
  StandardFonts,
  type PDFFont,
  type PDFPage,
} from '@cantoo/pdf-lib';
import { FOOTER_SIZE, HEADINGS_HEIGHT, MARGIN, pageLabel, type Heading, type Report } from './report';

export interface StampedPdf {
  bytes: Uint8Array;
  pages: number;
}

const INK = grayscale(0.15);
const HEADING_STYLE = { size: 7.5, lineHeight: 9.5, color: INK };
const HEADING_BOX = { color: grayscale(0.93), borderColor: grayscale(0.55), borderWidth: 0.5 };
const PADDING = 3;

function drawHeadings(page: PDFPage, headings: readonly Heading[], font: PDFFont): void {
  const tableWidth = page.getWidth() - MARGIN.left - MARGIN.right;
  const top = page.getHeight() - MARGIN.top;
  let x: number = MARGIN.left;
  page.setFont(font);
  for (const heading of headings) {
    const width = (tableWidth * heading.width) / 100;
    page.drawRectangle({ ...HEADING_BOX, x, y: top - HEADINGS_HEIGHT, width, height: HEADINGS_HEIGHT });
    page.drawText(heading.label, {
      ...HEADING_STYLE,
      x: x + PADDING,
      y: top - HEADING_STYLE.lineHeight,
      maxWidth: width - 2 * PADDING,
    });
    x += width;
  }
}

function drawFooter(page: PDFPage, footer: string, label: string, font: PDFFont): void {
  const style = { y: MARGIN.bottom / 2, size: FOOTER_SIZE, color: INK };
  page.setFont(font);
  page.drawText(footer, { ...style, x: MARGIN.left });
  page.drawText(label, {
    ...style,
    x: page.getWidth() - MARGIN.right - font.widthOfTextAtSize(label, FOOTER_SIZE),
  });
}

/**
 * Adds the footer to every page, and `headings` above every page but the first.
 * The PDF's standard fonts know only Western letters, so nothing that a user typed is stamped.
 */
export async function stampPdf(
  printed: Uint8Array,
  { footer, headings }: Pick<Report, 'footer' | 'headings'>,
): Promise<StampedPdf> {
  const pdf = await PDFDocument.load(printed, { parseSpeed: ParseSpeeds.Fast, updateMetadata: false });
  const plain = await pdf.embedFont(StandardFonts.Helvetica);
  const bold = await pdf.embedFont(StandardFonts.HelveticaBold);
  const pages = pdf.getPages();
  pages.forEach((page, index) => {
    if (index > 0) drawHeadings(page, headings, bold);
    drawFooter(page, footer, pageLabel(index + 1, pages.length), plain);
  });
  // Object streams would compress the whole file's structure again, in JavaScript.
  const bytes = await pdf.save({ useObjectStreams: false, objectsPerTick: ParseSpeeds.Fast });
  return { bytes, pages: pages.length };
}
