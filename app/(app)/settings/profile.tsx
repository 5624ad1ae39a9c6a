import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileEditor } from '@/components/settings/ProfileEditor';
import { ProfileFields } from '@/components/settings/ProfileFields';

export default function ProfileScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <ProfileEditor title={t('settings.profile')}>
      <ProfileFields />
    </ProfileEditor>
  );
}
