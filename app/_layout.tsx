import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { LaunchGate } from '@/components/shell/LaunchGate';
import { Providers } from '@/components/shell/Providers';
import { DialogHost } from '@/components/ui/dialogs';
import { ToastHost } from '@/components/ui/toasts';

export default function RootLayout(): ReactNode {
  return (
    <Providers>
      <LaunchGate>
        <Stack screenOptions={{ headerShown: false }} />
        <DialogHost />
        <ToastHost />
      </LaunchGate>
    </Providers>
  );
}
