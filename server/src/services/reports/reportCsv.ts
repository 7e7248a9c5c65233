import {
  averageStars,
  chargedCents,
  disputedCents,
  driveMinutesPerJob,
  netTakenCents,
  netTaxCents,
  onTimeRate,
  ratedJobs,
  refundedCents,
  revenueCents,
} from '@lawn/domain/services/reportFigures';
import type { MoneyFigures, Report, ReportName, WorkFigures } from '@lawn/domain/types/reports';
import type { Language } from '@lawn/domain/types/wording';
import { csvOf, dollars, type CsvColumn as Column } from '../http/csv.ts';

const fixed = (value: number | null, decimals: number) => value?.toFixed(decimals) ?? null;
const percent = (rate: number | null) => fixed(rate === null ? null : rate * 100, 1);

const date: Column<{ from: string }> = ['Date', 'Fecha', (row) => row.from];
const mower: Column<{ name: string | null }> = ['Mower', 'Jardinero', (row) => row.name];
const jobs: Column<WorkFigures> = ['Jobs', 'Trabajos', (row) => row.jobs];
const refunded: Column<MoneyFigures> = ['Refunded', 'Reembolsado', (row) => dollars(refundedCents(row))];

const state: Column<{ region: string }> = ['State', 'Estado', (row) => row.region];

const taxColumns: Column<MoneyFigures>[] = [
  ['Sales after refunds', 'Ventas tras reembolsos', (row) => dollars(revenueCents(row))],
  ['Tax charged', 'Impuesto cobrado', (row) => dollars(row.taxCents)],
  ['Tax refunded', 'Impuesto reembolsado', (row) => dollars(row.refundedTaxCents)],
  ['Tax collected', 'Impuesto recaudado', (row) => dollars(netTaxCents(row))],
  ['Tax lost in disputes', 'Impuesto perdido en disputas', (row) => dollars(row.disputedTaxCents)],
  ['Taxable sales', 'Ventas gravables', (row) => dollars(row.taxableCents)],
];

const table =
  <Row>(rowsOf: (report: Report) => Row[], columns: Column<NoInfer<Row>>[]) =>
  (report: Report, language: Language) =>
    csvOf(columns, [rowsOf(report)], language);

const byDay = (report: Report) => report.periods;
const byState = (report: Report) => report.regions;
const byZip = (report: Report) => report.postalCodes;
const byMower = (report: Report) => report.mowers;

const tables: Record<ReportName, (report: Report, language: Language) => AsyncIterable<string>> = {
  revenue: table(byDay, [
    date,
    ['Work', 'Trabajo', (row) => dollars(row.workCents)],
    ['Tax', 'Impuesto', (row) => dollars(row.taxCents)],
    ['Tips', 'Propinas', (row) => dollars(row.tipCents)],
    ['Charged', 'Cobrado', (row) => dollars(chargedCents(row))],
    refunded,
    ['Net taken', 'Cobro neto', (row) => dollars(netTakenCents(row))],
    ['Revenue', 'Ingresos', (row) => dollars(revenueCents(row))],
    ['Lost in disputes', 'Perdido en disputas', (row) => dollars(disputedCents(row))],
  ]),
  refunds: table(byDay, [
    date,
    ['Refunds', 'Reembolsos', (row) => row.refunds],
    ['Work', 'Trabajo', (row) => dollars(row.refundedWorkCents)],
    ['Tax', 'Impuesto', (row) => dollars(row.refundedTaxCents)],
    ['Tips', 'Propinas', (row) => dollars(row.refundedTipCents)],
    refunded,
  ]),
  tax: table(byState, [state, ...taxColumns]),
  'tax-by-zip': table(byZip, [state, ['ZIP', 'Código postal', (row) => row.postalCode], ...taxColumns]),
  'on-time': table(byDay, [
    date,
    jobs,
    ['On time', 'A tiempo', (row) => row.onTimeJobs],
    ['Delayed', 'Aplazados', (row) => row.delayedJobs],
    ['On time (%)', 'A tiempo (%)', (row) => percent(onTimeRate(row))],
  ]),
  ratings: table(byMower, [
    mower,
    ['Ratings', 'Calificaciones', ratedJobs],
    ['Average', 'Promedio', (row) => fixed(averageStars(row), 2)],
    ...[1, 2, 3, 4, 5].map((stars): Column<WorkFigures> => [
      `Rated ${stars}`,
      `Con ${stars}`,
      (row) => row.ratings[stars - 1] ?? 0,
    ]),
  ]),
  driving: table(byMower, [
    mower,
    jobs,
    ['Minutes driving', 'Minutos al volante', (row) => fixed(row.driveSeconds / 60, 1)],
    ['Minutes a job', 'Minutos por trabajo', (row) => fixed(driveMinutesPerJob(row), 1)],
  ]),
  pay: table(byMower, [
    mower,
    jobs,
    ['Pay', 'Pago', ({ payCents = 0 }) => dollars(payCents)],
    ['Tips', 'Propinas', ({ netTipCents = 0 }) => dollars(netTipCents)],
    ['Total', 'Total', ({ payCents = 0, netTipCents = 0 }) => dollars(payCents + netTipCents)],
  ]),
};

export const reportCsv = (report: Report, name: ReportName, language: Language) =>
  tables[name](report, language);
