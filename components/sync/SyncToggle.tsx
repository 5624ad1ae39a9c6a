import type { ReactNode } from 'react';
import { announceFailure } from '@/components/ui/toasts';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { t } from '@/lib/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setSyncEnabled } from '@/store/syncControl';
import { signInDue } from '@/store/syncSlice';

interface SyncToggleProps {
  /** During onboarding: signing in then follows it. */
  asOffer?: boolean;
}

export function SyncToggle({ asOffer }: SyncToggleProps): ReactNode {
  const dispatch = useAppDispatch();
  const isOn = useAppSelector((state) => state.preferences.syncEnabled);
  const change = async (on: boolean): Promise<void> => {
    await setSyncEnabled(dispatch, on);
    if (asOffer) dispatch(signInDue(on));
  };
  return (
    <ToggleRow
      icon="cloud"
      title={t('sync.title')}
      subtitle={t(asOffer ? 'sync.offerHint' : 'sync.toggleHint')}
      value={isOn}
      onChange={(on) => void change(on).catch(announceFailure)}
      testID="field-syncEnabled"
    />
  );
}
