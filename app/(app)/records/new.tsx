import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { CredentialEditor } from '@/components/records/CredentialEditor';
import { EditorLoader } from '@/components/records/EditorLoader';
import { EmploymentEditor } from '@/components/records/EmploymentEditor';
import { tabNamed } from '@/components/records/recordTabs';
import { newId } from '@/lib/device/newId';
import { newCredentialValues, renewalValues } from '@/lib/domain/credentialForm';
import { holdingWith, isRenewable } from '@/lib/domain/holdings';
import { today } from '@/lib/domain/time';
import type { PersonalRecords } from '@/store/api/recordsApi';

export default function NewRecordScreen(): ReactNode {
  const { kind, renews } = useLocalSearchParams<{ kind?: string; renews?: string }>();

  function editorFor({ holdings }: PersonalRecords): ReactElement | null {
    if (renews) {
      const current = holdingWith(renews, holdings)?.current;
      if (!current || !isRenewable(current.kind)) return null;
      const initial = renewalValues(current, newId(), today());
      return <CredentialEditor initial={initial} holdings={holdings} renewed={current} />;
    }
    const tab = tabNamed(kind);
    if (tab === 'employment') return <EmploymentEditor job={{ id: newId() }} />;
    return <CredentialEditor initial={newCredentialValues(tab, newId(), holdings)} holdings={holdings} />;
  }

  return <EditorLoader editorFor={editorFor} />;
}
