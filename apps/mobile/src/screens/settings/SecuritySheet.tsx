import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormField } from '@/components/forms/FormField';
import { PasswordField } from '@/components/forms/PasswordField';
import { Button, SegmentedButtons, Sheet, Txt } from '@/components/ui';
import type { SignInProblem } from '@/store/account';
import { changeEmail, changePassword } from '@/store/accountSecurity';
import { showToast } from '@/store/toast';

import { AccountProblem } from '../welcome/SignInProblemNotice';
import { accountRules, EMAIL_INPUT } from '../welcome/signInRules';

const PARTS = ['newPassword', 'email'] as const;

/** Changes the password or the email. Either needs the current password. */
export function SecuritySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [part, setPart] = useState<(typeof PARTS)[number]>('newPassword');
  const [problem, setProblem] = useState<SignInProblem>();
  const rules = accountRules();
  const unchecked = { email: z.string(), newPassword: z.string() };
  const { control, handleSubmit, setError, formState } = useForm({
    defaultValues: { password: '', newPassword: '', email: '' },
    resolver: zodResolver(
      z.object({ ...unchecked, [part]: rules[part], password: rules.password }),
    ),
  });
  const busy = formState.isSubmitting;

  const save = handleSubmit(async ({ password, newPassword, email }) => {
    setProblem(undefined);
    const outcome = await (part === 'email'
      ? changeEmail({ email, password })
      : changePassword({ password, newPassword }));
    if (outcome === 'forbidden' || outcome === 'emailTaken') {
      const field = outcome === 'forbidden' ? 'password' : 'email';
      return setError(field, { message: t(`account.problem.${outcome}`) });
    }
    if (outcome) return setProblem(outcome);
    showToast({ message: t(`account.security.done.${part}`) });
    onClose();
  });

  return (
    <Sheet
      title={t('account.security.title')}
      busy={busy}
      onClose={onClose}
      actions={
        <Button label={t(`account.security.save.${part}`)} busy={busy} onPress={() => save()} />
      }
    >
      <SegmentedButtons
        label={t('account.security.choice')}
        options={PARTS.map((value) => ({
          value,
          label: t(value === 'email' ? 'account.email' : 'account.password'),
        }))}
        value={part}
        onChange={setPart}
      />
      <PasswordField control={control} name="password" label={t('account.security.password')} />
      {part === 'email' ? (
        <FormField
          {...EMAIL_INPUT}
          control={control}
          name="email"
          label={t('account.security.email')}
        />
      ) : (
        <>
          <PasswordField
            isNew
            control={control}
            name="newPassword"
            label={t('account.security.newPassword')}
          />
          <Txt as="note">{t('account.security.endsOthers')}</Txt>
        </>
      )}
      <AccountProblem problem={problem} />
    </Sheet>
  );
}
