/** A problem that the operator must fix. Its message names the fix and needs no stack trace. */
export class SetupError extends Error {
  override readonly name = 'SetupError';
}

/** Runs a command's `main`, and exits with only the message if it throws a `SetupError`. */
export async function runCommand<Result>(main: () => Promise<Result>): Promise<Result> {
  try {
    return await main();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}
