import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { StartupGate } from '@/components/app/StartupGate';
import { ToastHost } from '@/components/app/ToastHost';
import { ServicesContext } from '@/hooks/useServices';
import { AppNavigator } from '@/navigation/AppNavigator';
import type { AppServices } from '@/services/appServices';

/** Every query reads local storage: it needs no network, no retry and no cache of unused rows. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: Infinity,
        gcTime: 0,
        structuralSharing: false,
      },
    },
  });
}

export function App({ services }: { services: AppServices }) {
  const [queryClient] = useState(createQueryClient);
  const { RendererHost } = services;

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="auto" />
              {RendererHost && <RendererHost />}
              <ErrorBoundary>
                <StartupGate>
                  <AppNavigator />
                  <ToastHost />
                </StartupGate>
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
