import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../ui';

interface Props {
  guard: { asking: boolean; discard: () => void; stay: () => void };
}

/** Asks before a form with unsaved changes is left. */
export function DiscardSheet({ guard }: Props): ReactElement | null {
  const { t } = useTranslation();
  if (!guard.asking) return null;
  return (
    <ConfirmSheet
      destructive
      title={t('common.discard.title')}
      message={t('common.discard.body')}
      confirmLabel={t('common.discard.confirm')}
      onConfirm={guard.discard}
      onClose={guard.stay}
    />
  );
}
