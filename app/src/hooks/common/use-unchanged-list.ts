import { useState } from 'react';

/** The same array for as long as its items are the same, so that what is made of it is kept. */
export const useUnchangedList = <Item>(
  items: Item[],
  isSame: (a: Item, b: Item) => boolean = Object.is,
): Item[] => {
  const [held, setHeld] = useState(items);
  const same = held.length === items.length && held.every((item, at) => isSame(item, items[at]));
  if (!same) setHeld(items);
  return same ? held : items;
};
