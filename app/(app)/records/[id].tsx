import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { CredentialEditor } from '@/components/records/CredentialEditor';
import { EditorLoader } from '@/components/records/EditorLoader';
import { EmploymentEditor } from '@/components/records/EmploymentEditor';
import { credentialValues } from '@/lib/domain/credentialForm';
import { holdingWith } from '@/lib/domain/holdings';
import type { PersonalRecords } from '@/store/api/recordsApi';

export default function RecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();

  function editorFor({ holdings, employments }: PersonalRecords): ReactElement | null {
    const job = employments.find((each) => each.id === id);
    if (job) return <EmploymentEditor job={job} />;
    const holding = holdingWith(id, holdings);
    const period = holding?.periods.find((each) => each.id === id);
    return period ? (
      <CredentialEditor initial={credentialValues(period)} holdings={holdings} holding={holding} />
    ) : null;
  }

  return <EditorLoader key={id} follows editorFor={editorFor} />;
}
