import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';

const AT_FIRST = 8;
const AT_A_TAP = 30;

interface Props<Item> {
  items: readonly Item[];
  children: (item: Item, index: number) => ReactElement;
}

/** The start of a list that can run to thousands. */
export function ShowMore<Item>({ items, children }: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(AT_FIRST);
  return (
    <>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          kind="link"
          label={t('files.showMore')}
          onPress={() => setShown(shown + AT_A_TAP)}
        />
      )}
    </>
  );
}
