/** The server's only source of time, so that tests can move it. */
export class Clock {
  now(): number {
    return Date.now();
  }

  /** The date that lies `offsetMs` from now. */
  date(offsetMs = 0): Date {
    return new Date(this.now() + offsetMs);
  }
}
