import { createHash } from 'node:crypto';

/** Every choice and id of a run, so that its seed repeats it. */
export class Dice {
  private throws = 0;

  constructor(private readonly seed: number | string) {}

  private bytes() {
    return createHash('md5').update(`${this.seed}/${this.throws++}`).digest();
  }

  below(limit: number) {
    return Math.floor((this.bytes().readUInt32BE() / 2 ** 32) * limit);
  }

  chance(percent: number) {
    return this.below(100) < percent;
  }

  pick<Value>(values: Value[]): Value {
    return values[this.below(values.length)];
  }

  /** Picks among `[weight, value]` pairs. */
  weigh<Value>(options: [number, Value][]): Value {
    let left = this.below(options.reduce((sum, [weight]) => sum + weight, 0));
    return options.find(([weight]) => (left -= weight) < 0)![1];
  }

  readonly id = () =>
    this.bytes()
      .toString('hex')
      .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
