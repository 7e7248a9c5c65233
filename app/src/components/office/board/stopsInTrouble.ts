import type { Board, BoardStop } from '@lawn/domain/types/dispatch';
import type { Flag } from '@lawn/domain/types/order';

const dispatchFlags: Flag[] = ['overdue', 'at_risk', 'no_fit', 'no_mower'];

/** The flag, if any, that says a job may not get done in time. */
export const troubleOf = (stop: BoardStop) => dispatchFlags.find((flag) => stop.flags.includes(flag));

export const allStopsOf = (board: Board) => [
  ...board.unassigned,
  ...board.routes.flatMap((route) => route.stops),
];

export const stopsInTrouble = (board: Board) => allStopsOf(board).filter(troubleOf);
