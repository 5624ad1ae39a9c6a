import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { i18n } from '@/lib/i18n';
import { ColorsContext, DARK, LIGHT } from '@/lib/theme';
import { store } from '@/store';

interface ProvidersProps {
  children: ReactNode;
}

export function Providers({ children }: ProvidersProps): ReactNode {
  // Subscribed once, here: a hook in every component was a tenth of each screen's drawing time.
  const { language } = useTranslation(undefined, { i18n }).i18n;
  const colors = useColorScheme() === 'dark' ? DARK : LIGHT;
  const navigationTheme = useMemo(() => {
    const base = colors === DARK ? DarkTheme : DefaultTheme;
    return {
      ...base,
      colors: { ...base.colors, background: colors.page, card: colors.card, border: colors.divider },
    };
  }, [colors]);

  return (
    <Provider key={language} store={store}>
      <ColorsContext value={colors}>
        <ThemeProvider value={navigationTheme}>
          <GestureHandlerRootView style={[styles.root, { backgroundColor: colors.page }]}>
            <StatusBar style="auto" />
            {children}
          </GestureHandlerRootView>
        </ThemeProvider>
      </ColorsContext>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
