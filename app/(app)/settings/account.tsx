import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInForm } from '@/components/sync/SignInForm';
import { LoadingState } from '@/components/ui/States';
import { useAppSelector } from '@/store/hooks';

export default function AccountScreen(): ReactNode {
  const { mode } = useLocalSearchParams<{ mode?: string }>();
  const isOn = useAppSelector((state) => state.preferences.syncEnabled);
  const facts = useAppSelector((state) => state.sync.facts);
  if (!isOn) return <Redirect href="/settings/sync" />;
  return facts ? <SignInForm last={facts.account} startsAsNew={mode === 'create'} /> : <LoadingState />;
}
