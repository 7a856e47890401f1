/** One level of the cache for each argument. */
interface CacheNode<Result> {
  byObject: WeakMap<object, CacheNode<Result>>;
  byPrimitive: Map<unknown, CacheNode<Result>>;
  entry?: { result: Result };
}

function createNode<Result>(): CacheNode<Result> {
  return { byObject: new WeakMap(), byPrimitive: new Map() };
}

function getChildNode<Result>(node: CacheNode<Result>, argument: unknown): CacheNode<Result> {
  const children =
    typeof argument === 'object' && argument !== null ? node.byObject : node.byPrimitive;
  const child = children.get(argument as object) ?? createNode();
  children.set(argument as object, child);
  return child;
}

/**
 * Caches the result of `compute` for each combination of arguments, compared by identity, until one
 * of its objects is released. A deferred render reads an older state beside the current one, so
 * keeping only the latest result would give React a new value on every call.
 */
export function memoizeByIdentity<Arguments extends [object, ...unknown[]], Result>(
  compute: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  const root = createNode<Result>();
  return (...args) => {
    const node = args.reduce<CacheNode<Result>>(getChildNode, root);
    node.entry ??= { result: compute(...args) };
    return node.entry.result;
  };
}
