import { createContext, useCallback, useImperativeHandle, useRef, type Ref } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';
import { focusableScroll } from './focusableScroll';
import { scrollToReveal } from './scrollToReveal';

/** A field calls it on taking the focus. It reaches the nearest Scroll only, and so not one beneath a dialog. */
export const FieldFocusContext = createContext(() => {});

// A browser keeps the field in view by itself.
const focusedField = () => (Platform.OS === 'web' ? null : TextInput.State.currentlyFocusedInput());

type Props = ScrollViewProps & { ref?: Ref<ScrollViewInstance> };

/** A ScrollView that may hold fields. When the keyboard shortens it, the field in use stays in view. */
export function Scroll({ ref, ...props }: Props) {
  const scroll = useRef<ScrollViewInstance>(null);
  const offset = useRef(0);
  const ownField = useRef<ReturnType<typeof focusedField>>(null);
  const noteField = useCallback(() => void (ownField.current = focusedField()), []);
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
    <FieldFocusContext value={noteField}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        {...(Platform.OS === 'web' ? focusableScroll : onPhone)}
        {...props}
      />
    </FieldFocusContext>
  );
}
