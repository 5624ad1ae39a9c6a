import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SessionEditor } from '@/components/hours/SessionEditor';
import { newId } from '@/lib/device/newId';
import { today } from '@/lib/domain/time';

export default function NewSessionScreen(): ReactNode {
  const { t } = useTranslation();
  const [session] = useState(() => ({ id: newId(), date: today() }));
  return <SessionEditor title={t('hours.add')} session={session} />;
}
