import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { Column, Page, Txt } from '@/components/ui';
import { useAccount } from '@/store/account';
import { radius, spacing } from '@/theme';

import { SignOutNotice } from './SignOutNotice';
import { SignInForm } from './SignInForm';
import { Introduction } from './Introduction';
import { RestoreProgress } from './RestoreProgress';
import { UpdateNeeded } from './UpdateNeeded';

const MARK_SIZE = 84;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const stage = useAccount((account) => account.stage);
  const signedOut = stage === 'signedOut';
  const Waiting = stage === 'outdated' ? UpdateNeeded : RestoreProgress;
  return (
    <Page>
      <Column gap="xs" style={styles.masthead}>
        <Image aria-hidden source={require('../../../assets/icon.png')} style={styles.mark} />
        <Txt as="heading" role="heading" aria-level={1} center>
          {t('common.appName')}
        </Txt>
        <Txt ink="muted" center>
          {t('account.tagline')}
        </Txt>
      </Column>
      {signedOut && <SignOutNotice />}
      {signedOut ? <SignInForm /> : <Waiting />}
      {signedOut && <Introduction />}
    </Page>
  );
}

const styles = StyleSheet.create({
  masthead: { alignItems: 'center', paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginBottom: spacing.md,
    borderRadius: radius.hero,
  },
});
