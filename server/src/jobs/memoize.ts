/** A sweep's batch has thousands of rows and only a few zones, and zone arithmetic is slow. */
export function memoize<Keys extends string[], Value>(
  compute: (...keys: Keys) => Value,
): (...keys: Keys) => Value {
  const known = new Map<string, Value>();
  return (...keys) => {
    const key = keys.join(' ');
    if (!known.has(key)) known.set(key, compute(...keys));
    return known.get(key) as Value;
  };
}
