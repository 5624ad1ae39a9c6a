import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/forms/FormScreen';
import { TextField } from '@/components/forms/TextField';
import { useRecordForm } from '@/components/forms/useRecordForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useProfile, useSaveProfileMutation } from '@/store/api/profileApi';

export default function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const editor = useRecordForm({ name: '' });
  const [saveProfile] = useSaveProfileMutation();
  if (useProfile()) return <Redirect href="/" />;
  const start = (): void => void editor.submit(({ name }) => saveProfile({ name: name.trim() }).unwrap());
  return (
    <FormScreen
      tab
      of={editor}
      title={t('onboarding.title')}
      buttons={<Button grow label={t('onboarding.start')} onPress={start} />}
    >
      <Card>
        <TextField name="name" label={t('onboarding.name')} />
      </Card>
    </FormScreen>
  );
}
