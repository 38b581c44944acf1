import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Txt } from '@/components/ui';
import { SAMPLE_ACCOUNT } from '@/config/sampleAccount';
import { enterAccount, useAccount } from '@/store/account';
import { space, usePalette } from '@/theme';

/** In the demo, opens the sample athlete once, and marks every screen of it as sample data. */
export function SampleStrip(): ReactElement | null {
  const { t } = useTranslation();
  const backgroundColor = usePalette().amber.tint;
  const { stage, email } = useAccount();
  const opened = useRef(false);

  useEffect(() => {
    if (!SAMPLE_ACCOUNT || stage !== 'signedOut' || opened.current) return;
    opened.current = true;
    void enterAccount('signin', SAMPLE_ACCOUNT);
  }, [stage]);

  if (email !== SAMPLE_ACCOUNT?.email) return null;
  return (
    <Txt as="label" ink="amber" center style={{ backgroundColor, padding: space.hair }}>
      {t('common.sample')}
    </Txt>
  );
}
