import {
  PASSWORD_LENGTH,
  passwordResetBody,
  signInBody,
  signUpBody,
  type Credentials,
} from '@rlt/records';
import { z } from 'zod';

import { t } from '@/i18n';
import type { SignInKind } from '@/store/account';

type Rule = z.ZodType<string, string>;

const checked = (rule: z.ZodType, message: string): Rule =>
  z.string().refine((text) => text !== '' && rule.safeParse(text).success, message);

/** The server's own rules, with our words for them. */
export const accountRules = (): Record<'email' | 'password' | 'newPassword' | 'code', Rule> => ({
  email: checked(signUpBody.shape.email, t('account.field.email')),
  password: checked(signInBody.shape.password, t('account.field.password')),
  newPassword: checked(signUpBody.shape.password, t('account.field.newPassword', PASSWORD_LENGTH)),
  code: checked(passwordResetBody.shape.code, t('account.field.code')),
});

export function signInRules(kind: SignInKind): z.ZodType<Credentials, Credentials> {
  const { email, password, newPassword } = accountRules();
  return z.object({ email, password: kind === 'signup' ? newPassword : password });
}

export const EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
} as const;
