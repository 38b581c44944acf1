import { zodResolver } from '@hookform/resolvers/zod';
import type { PasswordReset, ResetRequestReply } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/forms/FormField';
import { PasswordField } from '@/components/forms/PasswordField';
import { Button, Notice, Sheet, Txt } from '@/components/ui';
import type { SignInProblem } from '@/store/account';
import { askForResetCode, resetPassword } from '@/store/accountSecurity';

import { AccountProblem } from './SignInProblemNotice';
import { accountRules, EMAIL_INPUT } from './signInRules';

interface Props {
  email: string;
  onClose: () => void;
}

/** Asks for the email, then for the code and a new password. A right code signs in. */
export function ResetSheet({ email, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [asked, setAsked] = useState<ResetRequestReply & { email: string }>();
  const [problem, setProblem] = useState<SignInProblem>();
  const [busy, setBusy] = useState(false);
  const { newPassword, ...rules } = accountRules();
  const { control, handleSubmit, trigger, getValues, setError } = useForm<PasswordReset>({
    defaultValues: { email, code: '', password: '' },
    resolver: zodResolver(z.object({ ...rules, password: newPassword })),
  });

  /** With `hasCode`, nothing is sent, since a new code would replace the one in hand. */
  async function ask(hasCode = false): Promise<void> {
    if (busy || !(await trigger('email'))) return;
    const typed = getValues('email').trim();
    setBusy(true);
    const reply = hasCode ? { mailed: true } : await askForResetCode(typed);
    setBusy(false);
    setProblem(typeof reply === 'string' ? reply : undefined);
    if (typeof reply !== 'string') setAsked({ ...reply, email: typed });
  }

  const reset = handleSubmit(async (values) => {
    if (busy) return;
    setBusy(true);
    const outcome = await resetPassword(values);
    setBusy(false);
    if (outcome === 'unauthorized') setError('code', { message: t('account.reset.wrongCode') });
    setProblem(outcome === 'unauthorized' ? undefined : outcome);
  });

  const actions = asked ? (
    <Button label={t('account.reset.save')} busy={busy} onPress={() => reset()} />
  ) : (
    <>
      <Button label={t('account.reset.ask')} busy={busy} onPress={() => ask()} />
      <Button kind="link" label={t('account.reset.hasCode')} onPress={() => ask(true)} />
    </>
  );
  return (
    <Sheet title={t('account.reset.title')} busy={busy} onClose={onClose} actions={actions}>
      {asked ? (
        <>
          {asked.mailed ? (
            <Txt>{t('account.reset.mailed', asked)}</Txt>
          ) : (
            <Notice
              message={t('account.reset.askFor', {
                contact: asked.contact ?? t('account.reset.operator'),
                email: asked.email,
              })}
            />
          )}
          <FormField
            control={control}
            name="code"
            label={t('account.reset.code')}
            autoCapitalize="characters"
            autoComplete="one-time-code"
            autoCorrect={false}
          />
          <PasswordField
            isNew
            control={control}
            name="password"
            label={t('account.security.newPassword')}
            onSubmitEditing={() => reset()}
          />
        </>
      ) : (
        <FormField
          {...EMAIL_INPUT}
          control={control}
          name="email"
          label={t('account.email')}
          onSubmitEditing={() => ask()}
        />
      )}
      <AccountProblem problem={problem} />
    </Sheet>
  );
}
