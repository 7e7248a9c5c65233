import { addImportCounts, noImportCounts } from '@lawn/domain/services/importCounts';
import {
  importBatchRows,
  type ImportOptions,
  type ImportResult,
  type ImportPreview,
} from '@lawn/domain/types/customerImport';
import { writeChosenMeanings } from '@lawn/domain/types/importColumns';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { api, requestOf } from '../../services/api';
import { saveDownload } from '../../services/files';
import { usePagedQuery } from '../api/usePagedQuery';
import { useTask } from '../api/useTask';
import { useToast } from '../feedback/useToast';

export type ImportFile = { name: string; content: Blob } & Partial<ImportOptions>;

/** A batch of changed rows, or a whole file to download, takes longer than most calls. */
const timeoutMs = 120_000;

export const usePreviewImport = () =>
  useTask({
    run: ({ content, encoding, size, columns }: ImportFile) =>
      api('POST /office/import/preview', {
        query: { encoding, size, columns: columns && writeChosenMeanings(columns) },
        body: content,
        contentType: 'text/csv',
      }),
  });

function useRefreshAll() {
  const client = useQueryClient();
  const refresh = async () => void client.invalidateQueries();
  return { onSuccess: refresh, onError: refresh };
}

/** Saves the rows batch by batch. After a failure, running it again goes on from where it stopped. */
export function useRunImport(fileName: string, { importId, rows }: ImportPreview) {
  const [progress, setProgress] = useState<ImportResult & { savedRows: number }>({
    savedRows: 0,
    counts: noImportCounts,
    remarks: [],
  });

  const run = useTask<{ invite: boolean; taken: number[] }, void>({
    async run({ invite, taken }) {
      const isTaken = new Set(taken);
      for (let first = progress.savedRows; first < rows.length; first += importBatchRows) {
        const batch = rows.slice(first, first + importBatchRows);
        const takeChanges = batch.map(({ row }) => row).filter((row) => isTaken.has(row));
        const body = { importId, fileName, rows: batch, invite, takeChanges };
        const saved = await api('POST /office/import', { body, timeoutMs });
        setProgress(({ counts, remarks }) => ({
          savedRows: first + batch.length,
          counts: addImportCounts(counts, saved.counts),
          remarks: [...remarks, ...saved.remarks],
        }));
      }
    },
    ...useRefreshAll(),
  });

  return { run, progress };
}

export const usePastImports = () => usePagedQuery('GET /office/imports');

/** Goes on until the server has no more to undo, and gives how many customers were kept. */
export function useUndoImport(id: string) {
  const [undone, setUndone] = useState(0);
  const undo = useTask<void, number>({
    async run() {
      for (;;) {
        const step = await api('POST /office/imports/:id/undo', { params: { id } });
        setUndone((count) => count + step.undone);
        if (step.isDone) return step.kept;
      }
    },
    ...useRefreshAll(),
  });
  return { undo, undone };
}

export function useExportCustomers() {
  const toast = useToast();
  return useTask({
    run: () =>
      saveDownload({
        ...requestOf('GET /office/export/customers', { timeoutMs }),
        fileName: 'customers.csv',
      }),
    onError: (error) => toast(error.message, 'danger'),
  });
}
