import { useState, type ReactElement, type ReactNode } from 'react';
import { LoadedScreen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';
import { usePersonalRecordsQuery, type PersonalRecords } from '@/store/api/recordsApi';

interface EditorLoaderProps {
  /** Null when the record is not there. */
  editorFor: (records: PersonalRecords) => ReactElement | null;
  /** For a stored record: builds the editor again when the records change. */
  follows?: boolean;
}

/** Keeps the last editor that it built, so that a deletion on another device cannot take away what was typed. */
export function EditorLoader({ editorFor, follows }: EditorLoaderProps): ReactNode {
  const { data, error, refetch, isFetching } = usePersonalRecordsQuery();
  const [built, setBuilt] = useState<{ from: PersonalRecords; editor: ReactElement | null }>();
  const isDue = !built || (follows && built.from !== data);
  if (isDue && data && !isFetching && !error)
    setBuilt({ from: data, editor: editorFor(data) ?? built?.editor ?? null });
  return (
    <LoadedScreen
      title={t('records.title')}
      backTo="/records"
      query={{ data: built?.editor, error, refetch }}
    >
      {(loaded) => loaded}
    </LoadedScreen>
  );
}
