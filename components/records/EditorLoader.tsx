import { useState, type ReactElement, type ReactNode } from 'react';
import { LoadedScreen } from '@/components/ui/Screen';
import { t } from '@/lib/i18n';
import { usePersonalRecordsQuery, type PersonalRecords } from '@/store/api/recordsApi';

interface EditorLoaderProps {
  /** Null when the record is not there. */
  editorFor: (records: PersonalRecords) => ReactElement | null;
}

/** Builds an editor once, so that a sync in the background cannot take it away with what was typed. */
export function EditorLoader({ editorFor }: EditorLoaderProps): ReactNode {
  const { data, error, refetch, isFetching } = usePersonalRecordsQuery();
  const [editor, setEditor] = useState<ReactElement | null>();
  if (editor === undefined && data && !isFetching && !error) setEditor(editorFor(data));
  return (
    <LoadedScreen title={t('records.title')} backTo="/records" query={{ data: editor, error, refetch }}>
      {(loaded) => loaded}
    </LoadedScreen>
  );
}
