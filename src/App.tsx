import { QueryClientProvider } from '@tanstack/react-query';
import { Suspense, useReducer, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardAvoidingView, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { KeyboardInsetsProvider } from '@/components/common/KeyboardInsetsProvider';
import { LoadingState } from '@/components/common/LoadingState';
import { OverlayHost } from '@/components/overlay/OverlayHost';
import { createQueryClient } from '@/hooks/queryClient';
import { ResetAppContext } from '@/hooks/useResetApp';
import { ServicesContext } from '@/hooks/useServices';
import { AppNavigator } from '@/navigation/AppNavigator';
import { RecoveryScreen } from '@/screens/startup/RecoveryScreen';
import { StartupGate } from '@/screens/startup/StartupGate';
import { colors } from '@/theme';
import type { Services } from '@/types/services';

/** Owns all in-memory state, so that remounting it equals a new launch. */
function AppContent() {
  const [queryClient] = useState(createQueryClient);
  return (
    <QueryClientProvider client={queryClient}>
      <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={() => queryClient.clear()}>
        <Suspense fallback={<LoadingState />}>
          <StartupGate>
            {hasSites => (
              <OverlayHost>
                <KeyboardInsetsProvider>
                  <AppNavigator initialTab={hasSites ? 'Measure' : 'Sites'} />
                </KeyboardInsetsProvider>
              </OverlayHost>
            )}
          </StartupGate>
        </Suspense>
      </ErrorBoundary>
    </QueryClientProvider>
  );
}

export function App({ services }: { services: Services }) {
  const [resetCount, resetApp] = useReducer(count => count + 1, 0);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="dark-content" />
        {/* Android draws edge to edge and, like iOS, does not resize the window for the keyboard. */}
        <KeyboardAvoidingView behavior="padding" style={styles.root}>
          <ServicesContext value={services}>
            <ResetAppContext value={resetApp}>
              <AppContent key={resetCount} />
            </ResetAppContext>
          </ServicesContext>
        </KeyboardAvoidingView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.page } });
