import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';

interface PasswordFieldProps {
  isNew?: boolean;
  onSubmit?: () => void;
}

export function PasswordField({ isNew, onSubmit }: PasswordFieldProps): ReactNode {
  const { t } = useTranslation();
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
