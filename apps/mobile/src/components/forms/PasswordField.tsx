import { PASSWORD_LENGTH } from '@rlt/records';
import { useState, type ComponentProps, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui';
import { FormField } from './FormField';

type Props<Values extends FieldValues> = ComponentProps<typeof FormField<Values, Values>> & {
  /** One that is being chosen, so its rule is shown. */
  isNew?: boolean;
};

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...field
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  const [revealed, setRevealed] = useState(false);
  return (
    <FormField
      hint={isNew ? t('account.passwordHint', PASSWORD_LENGTH) : undefined}
      secureTextEntry={!revealed}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      end={
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          label={t(revealed ? 'account.hidePassword' : 'account.showPassword')}
          onPress={() => setRevealed(!revealed)}
        />
      }
      {...field}
    />
  );
}
