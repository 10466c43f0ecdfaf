import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext, SafeAreaProvider, type EdgeInsets } from 'react-native-safe-area-context';
import { AppContent } from './AppContent';
import { createQueryClient } from './queries/queryClient';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import { ThemeProvider } from './theme/ThemeProvider';

/** Each optional property replaces the system's value. */
interface AppProps {
  services: Services;
  colorScheme?: 'light' | 'dark';
  fontScale?: number;
  safeAreaInsets?: EdgeInsets;
}

export function App({ services, colorScheme, fontScale, safeAreaInsets }: AppProps): ReactElement {
  const [queryClient] = useState(createQueryClient);
  const content = (
    <KeyboardProvider>
      <ThemeProvider colorScheme={colorScheme} fontScale={fontScale}>
        <ServicesContext value={services}>
          <QueryClientProvider client={queryClient}>
            <StatusBar style="auto" />
            <AppContent />
          </QueryClientProvider>
        </ServicesContext>
      </ThemeProvider>
    </KeyboardProvider>
  );
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        {safeAreaInsets ? <SafeAreaInsetsContext value={safeAreaInsets}>{content}</SafeAreaInsetsContext> : content}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
