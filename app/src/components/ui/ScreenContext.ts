import { createContext, type ReactNode } from 'react';

type Surroundings = {
  /** Absent where there is nothing to go back to. */
  onBack?: () => void;
  /** Shown above the title. */
  notice?: ReactNode;
  /** Which side of a SplitView it is on, when both show. */
  pane?: 'list' | 'detail';
};

/** What a Screen needs to know of where it stands. */
export const ScreenContext = createContext<Surroundings>({});
