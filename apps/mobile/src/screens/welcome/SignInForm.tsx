import { zodResolver } from '@hookform/resolvers/zod';
import type { Credentials } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { PasswordField } from '@/components/forms/PasswordField';
import { Button, Card, SegmentedButtons } from '@/components/ui';
import { signInOrUp, useAccount, type SignInKind } from '@/store/account';
import { useConnection } from '@/store/sync';

import { ResetSheet } from './ResetSheet';
import { SignInProblemNotice, type FormProblem } from './SignInProblemNotice';
import { EMAIL_INPUT, signInRules } from './signInRules';

const KINDS = ['signin', 'signup'] as const;

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const lastEmail = useAccount((account) => account.lastSignOut?.email);
  const [kind, setKind] = useState<SignInKind>('signin');
  const [problem, setProblem] = useState<FormProblem>();
  const [busy, setBusy] = useState(false);
  const [resetting, setResetting] = useState(false);
  const { control, handleSubmit, clearErrors, setError, setFocus } = useForm<Credentials>({
    defaultValues: { email: lastEmail ?? '', password: '' },
    resolver: zodResolver(signInRules(kind)),
  });
  const email = useWatch({ control, name: 'email' });

  function choose(chosen: SignInKind): void {
    setKind(chosen);
    setProblem(undefined);
    clearErrors();
  }

  /** A notice's button sends the same details the other way: to start fresh, or to sign in. */
  async function enter(sentAs: SignInKind, credentials: Credentials): Promise<void> {
    if (busy) return;
    if (sentAs !== kind) choose(sentAs);
    const [issue] = signInRules(sentAs).safeParse(credentials).error?.issues ?? [];
    if (issue) return setError('password', { message: issue.message }, { shouldFocus: true });

    setBusy(true);
    const outcome = await signInOrUp(sentAs, credentials);
    setBusy(false);
    const bothFailed = sentAs !== kind && (outcome === 'emailTaken' || outcome === 'unauthorized');
    if (bothFailed) setKind('signin');
    setProblem(bothFailed ? 'wrongPassword' : outcome);
  }

  const submitAs = (sentAs: SignInKind) => handleSubmit((values) => enter(sentAs, values))();

  return (
    <Card>
      <SegmentedButtons
        label={t('account.choice')}
        options={KINDS.map((value) => ({ value, label: t(`account.${value}`) }))}
        value={kind}
        onChange={choose}
      />
      <FormField
        control={control}
        name="email"
        label={t('account.email')}
        {...EMAIL_INPUT}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('account.password')}
        isNew={kind === 'signup'}
        enterKeyHint="go"
        onSubmitEditing={() => submitAs(kind)}
      />
      <SignInProblemNotice problem={problem} online={online} email={email} onSubmitAs={submitAs} />
      <Button label={t(`account.${kind}`)} busy={busy} onPress={() => submitAs(kind)} />
      {kind === 'signin' && (
        <Button kind="link" label={t('account.reset.forgot')} onPress={() => setResetting(true)} />
      )}
      {resetting && <ResetSheet email={email} onClose={() => setResetting(false)} />}
    </Card>
  );
}
