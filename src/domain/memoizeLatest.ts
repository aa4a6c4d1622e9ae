/** Returns the previous result while every argument is identical to the previous one. */
export function memoizeLatest<Args extends unknown[], Result>(
  compute: (...args: Args) => Result,
): (...args: Args) => Result {
  let latest: { args: Args; result: Result } | undefined;
  return (...args) => {
    if (!latest?.args.every((arg, index) => arg === args[index])) latest = { args, result: compute(...args) };
    return latest.result;
  };
}
