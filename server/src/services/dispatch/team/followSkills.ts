import type { ServiceCode } from '@lawn/domain/types/price';
import { and, arrayContains, isNotNull, ne } from 'drizzle-orm';
import type { Deps } from '../../../types/deps.ts';
import { orders } from '../../../types/tables/orders.ts';
import { slotAgain } from '../../orders/assignments.ts';
import { isUnfinishedJob } from '../../orders/openOrders.ts';
import { isAble } from '../../workdays/ableMowers.ts';
import { lockDispatch } from '../lockDispatch.ts';
import { readJobs } from '../schedule/readJobs.ts';

/** Finds another Mower for each unstarted job whose own can no longer do this service. */
export const followSkills = (deps: Deps, { serviceCode }: { serviceCode: ServiceCode }) =>
  deps.db.transaction(async (tx) => {
    await lockDispatch(tx);
    const jobs = await readJobs(
      tx,
      and(
        isUnfinishedJob,
        ne(orders.status, 'in_progress'),
        isNotNull(orders.mowerId),
        arrayContains(orders.services, [serviceCode]),
      ),
    );
    // One that fitted nowhere may fit with a Mower who was just added.
    const misplaced = jobs.filter((job) => job.fitsNowhere || !isAble(job.mowerId!, job));
    await slotAgain(
      tx,
      deps,
      misplaced.map(({ id }) => id),
    );
  });
