import type { ReportQuery } from '@lawn/domain/types/reports';
import type { ReadKey } from '@lawn/domain/types/routes/table';
import { requestOf } from '../../services/api';
import { saveDownload } from '../../services/files';
import { useApiQuery } from '../api/useApiQuery';
import { useTask } from '../api/useTask';
import { useWrite } from '../api/useWrite';
import { useToast } from '../feedback/useToast';

/** A file of every order can take minutes. */
const timeoutMs = 600_000;

export function useCsvDownload(key: ReadKey, name: string, query?: object) {
  const toast = useToast();
  return useTask({
    run: () => saveDownload({ ...requestOf(key, { query }), timeoutMs, fileName: `${name}.csv` }),
    onError: (error) => toast(error.message, 'danger'),
  });
}

export const useAccountNames = () => useApiQuery('GET /account-names', { pollMs: false });

export const useRenameAccounts = () => useWrite('PATCH /account-names', { store: 'GET /account-names' });

export const usePayPeriod = (range: ReportQuery) =>
  useApiQuery('GET /pay-statements', { query: range, persist: false });

export const useMarkPaid = () => useWrite('POST /pay-statements', { refresh: ['GET /pay-statements'] });
