import type { Report, ReportName, ReportQuery } from '@lawn/domain/types/reports';
import { requestOf } from '../../services/api';
import { saveDownload } from '../../services/files';
import { useApiQuery } from '../api/useApiQuery';
import { useTask } from '../api/useTask';
import { useToast } from '../feedback/useToast';

export const useReport = (range: ReportQuery) =>
  useApiQuery('GET /reports', { query: range, keepPrevious: true });

export function useReportDownload(name: ReportName, { from, to }: Pick<Report, 'from' | 'to'>) {
  const toast = useToast();
  return useTask({
    run: () =>
      saveDownload({
        ...requestOf('GET /reports/:name/csv', { params: { name }, query: { from, to } }),
        fileName: `${name}-${from}-${to}.csv`,
      }),
    onError: (error) => toast(error.message, 'danger'),
  });
}
