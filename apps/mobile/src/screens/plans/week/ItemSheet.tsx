import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '@/components/ui';

export interface ItemProps<Item> {
  item: Item;
  onKeep: (item: Item) => void;
  /** Absent for an item that is being added. */
  onRemove?: () => void;
  onClose: () => void;
}

interface Props extends Pick<ItemProps<never>, 'onRemove' | 'onClose'> {
  title: string;
  /** Absent while the item cannot be kept. */
  onDone?: () => void;
  children: ReactNode;
}

/** The sheet of one fixed run or tune-up. It changes the form's answers, and saves nothing. */
export function ItemSheet({ title, onDone, onRemove, onClose, children }: Props): ReactElement {
  const { t } = useTranslation();
  const actions = (
    <>
      <Button label={t('week.keep')} disabled={!onDone} onPress={() => onDone?.()} />
      {onRemove && <Button kind="outline" label={t('week.remove')} onPress={onRemove} />}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} actions={actions}>
      {children}
    </Sheet>
  );
}
