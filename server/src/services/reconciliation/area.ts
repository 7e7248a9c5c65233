import type { Area } from '../../types/area.ts';
import { sweepReconciliation } from './sweepReconciliation.ts';

export const reconciliationArea: Area = { sweeps: [sweepReconciliation] };
