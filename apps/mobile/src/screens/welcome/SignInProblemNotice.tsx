import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '@/components/ui';
import type { SignInKind, SignInProblem } from '@/store/account';

export type FormProblem = SignInProblem | 'wrongPassword';

interface Props {
  problem: FormProblem | undefined;
  online: boolean;
  /** As it now stands in the form. */
  email: string;
  onSubmitAs: (kind: SignInKind) => void;
}

export function SignInProblemNotice({
  problem,
  online,
  email,
  onSubmitAs,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  if (problem === 'unreachable' || problem === 'timeout' || (!problem && !online)) {
    return (
      <Notice
        tone="warning"
        icon="cloud-offline-outline"
        title={t('account.offline.title')}
        message={t(online ? 'account.problem.unreachable' : 'account.offline.body')}
      />
    );
  }
  // The server keeps nothing of a deleted account, so it cannot tell one from a wrong password.
  if (problem === 'unauthorized' || problem === 'accountGone') {
    return (
      <Notice
        tone="error"
        message={`${t('account.problem.unauthorized')}\n\n${t('account.freshFor', { email: email.trim() })}`}
      >
        <Button kind="link" label={t('account.startFresh')} onPress={() => onSubmitAs('signup')} />
      </Notice>
    );
  }
  if (problem === 'emailTaken') {
    return (
      <Notice tone="error" message={t('account.problem.emailTaken')}>
        <Button
          kind="link"
          label={t('account.signInInstead')}
          onPress={() => onSubmitAs('signin')}
        />
      </Notice>
    );
  }
  return <AccountProblem problem={problem} />;
}

export function AccountProblem({ problem }: Pick<Props, 'problem'>): ReactElement | null {
  const { t } = useTranslation();
  if (!problem) return null;
  const said =
    problem === 'timeout' ? 'unreachable' : problem === 'accountGone' ? 'unauthorized' : problem;
  return <Notice tone="error" message={t(`account.problem.${said}`)} />;
}
