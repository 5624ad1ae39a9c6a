import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { screenBoundary } from '@/components/shell/ScreenBoundary';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenBoundary}
      screenOptions={{ headerShown: false }}
    />
  );
}
