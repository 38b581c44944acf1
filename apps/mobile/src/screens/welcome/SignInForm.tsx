import { zodResolver } from '@hookform/resolvers/zod';
import { PASSWORD_LENGTH, type Credentials } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField } from '@/components/forms/FormField';
import { Button, Card, IconButton, SegmentedButtons } from '@/components/ui';
import { signInOrUp, useAccount, type SignInKind } from '@/store/account';
import { useConnection } from '@/store/sync';

import { SignInProblemNotice, type FormProblem } from './SignInProblemNotice';
import { signInRules } from './signInRules';

const KINDS = ['signin', 'signup'] as const;

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const lastEmail = useAccount((account) => account.lastSignOut?.email);
  const [kind, setKind] = useState<SignInKind>('signin');
  const [problem, setProblem] = useState<FormProblem>();
  const [busy, setBusy] = useState(false);
  const [revealed, setRevealed] = useState(false);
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
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        label={t('account.password')}
        hint={kind === 'signup' ? t('account.passwordHint', PASSWORD_LENGTH) : undefined}
        secureTextEntry={!revealed}
        autoCapitalize="none"
        autoComplete={kind === 'signup' ? 'new-password' : 'current-password'}
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submitAs(kind)}
        end={
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={t(revealed ? 'account.hidePassword' : 'account.showPassword')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      <SignInProblemNotice problem={problem} online={online} email={email} onSubmitAs={submitAs} />
      <Button label={t(`account.${kind}`)} busy={busy} onPress={() => submitAs(kind)} />
    </Card>
  );
}
