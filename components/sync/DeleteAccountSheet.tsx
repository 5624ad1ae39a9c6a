import type { ReactNode } from 'react';
import { FormScope } from '@/components/forms/FormScope';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { announce } from '@/components/ui/toasts';
import { Txt } from '@/components/ui/Txt';
import { t } from '@/lib/i18n';
import { changeAccount } from '@/store/syncControl';
import { PasswordField } from './PasswordField';

interface DeleteAccountSheetProps {
  email: string;
  onClose: () => void;
}

export function DeleteAccountSheet({ email, onClose }: DeleteAccountSheetProps): ReactNode {
  const editor = useRecordForm({ password: '' });
  const remove = (): void =>
    void editor.submit(async ({ password }) => {
      await changeAccount((engine) => engine.deleteAccount(password));
      announce(t('sync.account.deleted'));
    });
  return (
    <Sheet title={t('sync.account.delete')} onClose={onClose}>
      <Txt>{t('sync.account.deleteWarning', { email })}</Txt>
      <FormScope of={editor}>
        <PasswordField />
      </FormScope>
      {editor.failure !== undefined && <Notice hue="red" message={editor.failure} />}
      <Button kind="danger" label={t('common.delete')} onPress={remove} />
      <Button kind="secondary" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
