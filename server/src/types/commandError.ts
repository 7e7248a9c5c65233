/** A refusal that the person at the terminal can act on. It is printed without a stack trace. */
export class CommandError extends Error {}
