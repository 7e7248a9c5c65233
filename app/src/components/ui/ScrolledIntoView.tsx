import { use, useRef, type ReactNode } from 'react';
import { View, type ViewInstance } from 'react-native';
import { ScrollContext } from './Scroll';

/** Scrolls to its content when that appears, for a refusal that a small screen would leave below its edge. */
export function ScrolledIntoView({ children }: { children: ReactNode }) {
  const { scrollTo } = use(ScrollContext);
  const ref = useRef<ViewInstance>(null);
  return (
    <View ref={ref} onLayout={() => scrollTo(ref.current)}>
      {children}
    </View>
  );
}
