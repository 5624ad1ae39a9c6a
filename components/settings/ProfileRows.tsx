import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/media/Avatar';
import { Row } from '@/components/ui/Row';
import { initialsOf, joinPresent } from '@/lib/domain/text';
import { t } from '@/lib/i18n';
import { useProfile } from '@/store/api/profileApi';

export function ProfileRow(): ReactNode {
  const profile = useProfile();
  if (!profile) return null;
  return (
    <Row
      leading={<Avatar uri={profile.photoUri} initials={initialsOf(profile.name)} size={56} />}
      title={profile.name}
      subtitle={joinPresent([t(`terms.role.${profile.role}`), profile.licenceNumber])}
      onPress={() => router.navigate('/settings/profile')}
      testID="open-profile"
    />
  );
}

export function ReminderDaysRow(): ReactNode {
  const profile = useProfile();
  if (!profile) return null;
  return (
    <Row
      icon="calendar"
      hue="orange"
      title={t('settings.warning')}
      subtitle={t('settings.warningDays', { count: profile.reminderDays })}
      onPress={() => router.navigate('/settings/reminders')}
      testID="open-reminder-days"
    />
  );
}
