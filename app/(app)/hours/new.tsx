import { useState, type ReactNode } from 'react';
import { SessionEditor } from '@/components/hours/SessionEditor';
import { newId } from '@/lib/device/newId';
import { today } from '@/lib/domain/time';
import { t } from '@/lib/i18n';

export default function NewSessionScreen(): ReactNode {
  const [session] = useState(() => ({ id: newId(), date: today() }));
  return <SessionEditor title={t('hours.add')} session={session} />;
}
