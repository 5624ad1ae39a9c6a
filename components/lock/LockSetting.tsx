import { useState, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { Row } from '@/components/ui/Row';
import { announceFailure } from '@/components/ui/toasts';
import { ToggleRow } from '@/components/ui/ToggleRow';
import { verifyOwner, verifyOwnerAfresh } from '@/lib/device/ownerCheck';
import { t } from '@/lib/i18n';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { changePreferences } from '@/store/preferencesSlice';
import { useUnlockMethod } from './useUnlockMethod';

export function LockSetting(): ReactNode {
  const dispatch = useAppDispatch();
  const enabled = useAppSelector((state) => state.preferences.lockEnabled);
  const method = useUnlockMethod() ?? 'biometric';
  const [busy, setBusy] = useState(false);

  async function change(lockEnabled: boolean): Promise<void> {
    const verify = lockEnabled ? verifyOwnerAfresh : verifyOwner;
    if (method !== 'none' && !(await verify())) throw new Error(t('lock.unchanged'));
    await dispatch(changePreferences({ lockEnabled })).unwrap();
  }

  const row = {
    icon: 'finger-print',
    hue: 'purple',
    title: t('lock.setting'),
    subtitle: t(method === 'none' && Platform.OS === 'web' ? 'lock.notInBrowser' : `lock.offer.${method}`),
    testID: 'field-lockEnabled',
  } as const;

  // Not a disabled switch, whose dimming would make the reason hard to read.
  if (method === 'none' && !enabled) return <Row {...row} hue="grey" />;
  return (
    <ToggleRow
      {...row}
      value={enabled}
      disabled={busy}
      onChange={(wanted) => {
        setBusy(true);
        void change(wanted)
          .catch(announceFailure)
          .then(() => setBusy(false));
      }}
    />
  );
}
