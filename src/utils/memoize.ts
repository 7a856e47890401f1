/**
 * Caches the latest result of `compute` for each first argument, comparing arguments by identity.
 * An entry is released together with its first argument.
 */
export function memoizeByIdentity<Arguments extends [object, ...unknown[]], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const cache = new WeakMap<object, { args: Arguments; result: Result }>();
  return (...args) => {
    const entry = cache.get(args[0]);
    if (entry?.args.every((argument, index) => argument === args[index])) return entry.result;
    const result = compute(...args);
    cache.set(args[0], { args, result });
    return result;
  };
}
