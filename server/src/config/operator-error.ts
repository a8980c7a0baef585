/** A problem that whoever runs the server can mend. The command prints its message with no stack. */
export class OperatorError extends Error {}
