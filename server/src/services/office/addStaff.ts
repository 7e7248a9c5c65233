import { checkFields } from '@lawn/domain/services/fieldErrors';
import { emailSchema } from '@lawn/domain/types/fields';
import { nameSchema } from '@lawn/domain/types/user';
import { z } from 'zod';
import { CommandError } from '../../types/commandError.ts';
import type { Deps } from '../../types/deps.ts';
import { createUser } from '../auth/createUser.ts';
import { createMower } from '../dispatch/team/createMower.ts';
import { Failure } from '../http/Failure.ts';

const staffSchema = z.object({ role: z.enum(['mower', 'agent']), name: nameSchema, email: emailSchema });

/** Makes an account with no password, and sends an invitation to sign in by code. An agent made so is an owner. */
export async function addStaff(deps: Deps, options: unknown) {
  const checked = checkFields(staffSchema, options);
  if (checked.problems) {
    throw new CommandError(
      Object.entries(checked.problems)
        .map(([option, { en }]) => `--${option}: ${en}`)
        .join('\n'),
    );
  }
  try {
    return await deps.db.transaction(async (tx) => {
      const user = await createUser(tx, deps, { ...checked.value, isOwner: checked.value.role === 'agent' });
      if (user.role === 'mower') await createMower(tx, user.id);
      await deps.jobs.enqueue(tx, {
        name: 'notify',
        payload: { userId: user.id, notice: { kind: 'invitation' } },
      });
      return user;
    });
  } catch (error) {
    throw error instanceof Failure ? new CommandError(error.message) : error;
  }
}
