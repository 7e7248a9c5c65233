import { daysFrom } from '@lawn/domain/services/days';
import { monthStartOf, weekStartOf } from '@lawn/domain/services/reportFigures';
import type { Day } from '@lawn/domain/types/fields';
import type { MoneyFigures, Report, ReportQuery, WorkFigures } from '@lawn/domain/types/reports';
import { between, inArray, sql } from 'drizzle-orm';
import type { Tx } from '../../types/database.ts';
import type { Deps } from '../../types/deps.ts';
import { users } from '../../types/tables/auth.ts';
import { reportMoney, reportWork } from '../../types/tables/reports.ts';
import { withFreshSums } from './refreshSums.ts';
import { readSpan } from './reportSpan.ts';
import { sumOf } from './sums.ts';

type Figures = MoneyFigures & WorkFigures;
type Grain = Report['grain'];

const moneySums = {
  workCents: sumOf(reportMoney.workCents),
  taxCents: sumOf(reportMoney.taxCents),
  tipCents: sumOf(reportMoney.tipCents),
  refundedWorkCents: sumOf(reportMoney.refundedWorkCents),
  refundedTaxCents: sumOf(reportMoney.refundedTaxCents),
  refundedTipCents: sumOf(reportMoney.refundedTipCents),
  refunds: sumOf(reportMoney.refunds),
  disputedWorkCents: sumOf(reportMoney.disputedWorkCents),
  disputedTaxCents: sumOf(reportMoney.disputedTaxCents),
  disputedTipCents: sumOf(reportMoney.disputedTipCents),
  taxableCents: sumOf(reportMoney.taxableCents),
};

const { oneStar, twoStars, threeStars, fourStars, fiveStars } = reportWork;
const starSums = [oneStar, twoStars, threeStars, fourStars, fiveStars].map((column) => sumOf(column));

const workSums = {
  jobs: sumOf(reportWork.jobs),
  onTimeJobs: sumOf(reportWork.onTimeJobs),
  delayedJobs: sumOf(reportWork.delayedJobs),
  ratings: sql<number[]>`array[${sql.join(starSums, sql`, `)}]::integer[]`,
  driveSeconds: sumOf(reportWork.driveSeconds),
  payCents: sumOf(reportWork.payCents),
  netTipCents: sumOf(reportWork.netTipCents),
};

const countNames = Object.keys({ ...moneySums, ...workSums }).filter((name) => name !== 'ratings') as Exclude<
  keyof Figures,
  'ratings'
>[];

function addUp(parts: Partial<Figures>[]): Figures {
  const total = (pick: (part: Partial<Figures>) => number | undefined) =>
    parts.reduce((sum, part) => sum + (pick(part) ?? 0), 0);
  return {
    ...Object.fromEntries(countNames.map((name) => [name, total((part) => part[name])])),
    ratings: starSums.map((_, index) => total((part) => part.ratings?.[index])),
  } as Figures;
}

async function readSums(tx: Tx, from: Day, to: Day) {
  const moneyDays = between(reportMoney.day, from, to);
  const workDays = between(reportWork.day, from, to);
  const money = await tx
    .select({ day: reportMoney.day, ...moneySums })
    .from(reportMoney)
    .where(moneyDays)
    .groupBy(reportMoney.day);
  const work = await tx
    .select({ day: reportWork.day, ...workSums })
    .from(reportWork)
    .where(workDays)
    .groupBy(reportWork.day);
  const regions = await tx
    .select({ region: reportMoney.region, ...moneySums })
    .from(reportMoney)
    .where(moneyDays)
    .groupBy(reportMoney.region)
    .orderBy(reportMoney.region);
  const postalCodes = await tx
    .select({ region: reportMoney.region, postalCode: reportMoney.postalCode, ...moneySums })
    .from(reportMoney)
    .where(moneyDays)
    .groupBy(reportMoney.region, reportMoney.postalCode)
    .orderBy(reportMoney.region, reportMoney.postalCode);
  const byMower = await tx
    .select({ mowerId: reportWork.mowerId, ...workSums })
    .from(reportWork)
    .where(workDays)
    .groupBy(reportWork.mowerId);
  const names = await tx
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(
      inArray(
        users.id,
        byMower.flatMap(({ mowerId }) => mowerId ?? []),
      ),
    );
  const mowers = byMower
    .map((sums) => ({ ...sums, name: names.find(({ id }) => id === sums.mowerId)?.name ?? null }))
    .sort((a, b) => (a.name ?? '').localeCompare(b.name ?? ''));
  return { byDay: Map.groupBy([...money, ...work], ({ day }) => day), regions, postalCodes, mowers };
}

const periodStarts: Record<Grain, (day: Day) => Day> = {
  day: (day) => day,
  week: weekStartOf,
  month: monthStartOf,
};

/** The finest grain that keeps a chart to about a month's worth of bars. */
function grainFor(dayCount: number): Grain {
  if (dayCount <= 31) return 'day';
  return dayCount <= 26 * 7 ? 'week' : 'month';
}

export async function readReport(deps: Deps, query: ReportQuery, wantedGrain?: Grain): Promise<Report> {
  const { from, to, today, timeZone } = await readSpan(deps, query);
  const { byDay, ...breakdowns } = await withFreshSums(deps.db, { from, to, timeZone }, (tx) =>
    readSums(tx, from, to),
  );
  const days = daysFrom(from, to);
  const grain = wantedGrain ?? grainFor(days.length);
  const periods = [...Map.groupBy(days, periodStarts[grain]).values()].map((periodDays) => ({
    from: periodDays[0] ?? from,
    to: periodDays.at(-1) ?? to,
    ...addUp(periodDays.flatMap((day) => byDay.get(day) ?? [])),
  }));
  return { from, to, today, timeZone, grain, totals: addUp(periods), periods, ...breakdowns };
}

export function withoutPay(report: Report): Report {
  const hidden = <Work extends WorkFigures>(work: Work) => ({
    ...work,
    payCents: undefined,
    netTipCents: undefined,
  });
  return {
    ...report,
    totals: hidden(report.totals),
    periods: report.periods.map(hidden),
    mowers: report.mowers.map(hidden),
  };
}
