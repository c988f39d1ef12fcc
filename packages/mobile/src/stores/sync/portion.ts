/** The leading values that fit both limits as JSON, and never fewer than one. */
export function firstPortion<Value>(values: Value[], limits: { count: number; chars: number }): Value[] {
  let chars = 0;
  const end = values.findIndex((value, index) => {
    chars += JSON.stringify(value).length;
    return index > 0 && (index >= limits.count || chars > limits.chars);
  });
  return end === -1 ? values : values.slice(0, end);
}
