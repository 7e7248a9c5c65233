import { createContext, useImperativeHandle, useMemo, useRef, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
  type ViewInstance,
} from 'react-native';
import { focusableScroll } from './focusableScroll';
import { scrollToReveal } from './scrollToReveal';

/** What a field asks of the nearest Scroll, which is never one beneath a dialog. */
export const ScrollContext = createContext({
  noteFocus() {},
  scrollTo(_view: ViewInstance | null) {},
});

// Keeps the heading above a field in view too.
const titleRoom = 56;

// A browser keeps the field in view by itself.
const focusedField = () => (Platform.OS === 'web' ? null : TextInput.State.currentlyFocusedInput());

type Props = ScrollViewProps & { ref?: Ref<ScrollViewInstance> };

/** A ScrollView that may hold fields. When the keyboard shortens it, the field in use stays in view. */
export function Scroll({ ref, ...props }: Props) {
  const scroll = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const ownField = useRef<ReturnType<typeof focusedField>>(null);
  const forFields = useMemo(
    () => ({
      noteFocus: () => void (ownField.current = focusedField()),
      scrollTo(view: ViewInstance | null) {
        const content = scroll.current?.getInnerViewRef();
        if (content)
          view?.measureLayout(content, (_left, top) => scroll.current?.scrollTo({ y: top - titleRoom }));
      },
    }),
    [],
  );
  useImperativeHandle(ref, () => scroll.current as ScrollViewInstance, []);

  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const content = scroll.current?.getInnerViewRef();
    if (!content || ownField.current !== focusedField()) return;
    ownField.current?.measureLayout(content, (_left, top, _width, height) => {
      const y = scrollToReveal({ top, height }, { top: offset.current, height: layout.height });
      if (y !== undefined) scroll.current?.scrollTo({ y });
    });
  }

  const onPhone: ScrollViewProps = {
    onLayout: revealFocusedField,
    onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y),
  };
  return (
    <ScrollContext value={forFields}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        {...(Platform.OS === 'web' ? focusableScroll : onPhone)}
        {...props}
      />
    </ScrollContext>
  );
}
