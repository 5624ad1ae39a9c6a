import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { newId } from '@/lib/device/newId';

export default function NewNoteScreen(): ReactNode {
  const { t } = useTranslation();
  const { aircraftId, category } = useLocalSearchParams<{ aircraftId?: string; category?: string }>();
  const [id] = useState(() => newId());
  return <NoteEditor title={t('notes.new')} note={{ id, aircraftId, category }} />;
}
