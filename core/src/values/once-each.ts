interface Results<Key, Result> {
  get(key: Key): Result | undefined;
  set(key: Key, result: Result): unknown;
}

const remembering =
  <Key, Result>(results: Results<Key, Result>, compute: (key: Key) => Result) =>
  (key: Key): Result => {
    let result = results.get(key);
    if (result === undefined) results.set(key, (result = compute(key)));
    return result;
  };

/** Works a result out once for each object. Rows and ledgers are replaced and never changed, so it cannot go stale. */
export const onceEach = <Key extends object, Result>(compute: (key: Key) => Result): ((key: Key) => Result) =>
  remembering(new WeakMap<Key, Result>(), compute);

/** The same for texts and numbers. It forgets none, so they must be few, as days are. */
export const onceEachValue = <Key extends string | number | null, Result>(
  compute: (key: Key) => Result,
): ((key: Key) => Result) => remembering(new Map<Key, Result>(), compute);
