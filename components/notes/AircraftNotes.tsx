import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { space } from '@/lib/theme';
import { NoteList } from './NoteList';

interface AircraftNotesProps {
  aircraftId: string;
}

/** The aircraft profile's Notes tab. It scrolls by itself. */
export function AircraftNotes({ aircraftId }: AircraftNotesProps): ReactNode {
  const { t } = useTranslation();
  const add = (): void => router.push({ pathname: '/notes/new', params: { aircraftId } });
  return (
    <NoteList
      aircraftId={aircraftId}
      onNew={add}
      header={<Button kind="secondary" icon="add" label={t('notes.new')} onPress={add} style={styles.add} />}
    />
  );
}

const styles = StyleSheet.create({
  add: { marginHorizontal: space.lg, marginBottom: space.md },
});
