import { HRV_METHODS, type HrvMethod } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceCard, Column, ListRow, Sheet, Txt } from '@/components/ui';

interface Props {
  /** Undefined joins the baseline that the athlete already has. */
  method: HrvMethod | undefined;
  onChange: (method: HrvMethod | undefined) => void;
}

export function HrvMethodRow({ method, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const title = t('files.method.title');
  const nameOf = (each?: HrvMethod): string =>
    t(each ? `recovery.method.${each}` : 'files.method.usual');

  function pick(picked?: HrvMethod): void {
    setOpen(false);
    onChange(picked);
  }

  return (
    <>
      <ListRow title={title} end={nameOf(method)} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setOpen(false)}>
          <Txt ink="muted">{t('files.method.about')}</Txt>
          <Column gap="sm" role="radiogroup" aria-label={title}>
            {[undefined, ...HRV_METHODS].map((each) => (
              <ChoiceCard
                key={nameOf(each)}
                label={nameOf(each)}
                note={each && t(`files.method.${each}`)}
                chosen={each === method}
                onPress={() => pick(each)}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
