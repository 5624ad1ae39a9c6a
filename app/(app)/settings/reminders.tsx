import type { ReactNode } from 'react';
import { TextField } from '@/components/forms/TextField';
import { ProfileEditor } from '@/components/settings/ProfileEditor';
import { Card } from '@/components/ui/Card';
import { t } from '@/lib/i18n';

export default function ReminderDaysScreen(): ReactNode {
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
