/** Caches the result for each `input` for as long as that object lives. It must not be mutated. */
export function memoizeByIdentity<Input extends object, Result>(
  computeResult: (input: Input) => Result,
): (input: Input) => Result {
  const results = new WeakMap<Input, Result>();
  return (input) => {
    const result = results.get(input) ?? computeResult(input);
    results.set(input, result);
    return result;
  };
}
