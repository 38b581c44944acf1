import { PASSWORD_LENGTH, signInBody, signUpBody, type Credentials } from '@rlt/records';
import { z } from 'zod';

import { t } from '@/i18n';
import type { SignInKind } from '@/store/account';

/** The server's own rules, with our words for them. */
export function signInRules(kind: SignInKind): z.ZodType<Credentials, Credentials> {
  const checked = (rule: z.ZodType, message: string) =>
    z.string().refine((text) => text !== '' && rule.safeParse(text).success, message);
  return z.object({
    email: checked(signUpBody.shape.email, t('account.field.email')),
    password:
      kind === 'signup'
        ? checked(signUpBody.shape.password, t('account.field.newPassword', PASSWORD_LENGTH))
        : checked(signInBody.shape.password, t('account.field.password')),
  });
}
