import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { ReportPreview } from '@/components/reports/ReportPreview';
import { initialReportValues, requestIfValid, type ReportValues } from '@/lib/reports/request';

export default function ReportPreviewScreen(): ReactNode {
  const request = requestIfValid({
    ...initialReportValues(),
    ...useLocalSearchParams<Partial<ReportValues>>(),
  });
  return request ? <ReportPreview request={request} backTo="/reports" /> : <Redirect href="/reports" />;
}
