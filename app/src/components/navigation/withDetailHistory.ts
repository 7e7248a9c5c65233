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

      // With a detail open, the tab stands twice in the history: once for its list, and once for the detail.
      const { history } = state;
      const opens = showsDetail(next) && !showsDetail(state);
      const closes = !showsDetail(next) && showsDetail(state) && history.at(-2)?.key === history.at(-1)?.key;
      const earlier = opens ? history : history.slice(0, closes ? -2 : -1);
      return { ...next, history: [...earlier, ...next.history.slice(-1)] };
    },
  };
}
