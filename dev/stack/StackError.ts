/** A failure whose message is the whole diagnosis, so it is printed without a stack trace. */
export class StackError extends Error {}
