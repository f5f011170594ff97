/** Caches the result of `compute` for each argument, for the life of the process. */
export function memoize<Input, Output>(
  compute: (input: Input) => Output
): (input: Input) => Output {
  const results = new Map<Input, Output>();
  return (input) => {
    let result = results.get(input);
    if (result === undefined) {
      result = compute(input);
      results.set(input, result);
    }
    return result;
  };
}
