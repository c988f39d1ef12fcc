/** A failure that the person at the terminal can fix. It is printed as one line, with no stack. */
export class StartupError extends Error {}

/** The code of a failed system call, such as EADDRINUSE. */
export function errorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? String(error.code) : undefined;
}
