import type { OrderDetail } from '@lawn/domain/types/order';

/** What the Mower wrote at the last delay. Where that was not for the weather, only the history has it. */
export const delayNoteOf = ({ delayCause, weatherNote, events }: OrderDetail) =>
  (delayCause === 'weather'
    ? weatherNote
    : events.filter(({ action }) => action === 'no_access' || action === 'leave_for_office').at(-1)
        ?.reason) ?? undefined;
