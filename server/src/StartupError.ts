/** A problem with the environment, which an entry point reports in one line. */
export class StartupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
