import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useReminders } from '@/components/records/useReminders';
import { screenBoundary } from '@/components/shell/ScreenBoundary';
import { useSync } from '@/components/sync/useSync';
import { useProfile } from '@/store/api/profileApi';

// The browser's stack otherwise collapses the screens behind, and their lists lose their place.
const presentation = Platform.OS === 'web' ? 'transparentModal' : 'card';

export default function LogbookLayout(): ReactNode {
  useSync();
  useReminders();
  if (!useProfile()) return <Redirect href="/onboarding" />;
  return <Stack screenLayout={screenBoundary} screenOptions={{ headerShown: false, presentation }} />;
}
