import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { NoteList } from '@/components/notes/NoteList';
import { IconButton } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';
import { useNoteCategoriesQuery } from '@/store/api/notesApi';

export default function NotesScreen(): ReactNode {
  const { data: categories = [] } = useNoteCategoriesQuery();
  const [chosenKey, setChosenKey] = useState<string>();
  // A category goes with its last note, and the list then shows all.
  const chosen = categories.find(({ key }) => key === chosenKey);
  const add = (): void =>
    router.navigate({ pathname: '/notes/new', params: chosen && { category: chosen.name } });

  return (
    <Screen
      title={t('notes.title')}
      backTo="/more"
      actions={categories.length > 0 && <IconButton filled icon="add" label={t('notes.new')} onPress={add} />}
    >
      {categories.length > 0 && (
        <ChipRow>
          <Chip
            label={t('common.all')}
            selected={!chosen}
            onPress={() => setChosenKey(undefined)}
            testID="option-all"
          />
          {categories.map(({ key, name }) => (
            <Chip
              key={key}
              label={name || t('notes.uncategorised')}
              selected={key === chosen?.key}
              onPress={() => setChosenKey(key)}
              testID={`option-${name}`}
            />
          ))}
        </ChipRow>
      )}
      <NoteList categories={chosen?.spellings} onNew={add} />
    </Screen>
  );
}
