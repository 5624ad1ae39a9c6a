import type { ReactNode } from 'react';
import { TextField } from '@/components/forms/TextField';
import { t } from '@/lib/i18n';

interface PasswordFieldProps {
  isNew?: boolean;
  onSubmit?: () => void;
}

export function PasswordField({ isNew, onSubmit }: PasswordFieldProps): ReactNode {
  return (
    <TextField
      name="password"
      label={t('sync.account.password')}
      hint={isNew ? t('sync.account.passwordHint') : undefined}
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      onSubmitEditing={onSubmit}
    />
  );
}
