import type { Access } from '../../types/area.ts';

export const agentsOnly: { access: Access } = { access: ['agent'] };
