/** A call that did not succeed. `message` is fit to show; `status` is null when no answer came. */
export class RequestFailure extends Error {
  constructor(
    message: string,
    readonly status: number | null,
    readonly code: string,
  ) {
    super(message);
  }
}

export function hasCode(failure: unknown, code: string): boolean {
  return failure instanceof RequestFailure && failure.code === code;
}
