import { useStateThroughReload } from '../../providers/navigation/useStateThroughReload';

/** One choice from a list that the user can also go away and add to. What they add is then the choice. */
export function useListChoice<T extends { id: string }>(items: T[]) {
  const [choice, setChoice] = useStateThroughReload<{ id?: string; idsBeforeAdding?: string[] }>(
    'choice',
    {},
  );
  const added = choice.idsBeforeAdding && items.find(({ id }) => !choice.idsBeforeAdding?.includes(id));
  return {
    chosen: added ?? items.find(({ id }) => id === choice.id),
    choose: (id: string) => setChoice({ id }),
    /** Call it on leaving to add one. */
    expectNew: () => setChoice({ id: added?.id ?? choice.id, idsBeforeAdding: items.map(({ id }) => id) }),
  };
}
