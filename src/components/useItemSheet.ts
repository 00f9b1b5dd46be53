import { useState } from 'react';

/** The state of a sheet about one item of a list. `item` stays set after closing, for the closing animation. */
export function useItemSheet<Item>() {
  const [item, setItem] = useState<Item>();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(nextItem: Item) {
    setItem(nextItem);
    setIsOpen(true);
  }

  return { item, isOpen, openSheet, closeSheet: () => setIsOpen(false) };
}
