import {
  averageStars,
  chargedCents,
  driveMinutesPerJob,
  netTaxCents,
  onTimeRate,
  ratedJobs,
  refundedCents,
  revenueCents,
} from '@lawn/domain/services/reportFigures';
import type { MoneyFigures, Report, ReportName, WorkFigures } from '@lawn/domain/types/reports';
import type { Language } from '@lawn/domain/types/wording';
import Papa from 'papaparse';

type Cell = string | number | null;
type Column<Row> = [en: string, es: string, value: (row: Row) => Cell];

const fixed = (value: number | null, decimals: number) => value?.toFixed(decimals) ?? null;
const dollars = (cents: number) => fixed(cents / 100, 2);
const percent = (rate: number | null) => fixed(rate === null ? null : rate * 100, 1);

const date: Column<{ from: string }> = ['Date', 'Fecha', (row) => row.from];
const mower: Column<{ name: string | null }> = ['Mower', 'Jardinero', (row) => row.name];
const jobs: Column<WorkFigures> = ['Jobs', 'Trabajos', (row) => row.jobs];
const refunded: Column<MoneyFigures> = ['Refunded', 'Reembolsado', (row) => dollars(refundedCents(row))];

const table =
  <Row>(rowsOf: (report: Report) => Row[], columns: Column<NoInfer<Row>>[]) =>
  (report: Report, language: Language): Cell[][] => [
    columns.map(([en, es]) => ({ en, es })[language]),
    ...rowsOf(report).map((row) => columns.map(([, , value]) => value(row))),
  ];

const byDay = (report: Report) => report.periods;
const byMower = (report: Report) => report.mowers;

const tables: Record<ReportName, (report: Report, language: Language) => Cell[][]> = {
  revenue: table(byDay, [
    date,
    ['Work', 'Trabajo', (row) => dollars(row.workCents)],
    ['Tax', 'Impuesto', (row) => dollars(row.taxCents)],
    ['Tips', 'Propinas', (row) => dollars(row.tipCents)],
    ['Charged', 'Cobrado', (row) => dollars(chargedCents(row))],
    refunded,
    ['Net taken', 'Cobro neto', (row) => dollars(chargedCents(row) - refundedCents(row))],
    ['Revenue', 'Ingresos', (row) => dollars(revenueCents(row))],
  ]),
  refunds: table(byDay, [
    date,
    ['Refunds', 'Reembolsos', (row) => row.refunds],
    ['Work', 'Trabajo', (row) => dollars(row.refundedWorkCents)],
    ['Tax', 'Impuesto', (row) => dollars(row.refundedTaxCents)],
    ['Tips', 'Propinas', (row) => dollars(row.refundedTipCents)],
    refunded,
  ]),
  tax: table(
    (report) => report.regions,
    [
      ['State', 'Estado', (row) => row.region],
      ['Sales after refunds', 'Ventas tras reembolsos', (row) => dollars(revenueCents(row))],
      ['Tax charged', 'Impuesto cobrado', (row) => dollars(row.taxCents)],
      ['Tax refunded', 'Impuesto reembolsado', (row) => dollars(row.refundedTaxCents)],
      ['Tax collected', 'Impuesto recaudado', (row) => dollars(netTaxCents(row))],
    ],
  ),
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
    ['Pay', 'Pago', (row) => dollars(row.payCents)],
    ['Tips', 'Propinas', (row) => dollars(row.netTipCents)],
    ['Total', 'Total', (row) => dollars(row.payCents + row.netTipCents)],
  ]),
};

/** Without this mark Excel reads the file as Windows text, and garbles accents. */
const byteOrderMark = '\uFEFF';

/** Papa's own pattern misses a cell of several lines, and would turn a loss into text. */
const startsAFormula = /^(?!-\d+\.\d+$)[=+\-@\t\r]/;

export const reportCsv = (report: Report, name: ReportName, language: Language) =>
  `${byteOrderMark}${Papa.unparse(tables[name](report, language), { escapeFormulae: startsAFormula })}\r\n`;
