/** Joins the parts that there are, with a dot between. */
export const dotted = (...parts: (string | false | 0 | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
