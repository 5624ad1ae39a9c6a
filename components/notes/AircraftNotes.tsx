import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { t } from '@/lib/i18n';
import { space } from '@/lib/theme';
import { NoteList } from './NoteList';

interface AircraftNotesProps {
  aircraftId: string;
}

/** The aircraft profile's Notes tab. It scrolls by itself. */
export function AircraftNotes({ aircraftId }: AircraftNotesProps): ReactNode {
  const add = (): void => router.navigate({ pathname: '/notes/new', params: { aircraftId } });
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
