import { addressPlaces, type AddressPart, type Meaning } from '@lawn/domain/types/importColumns';
import type { AddressGuess } from './guessHeading.ts';

type Column = AddressGuess & { position: number };
type Group = { kind: AddressGuess['kind']; columns: Column[] };

const has = (group: Group, part: AddressPart) => group.columns.some((column) => column.part === part);

/** "Address 2" is a second line, unless a "City 2" shows that it is a second address. */
function numbered(column: Column, all: Column[]): Column {
  const { part, kind, before, after } = column;
  if (before || !after)
    return part === 'address' && Number(after) > 1 ? { ...column, part: 'line2' } : column;
  const isOwnAddress =
    part !== 'address' ||
    all.some(
      (other) => other.part === 'city' && other.kind === kind && (other.before ?? other.after) === after,
    );
  if (isOwnAddress) return { ...column, before: after };
  return after === '1' ? column : { ...column, part: 'line2' };
}

function groupsOf(columns: Column[]) {
  const keyOf = ({ kind, label, before = '1' }: Column) => `${kind} ${label} ${before}`;
  const isBare = ({ part, kind, label, before }: Column) =>
    part !== 'address' && kind === 'plain' && !label && !before;
  const named = Map.groupBy(
    columns.filter((column) => !isBare(column)),
    keyOf,
  );
  const all = [...named.values()].map((own): Group => ({ kind: own[0]!.kind, columns: own }));
  const groups = all.filter((group) => has(group, 'address'));
  const streetAt = (group: Group) => group.columns.find(({ part }) => part === 'address')!.position;

  // A bare "City" belongs to the street before it, so that a billing ZIP is never joined to a service street.
  const streetless = all.filter((group) => !has(group, 'address') && group.kind === 'service');
  for (const column of [...streetless.flatMap((group) => group.columns), ...columns.filter(isBare)]) {
    const lacking = groups.filter((group) => !has(group, column.part));
    const before = lacking.filter((group) => streetAt(group) < column.position);
    const isForAYard = (group: Group) => group.kind !== 'billing';
    const owner =
      before.findLast(isForAYard) ??
      (column.kind === 'plain' && column.part !== 'houseNumber' ? before.at(-1) : undefined) ??
      lacking.find(isForAYard);
    owner?.columns.push(column);
  }
  return groups;
}

/** Sorts address columns into whole addresses. Where a file names a service address, a plain one is for bills. */
export function groupAddresses(columns: Column[]) {
  const groups = groupsOf(columns.map((column) => numbered(column, columns)));
  const yardKind = groups.some(({ kind }) => kind === 'service') ? 'service' : 'plain';
  const yards = groups.filter(({ kind }) => kind === yardKind).slice(0, addressPlaces.length - 1);
  const billing = groups.find(({ kind }) => kind !== yardKind);

  const meanings = new Map<number, Meaning>();
  for (const [index, group] of [...yards, ...(billing ? [billing] : [])].entries()) {
    const place = group === billing ? 'billing' : addressPlaces[index]!;
    for (const { part, position } of group.columns) meanings.set(position, `${part}.${place}`);
  }
  return meanings;
}
