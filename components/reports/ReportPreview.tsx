import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ErrorState, LoadingState } from '@/components/ui/States';
import { t } from '@/lib/i18n';
import type { ReportRequest } from '@/lib/reports/request';
import { useReportQuery } from '@/store/api/reportsApi';
import { ReportViewer } from './ReportViewer';

interface ReportPreviewProps {
  request: ReportRequest;
  backTo: string;
}

export function ReportPreview({ request, backTo }: ReportPreviewProps): ReactNode {
  const { currentData: report, error, refetch } = useReportQuery(request);
  if (report) return <ReportViewer report={report} backTo={backTo} />;
  return (
    <Screen title={t(`reports.format.${request.format}`)} backTo={backTo}>
      {error ? <ErrorState title={t('reports.failed')} error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
