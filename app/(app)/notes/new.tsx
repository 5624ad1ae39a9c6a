import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NoteEditor } from '@/components/notes/NoteEditor';
import { newId } from '@/lib/device/newId';
import { t } from '@/lib/i18n';

export default function NewNoteScreen(): ReactNode {
  const { aircraftId, category } = useLocalSearchParams<{ aircraftId?: string; category?: string }>();
  const [id] = useState(() => newId());
  return <NoteEditor title={t('notes.new')} note={{ id, aircraftId, category }} />;
}
