/** Phones press a focused control on Space themselves. */
export function pressOnSpace(_press: () => void): object {
  return {};
}
