import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextField } from '@/components/forms/TextField';
import { ProfileEditor } from '@/components/settings/ProfileEditor';
import { Card } from '@/components/ui/Card';

export default function ReminderDaysScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ProfileEditor title={t('settings.warning')}>
      <Card>
        <TextField
          name="reminderDays"
          label={t('settings.reminderDays')}
          hint={t('settings.reminderDaysHint')}
          inputMode="numeric"
        />
      </Card>
    </ProfileEditor>
  );
}
