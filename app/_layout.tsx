import { Slot, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { LockGate } from '@/components/lock/LockGate';
import { watchBrowserBack } from '@/components/forms/useBrowserLeave';
import { LaunchGate } from '@/components/shell/LaunchGate';
import { Providers } from '@/components/shell/Providers';
import { DialogHost } from '@/components/ui/dialogs';
import { ToastHost } from '@/components/ui/toasts';

watchBrowserBack();

export default function RootLayout(): ReactNode {
  return (
    <Providers>
      <LaunchGate>
        <LockGate>
          {/* On a phone an unknown link can arrive at any time, and only a stack keeps an open form under it. */}
          {Platform.OS === 'web' ? <Slot /> : <Stack screenOptions={{ headerShown: false }} />}
          <DialogHost />
          <ToastHost />
        </LockGate>
      </LaunchGate>
    </Providers>
  );
}
