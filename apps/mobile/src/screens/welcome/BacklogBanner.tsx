import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Txt } from '@/components/ui';
import { useSyncState } from '@/store/sync';
import { spacing, usePalette } from '@/theme';

/** Above every screen, since any of them can reach back into the months that are not here yet. */
export function BacklogBanner(): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = usePalette().blue.tint;
  const { top } = useSafeAreaInsets();
  if (!useSyncState((sync) => sync.hasBacklog)) return null;
  // Each page leaves its own room for the status bar, and the strip lies over that.
  const clear = { paddingTop: top + spacing.xs, marginBottom: -top, zIndex: 1 };
  return (
    <Txt
      role="status"
      as="label"
      ink="blue"
      center
      style={{ backgroundColor, padding: spacing.xs, ...clear }}
    >
      {t('account.backlog.arriving')}
    </Txt>
  );
}
