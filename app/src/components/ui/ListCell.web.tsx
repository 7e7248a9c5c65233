import { useLayoutEffect, type RefObject } from 'react';
import { View, type ViewInstance, type ViewProps } from 'react-native';

const indexes = new WeakMap<Element, number>();

/** A moved element loses the focus, so the others move around the one that has it. */
function putInOrder(list: Element) {
  const cells = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  const focused = cells.findIndex((cell) => cell.contains(document.activeElement));
  const fixed = focused < 0 ? Math.floor(cells.length / 2) : focused;
  for (let at = fixed + 1; at < cells.length; at++)
    if (cells[at - 1]!.nextElementSibling !== cells[at]) cells[at - 1]!.after(cells[at]!);
  for (let at = fixed - 1; at >= 0; at--)
    if (cells[at + 1]!.previousElementSibling !== cells[at]) cells[at + 1]!.before(cells[at]!);
}

type Props = ViewProps & { index: number; ref: RefObject<ViewInstance | null> };

/** FlashList reuses a cell for another row where it lies in the page, whose order Tab and screen readers follow. */
export function ListCell({ index, ref, ...props }: Props) {
  useLayoutEffect(() => {
    const cell = ref.current as unknown as Element;
    indexes.set(cell, index);
    // By then every cell of this render has its index.
    queueMicrotask(() => cell.parentElement && putInOrder(cell.parentElement));
  }, [index, ref]);
  return <View ref={ref} {...props} />;
}
