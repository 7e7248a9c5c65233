import { importRowSchema, type ImportRow, type VisitPrice } from '@lawn/domain/types/customerImport';
import type { Day } from '@lawn/domain/types/fields';
import { mostServices } from '@lawn/domain/types/price';
import type { NamedService, Reading } from '../../../types/customerImport.ts';
import { readDate, type DateOrder } from './readDate.ts';
import { readFrequency, readServices, readWeekday } from './readLawnCells.ts';
import { isYes, readBy, readPrice } from './readTypedCells.ts';
import type { RowReader } from './RowReader.ts';

export type WorkFacts = { today: Day; dateOrder: DateOrder; services: NamedService[] };
type PlanChoices = Pick<ImportRow, 'planNumber' | 'preferredWeekday' | 'isAllYear' | 'isPaused'>;
type Work = PlanChoices &
  Pick<ImportRow, 'services' | 'everyWeeks' | 'nextDate' | 'priceCents' | 'otherPrices'>;

export const noWork: Work = {
  services: null,
  everyWeeks: null,
  nextDate: null,
  priceCents: null,
  otherPrices: [],
};

const workFields = ['services', 'frequency', 'nextDate', 'price'] as const;

const wordings = {
  mowingAssumed: {
    en: 'It names no services, so it is for mowing',
    es: 'No indica servicios, así que es para corte',
  },
  dateUnused: {
    en: 'It has a next date but does not repeat, so nothing is booked. Book that visit on the customer’s page',
    es: 'Tiene próxima fecha, pero no se repite, así que no se reserva nada. Reserva esa visita en la página del cliente',
  },
  noPlan: {
    en: 'No plan is made for it. Mend the row and import it again, or start the plan on the customer’s page',
    es: 'No se le crea un plan. Corrige la fila e impórtala de nuevo, o inicia el plan en la página del cliente',
  },
  notPrices: {
    en: 'Write them like mow 45.00; edge 15.00',
    es: 'Escríbelos como corte 45.00; orillado 15.00',
  },
};

/** "mow 45.00; mow + edge 55.00" */
function readOtherPrices(cell: string, named: NamedService[]): Reading<VisitPrice[]> {
  const prices: VisitPrice[] = [];
  for (const piece of cell.split(/(?<=\d); */)) {
    const at = piece.lastIndexOf(' ');
    const [services, price] = [readServices(piece.slice(0, at), named), readPrice(piece.slice(at + 1))];
    if (services.fix || price.fix || prices.length === mostServices) return { fix: wordings.notPrices };
    prices.push({ services: services.value, priceCents: price.value });
  }
  return { value: prices };
}

const readPlanNumber = (cell: string) =>
  cell === '1' ? { value: undefined } : readBy(importRowSchema.shape.planNumber, Number(cell));

const readPlanChoices = (reader: RowReader): PlanChoices => ({
  planNumber: reader.read('planNumber', readPlanNumber) ?? undefined,
  preferredWeekday: reader.read('preferredDay', readWeekday) ?? undefined,
  isAllYear: isYes(reader.text('allYear')) || undefined,
  isPaused: isYes(reader.text('paused')) || undefined,
});

export function keepWork(reader: RowReader) {
  for (const cell of workFields.flatMap((field) => reader.cells(field))) reader.keep(cell);
}

/** A plan is made only if its services, rhythm and price are all sound, since it would otherwise charge for something else. */
export function readWork(reader: RowReader, facts: WorkFacts): Work {
  const named = reader.read('services', (cell) => readServices(cell, facts.services));
  const rhythm = reader.read('frequency', (cell): Reading<ImportRow['everyWeeks'] | 'once'> => {
    const read = readFrequency(cell);
    return read.fix ? read : { ...read, value: read.value ?? 'once' };
  });
  const nextDate = reader.read('nextDate', (cell) => readDate(cell, facts)) ?? null;
  const price = reader.read('price', readPrice);
  const otherPrices = reader.read('otherPrices', (cell) => readOtherPrices(cell, facts.services)) ?? [];

  const isOdd = [named, rhythm, price].includes(null);
  if (isOdd) keepWork(reader);
  if (isOdd && rhythm !== undefined && rhythm !== 'once') reader.remark('note', wordings.noPlan);
  const everyWeeks = isOdd || rhythm === 'once' ? null : (rhythm ?? null);
  const priceCents = named === null ? null : (price ?? null);
  const assumesMowing = named === undefined && Boolean(everyWeeks ?? priceCents);
  if (assumesMowing) reader.remark('note', wordings.mowingAssumed);
  if (nextDate && !everyWeeks && !isOdd) reader.remark('note', wordings.dateUnused);
  return {
    services: assumesMowing ? ['mow'] : (named ?? null),
    everyWeeks,
    nextDate,
    priceCents,
    otherPrices,
    ...(everyWeeks && readPlanChoices(reader)),
  };
}
