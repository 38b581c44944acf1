import { useState } from 'react';

import type { ItemProps } from './ItemSheet';

interface Items<Item> {
  open: (item: Item) => void;
  /** The props of the open item's sheet. */
  sheet?: ItemProps<Item>;
  /** The list without the open item. */
  others: Item[];
}

/** A list whose items are added, changed and removed through a sheet. */
export function useItems<Item>(items: Item[], onChange: (items: Item[]) => void): Items<Item> {
  const [opened, setOpened] = useState<{ item: Item; index: number }>();
  const others = items.filter((_, index) => index !== opened?.index);
  const onClose = (): void => setOpened(undefined);
  const change = (next: Item[]): void => {
    onChange(next);
    onClose();
  };
  return {
    others,
    open: (item) => setOpened({ item, index: items.indexOf(item) }),
    sheet: opened && {
      item: opened.item,
      onKeep: (item) => change([...others, item]),
      onRemove: opened.index < 0 ? undefined : () => change(others),
      onClose,
    },
  };
}
