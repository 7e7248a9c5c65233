// Soft hyphens, zero-width spaces, direction marks and byte order marks.
const invisibleMarks = /[\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
// Joiners shape emoji and scripts such as Persian and Hindi, and do nothing after ASCII.
const idleJoiners = /(^|[\s!-~])[\u200c\u200d]+/g;
const dashes = /[\u2010-\u2015\u2212]/g;

/** Text copied from contacts, mail or a web page brings marks that nobody can see, and so nobody can delete. */
export const withoutInvisibleMarks = (typed: string) =>
  typed.replace(invisibleMarks, '').replace(idleJoiners, '$1');

/** For what is matched or parsed, where any dash stands for a hyphen. Names and messages keep their dashes. */
export const asItLooks = (typed: string) => withoutInvisibleMarks(typed.replace(dashes, '-')).trim();
