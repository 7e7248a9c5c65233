type Job = {
  /** Null unless the Mower both started and completed the job themselves. */
  startedAt: Date | null;
  completedAt: Date;
  bookedMinutes: number;
};

/** A longer gap between two jobs is taken for a break. */
const longestDriveMinutes = 60;

const minutesBetween = (from: Date, to: Date) => (to.getTime() - from.getTime()) / 60_000;

/** Taps that came together, or a Complete that was forgotten, say nothing about the work. */
function wasTimed(job: Job): job is Job & { startedAt: Date } {
  const minutes = job.startedAt ? minutesBetween(job.startedAt, job.completedAt) : 0;
  return minutes >= 2 && minutes <= 3 * job.bookedMinutes + 60;
}

/**
 * For one Mower's jobs in the order that they ended: the minutes from Start to Complete, with the drive from the job
 * before. No minute counts twice. A job that was not timed counts as booked.
 */
export function minutesWorked(jobs: Job[]) {
  let lastEnd: Date | undefined;
  return jobs.map((job) => {
    if (!wasTimed(job)) {
      lastEnd = undefined;
      return job.bookedMinutes;
    }
    const from =
      lastEnd && minutesBetween(lastEnd, job.startedAt) <= longestDriveMinutes ? lastEnd : job.startedAt;
    lastEnd = job.completedAt;
    return Math.round(minutesBetween(from, job.completedAt));
  });
}
