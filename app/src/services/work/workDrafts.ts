import type { Job } from '@lawn/domain/types/order';
import type { ServiceCode } from '@lawn/domain/types/price';
import { unsentWorkNames, userStorage } from '../cache';

/** A stop marked done with no signal. It is kept after the cached job expires, so it holds no address. */
export type DoneMark = Pick<Job, 'number' | 'services' | 'timeZone' | 'serviceByDate' | 'plannedDate'> & {
  /** A mark that 1.0.0 saved has none. */
  lines?: Job['lines'];
  seenTotalCents?: number;
  atMs: number;
  /** `atMs` came from the phone's own clock, and is corrected by the server's when it is sent. */
  isByPhoneClock: boolean;
};

/** A second visit starts afresh: the gate that was closed last time says nothing of today. */
export type Visit = { orderId: string; rescheduleCount: number };

export type WorkDraft = Visit & {
  note: string;
  gateClosed: boolean;
  /** Why each service that was left undone was left. */
  reasons: Partial<Record<ServiceCode, string>>;
  /** The checklist was opened with no signal, and so with no Start. */
  isOpenedOffline?: boolean;
  done?: DoneMark;
  /** The Idempotency-Key of a send whose outcome is not known. */
  sendKey?: string;
  refusal?: string;
};

export const blankDraft = (visit: Visit): WorkDraft => ({
  ...visit,
  note: '',
  gateClosed: false,
  reasons: {},
});

export const hasWork = ({ done, note, gateClosed, reasons }: WorkDraft) =>
  done !== undefined ||
  note.trim() !== '' ||
  gateClosed ||
  Object.values<string | undefined>(reasons).some((reason) => reason !== undefined);

const nameOf = ({ orderId, rescheduleCount }: Visit) =>
  `${unsentWorkNames.drafts}${orderId}.${rescheduleCount}`;

export const isSameVisit = (a: Visit, b: Visit) => nameOf(a) === nameOf(b);

type Storage = ReturnType<typeof userStorage>;
type State = {
  /** Undefined until they have been read from the device. */
  drafts?: WorkDraft[];
  /** The numbers of the orders that have just gone to the office, for the Mower to be told. */
  withOffice: number[];
};

let storage: Storage | null = null;
let state: State = { withOffice: [] };
const listeners = new Set<() => void>();

function show(part: Partial<State>) {
  state = { ...state, ...part };
  listeners.forEach((listener) => listener());
}

async function readDrafts(from: Storage) {
  const names = await from.namesStarting(unsentWorkNames.drafts);
  return Promise.all(
    names.map(async (name) => {
      const [orderId = '', count] = name.slice(unsentWorkNames.drafts.length).split('.');
      return {
        ...blankDraft({ orderId, rescheduleCount: Number(count) }),
        ...(await from.get<WorkDraft>(name)),
      };
    }),
  );
}

const without = (visit: Visit) => state.drafts?.filter((draft) => !isSameVisit(draft, visit));

/** What a Mower has noted about jobs, kept on the device until the server has it. */
export const workDrafts = {
  async open(userId: string) {
    const opened = (storage = userStorage(userId));
    const drafts = await readDrafts(opened);
    if (storage === opened) show({ drafts });
  },
  close() {
    storage = null;
    show({ drafts: undefined, withOffice: [] });
  },

  /** Answers whether the device kept it. If not, it lasts as long as the app runs. */
  async save(draft: WorkDraft) {
    if (!storage) return false;
    show({ drafts: [...(without(draft) ?? []), draft] });
    return storage.set(nameOf(draft), draft);
  },
  async remove(visit: Visit) {
    show({ drafts: without(visit) });
    await storage?.remove(nameOf(visit));
  },
  setWithOffice: (withOffice: number[]) => show({ withOffice }),

  state: () => state,
  subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
