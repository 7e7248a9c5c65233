import { addImportCounts, noImportCounts } from '@lawn/domain/services/importCounts';
import type { ImportCounts } from '@lawn/domain/types/customerImport';
import type { AuditEntry } from '@lawn/domain/types/office';

const longestPauseMs = 60_000;

const continues = (later: AuditEntry, entry: AuditEntry) =>
  later.action === 'customers_imported' &&
  entry.action === later.action &&
  entry.agentName === later.agentName &&
  Date.parse(later.at) - Date.parse(entry.at) < longestPauseMs;

const countsOf = ({ details }: AuditEntry): ImportCounts => ({ ...noImportCounts, ...details });

/** An import is saved, and recorded, a few rows at a time. It reads better as one line. */
export function joinImports(newestFirst: AuditEntry[]) {
  const joined: AuditEntry[] = [];
  for (const entry of newestFirst) {
    const later = joined.at(-1);
    if (later && continues(later, entry)) {
      const details = addImportCounts(countsOf(later), countsOf(entry));
      joined[joined.length - 1] = { ...later, details, at: entry.at };
    } else joined.push(entry);
  }
  return joined;
}
