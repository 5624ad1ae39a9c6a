import { Slot } from 'expo-router';
import type { ReactNode } from 'react';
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
          <Slot />
          <DialogHost />
          <ToastHost />
        </LockGate>
      </LaunchGate>
    </Providers>
  );
}
