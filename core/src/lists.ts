/** Adds an item to the list under a key, and starts that list if there is none. */
export const addUnder = <Key, Item>(lists: Map<Key, Item[]>, key: Key, item: Item): void => {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
};

export const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);
