import type { PauseReason } from '@lawn/domain/types/plan';
import type { PriceLine } from '@lawn/domain/types/price';

// The columns that change together.

export const paused = (pauseReason: PauseReason, now: Date) =>
  ({ status: 'paused', pauseReason, pausedUntil: null, waitingSince: now, dueAt: null }) as const;

export const active = {
  status: 'active',
  pauseReason: null,
  pausedUntil: null,
  waitingSince: null,
  declinedOrderId: null,
} as const;

export const noRise = { proposedTotalCents: null, proposedAt: null, askedCount: 0, askedAt: null };

export const awake = { restsFrom: null, toldWakeDate: null };

export const ended = { ...active, ...awake, ...noRise, status: 'ended', dueAt: null } as const;

export const agreedAt = ({ totalCents, lines }: { totalCents: number; lines: PriceLine[] }) => ({
  ...noRise,
  totalCents,
  agreedLines: lines,
  totalBeforeCutCents: null,
});
