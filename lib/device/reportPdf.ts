import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { androidJob, iosJob } from '@/lib/reports/printers';
import type { Report } from '@/lib/reports/report';
import { shareFile, stageFile, type OutgoingFile } from './shareFile';

export interface ReportPdf {
  pages: number;
  /** Shows the pages in the system's print preview. */
  preview: () => Promise<void>;
  share: () => Promise<void>;
}

/** iOS reports a preview that was closed without printing as an error. */
function unlessClosed(error: unknown): void {
  if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
}

/** For phones. The browser's expo-print ignores its HTML, so there the viewer prints its own frame. */
export async function makeReportPdf(report: Report): Promise<ReportPdf> {
  const { options, headings } = (Platform.OS === 'ios' ? iosJob : androidJob)(report);
  const printed = new File((await printToFileAsync(options)).uri);
  const unstamped = await printed.bytes().finally(() => printed.delete());
  const { stampPdf } = await import('@/lib/reports/stamp');
  const { bytes, pages } = await stampPdf(unstamped, { footer: report.footer, headings });
  const file: OutgoingFile = { name: `${report.name}.pdf`, mimeType: 'application/pdf', content: bytes };
  return {
    pages,
    async preview() {
      const { uri } = await stageFile(file);
      await printAsync({ uri, orientation: report.landscape ? 'landscape' : 'portrait' }).catch(unlessClosed);
    },
    share: () => shareFile(file),
  };
}
