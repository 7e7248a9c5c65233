const titles = ':is(h1, h2)[tabindex]';

// Focus moves after the next frame: sooner would force a layout, and a hidden control would still have the focus.
const afterFrame = (task: () => void) => requestAnimationFrame(() => setTimeout(task));

const isOn = (selector: string) => document.activeElement?.matches(selector) ?? true;

/** Focuses the first candidate that can take it. One that is removed, hidden or disabled cannot. */
function focusFirstOf(...candidates: (HTMLElement | null)[]) {
  for (const candidate of candidates) {
    candidate?.focus({ preventScroll: true });
    if (document.activeElement === candidate) return;
  }
}

const titlesFromTop = () => [...document.querySelectorAll<HTMLElement>(titles)].reverse();

// Tracked here, because a button loses the focus as it is disabled, before any effect can read it.
let lastFocused: HTMLElement | undefined;
document.addEventListener('focusin', ({ target }) => (lastFocused = target as HTMLElement));

// When the focused control disappears, as a row's Remove does, the title gets the focus. A busy one is left alone.
document.addEventListener('focusout', ({ target, relatedTarget }) => {
  if (relatedTarget) return;
  const control = target as HTMLElement;
  afterFrame(() => {
    const isGone = !control.isConnected || control.matches(':disabled:not([aria-busy=true])');
    if (isGone && isOn('body')) focusFirstOf(...titlesFromTop());
  });
});

export const focus = {
  /** Remembers the focused control. Returns a function that focuses it again, or else the topmost title. */
  note() {
    const control = lastFocused?.closest('main, [role=dialog]') ? lastFocused : null;
    return () =>
      void afterFrame(() => {
        if (isOn(`body, ${titles}`)) focusFirstOf(control, ...titlesFromTop());
      });
  },
  /** Scrolls again after a frame, so that the field's error, which is drawn later, is in view too. */
  toField(field: HTMLElement | null) {
    field?.focus();
    afterFrame(() => field?.scrollIntoView({ block: 'nearest' }));
  },
  /**
   * Focuses the title if nothing has the focus, or with `isEager` unless a text field has it. Returns a cancel
   * function.
   */
  toTitle(title: HTMLElement, isEager: boolean) {
    const frame = afterFrame(() => {
      // A page that has just loaded is read from its top.
      if (navigator.userActivation?.hasBeenActive === false) return;
      if (isEager ? !isOn('input, textarea') : isOn('body')) focusFirstOf(title);
    });
    return () => cancelAnimationFrame(frame);
  },
};
