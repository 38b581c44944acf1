import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Txt } from '@/components/ui';
import { SAMPLE_ACCOUNT } from '@/config/sampleAccount';
import { signInOrUp, useAccount } from '@/store/account';
import { spacing, usePalette } from '@/theme';

/** In the demo, opens the sample athlete once, and marks every screen of it as sample data. */
export function SampleBanner(): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = usePalette().amber.tint;
  const { stage, email } = useAccount();
  const { top } = useSafeAreaInsets();
  const opened = useRef(false);

  useEffect(() => {
    if (!SAMPLE_ACCOUNT || stage !== 'signedOut' || opened.current) return;
    opened.current = true;
    void signInOrUp('signin', SAMPLE_ACCOUNT);
  }, [stage]);

  if (email !== SAMPLE_ACCOUNT?.email) return null;
  // Each page leaves its own room for the status bar, and the strip lies over that.
  const clear = { paddingTop: top + spacing.xs, marginBottom: -top, zIndex: 1 };
  return (
    <Txt as="label" ink="amber" center style={{ backgroundColor, padding: spacing.xs, ...clear }}>
      {t('common.sample')}
    </Txt>
  );
}
