import type { Area } from '../../types/area.ts';
import { importRoutes } from './importRoutes.ts';

export const importsArea: Area = { routes: importRoutes };
