const titles = ':is(h1, h2)[tabindex]';

// Focusing forces a layout, and a browser takes the focus off a hidden control only as it draws.
const afterFrame = (task: () => void) => requestAnimationFrame(() => setTimeout(task));

const isOn = (selector: string) => document.activeElement?.matches(selector) ?? true;

/** A control that is gone, hidden or disabled does not take it. */
function focusFirstOf(...candidates: (HTMLElement | null)[]) {
  for (const candidate of candidates) {
    candidate?.focus({ preventScroll: true });
    if (document.activeElement === candidate) return;
  }
}

const titlesFromTop = () => [...document.querySelectorAll<HTMLElement>(titles)].reverse();

// A button loses the focus as it is disabled, before any effect can ask who had it.
let lastFocused: HTMLElement | undefined;
document.addEventListener('focusin', ({ target }) => (lastFocused = target as HTMLElement));

// A control may take itself away, as a row's Remove does. One that is only busy gets the focus back later.
document.addEventListener('focusout', ({ target, relatedTarget }) => {
  if (relatedTarget) return;
  const control = target as HTMLElement;
  afterFrame(() => {
    const isGone = !control.isConnected || control.matches(':disabled:not([aria-busy=true])');
    if (isGone && isOn('body')) focusFirstOf(...titlesFromTop());
  });
});

export const focus = {
  /** Returns what gives the focus back to the control that had it last, or else to the topmost title. */
  note() {
    const control = lastFocused?.closest('main, [role=dialog]') ? lastFocused : null;
    return () =>
      void afterFrame(() => {
        if (isOn(`body, ${titles}`)) focusFirstOf(control, ...titlesFromTop());
      });
  },
  /** A browser shows the field alone, and before its error is drawn. The page gives fields a margin for that. */
  toField(field: HTMLElement | null) {
    field?.focus();
    afterFrame(() => field?.scrollIntoView({ block: 'nearest' }));
  },
  /** Takes a focus that has fallen to the page, or if eager, any but a text field's. Returns what calls it off. */
  toTitle(title: HTMLElement, isEager: boolean) {
    const frame = afterFrame(() => {
      // A page that has just loaded is read from its top.
      if (navigator.userActivation?.hasBeenActive === false) return;
      if (isEager ? !isOn('input, textarea') : isOn('body')) focusFirstOf(title);
    });
    return () => cancelAnimationFrame(frame);
  },
};
