/** What `map` holds under `key`, which is made the first time that it is asked for. */
export const entryOf = <Key, Value>(map: Map<Key, Value>, key: Key, make: () => NoInfer<Value>): Value => {
  if (!map.has(key)) map.set(key, make());
  return map.get(key) as Value;
};

export const groupBy = <Item>(items: readonly Item[], keyOf: (item: Item) => string): Map<string, Item[]> => {
  const groups = new Map<string, Item[]>();
  for (const item of items) entryOf(groups, keyOf(item), () => []).push(item);
  return groups;
};

/** `work`, done only once for each argument. */
export const remembered = <Key, Value>(work: (key: Key) => Value): ((key: Key) => Value) => {
  const known = new Map<Key, Value>();
  return (key) => entryOf(known, key, () => work(key));
};
