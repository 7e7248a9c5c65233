import type { Area } from '../../types/area.ts';
import { sweepInvitations } from '../office/invitations.ts';
import { importRoutes } from './importRoutes.ts';

export const importsArea: Area = { routes: importRoutes, sweeps: [sweepInvitations] };
