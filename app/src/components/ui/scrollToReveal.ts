type Span = { top: number; height: number };

// Room for a field's label above it, and its error beneath.
const marginPoints = 40;

/** Where to scroll so that the field shows, or undefined if it does. Of one too tall for the view, the top shows. */
export function scrollToReveal(field: Span, view: Span) {
  const y = Math.min(field.top + field.height + marginPoints - view.height, field.top - marginPoints);
  return y > view.top ? y : undefined;
}
