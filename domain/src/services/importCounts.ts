import type { ImportCounts } from '../types/customerImport.ts';

export const noImportCounts: ImportCounts = {
  customers: 0,
  yards: 0,
  plans: 0,
  alreadyHere: 0,
  changed: 0,
  invitations: 0,
};

export const addImportCounts = (a: ImportCounts, b: ImportCounts): ImportCounts => ({
  customers: a.customers + b.customers,
  yards: a.yards + b.yards,
  plans: a.plans + b.plans,
  alreadyHere: a.alreadyHere + b.alreadyHere,
  changed: a.changed + b.changed,
  invitations: a.invitations + b.invitations,
});
