import {
  CommonActions,
  type NavigationAction,
  type ParamListBase,
  type Router,
  type TabNavigationState,
} from '@react-navigation/native';

type TabsState = TabNavigationState<ParamListBase>;

/** The parameters by which a tab shows a detail beside or over its list. */
const noDetail = { id: undefined, ticketId: undefined };

const showsDetail = ({ routes, index }: TabsState) =>
  Object.entries(routes[index]?.params ?? {}).some(([name, value]) => name in noDetail && value);

/** Makes opening a detail a step of history, so that a browser's Back returns to the list and does not leave it. */
export function withDetailHistory<Action extends NavigationAction>(
  tabs: Router<TabsState, Action>,
): Partial<Router<TabsState, Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = tabs.getStateForAction(state, action, options);
      if (next?.stale !== false || next.index !== state.index) return next;
      if (action.type === 'GO_BACK')
        return tabs.getStateForAction(next, CommonActions.setParams(noDetail) as Action, options);
      // Going from one detail to another by the tab's name would drop the list's step.
      if (showsDetail(next) === showsDetail(state)) return { ...next, history: state.history };

      // The tab stands twice in the history: once for its list, and once for the detail.
      const { history } = next;
      if (showsDetail(next)) return { ...next, history: [...history, ...history.slice(-1)] };
      return history.at(-2)?.key === history.at(-1)?.key ? { ...next, history: history.slice(0, -1) } : next;
    },
  };
}
