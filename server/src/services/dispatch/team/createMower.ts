import type { MowerProfile } from '@lawn/domain/types/team';
import type { Tx } from '../../../types/database.ts';
import { mowers } from '../../../types/tables/dispatch.ts';
import { readCompany } from '../../company/readCompany.ts';

export const profileColumns = ({ base, weekdays, minutesPerDay, payShareBasisPoints }: MowerProfile) => ({
  weekdays,
  minutesPerDay,
  payShareBasisPoints,
  ...(base !== undefined && { baseLat: base?.lat ?? null, baseLng: base?.lng ?? null }),
});

/** Makes a user with the Mower's role someone who can be given work. Jobs that have no Mower then find them. */
export async function createMower(tx: Tx, userId: string, profile: MowerProfile = {}) {
  const weekdays = profile.weekdays ?? (await readCompany(tx)).workingWeekdays;
  await tx.insert(mowers).values({ userId, ...profileColumns({ ...profile, weekdays }) });
}
