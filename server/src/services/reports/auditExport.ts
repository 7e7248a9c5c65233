import type { AuditAction } from '@lawn/domain/types/audit';
import type { DayRange } from '@lawn/domain/services/reportPeriods';
import type { Caller } from '../../types/caller.ts';
import type { Deps } from '../../types/deps.ts';
import { audit } from '../audit/audit.ts';

export const auditExport = ({ db, clock }: Deps, caller: Caller, action: AuditAction, range?: DayRange) =>
  db.transaction((tx) =>
    audit(tx, caller, clock.now(), { action, details: range && { firstDay: range.from, lastDay: range.to } }),
  );
