/** A failure that the person running a command can fix. It is printed without a stack trace. */
export class OperatorError extends Error {
  override name = "OperatorError";
}

/** The rejection handler of every entry point. */
export function exitWithError(error: unknown): never {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
}
