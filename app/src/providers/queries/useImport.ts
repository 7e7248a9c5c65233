import { addImportCounts, noImportCounts } from '@lawn/domain/services/importCounts';
import {
  importBatchRows,
  type ImportEncoding,
  type ImportResult,
  type ImportRow,
} from '@lawn/domain/types/customerImport';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api } from '../../services/api';
import { useTask } from '../api/useTask';

export const usePreviewImport = () =>
  useTask({
    run: ({ content, encoding }: { name: string; content: Blob; encoding?: ImportEncoding }) =>
      api('POST /office/import/preview', { query: { encoding }, body: content, contentType: 'text/csv' }),
  });

/** Saves the rows batch by batch. After a failure, running it again goes on from where it stopped. */
export function useRunImport(rows: ImportRow[]) {
  const client = useQueryClient();
  const [progress, setProgress] = useState<ImportResult & { savedRows: number }>({
    savedRows: 0,
    counts: noImportCounts,
    remarks: [],
  });

  const refresh = async () => void client.invalidateQueries();
  const run = useTask<{ invite: boolean }, void>({
    async run({ invite }) {
      for (let first = progress.savedRows; first < rows.length; first += importBatchRows) {
        const batch = rows.slice(first, first + importBatchRows);
        const saved = await api('POST /office/import', { body: { rows: batch, invite } });
        setProgress(({ counts, remarks }) => ({
          savedRows: first + batch.length,
          counts: addImportCounts(counts, saved.counts),
          remarks: [...remarks, ...saved.remarks],
        }));
      }
    },
    onSuccess: refresh,
    onError: refresh,
  });

  return { run, progress };
}
