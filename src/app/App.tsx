import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Session } from '../db/session';
import { SessionGate } from '../features/lock/screens/SessionGate';
import { OnboardingGate } from '../features/onboarding/screens/OnboardingGate';
import { StoredThemeProvider } from '../features/settings/screens/StoredThemeProvider';
import { FeedbackProvider } from '../ui/feedback/FeedbackProvider';
import { ThemeProvider } from '../ui/theme/ThemeProvider';
import { useAppFonts } from '../ui/theme/useAppFonts';
import { DatabaseProvider } from './DatabaseProvider';
import { ErrorBoundary } from './ErrorBoundary';
import { RootNavigator } from './RootNavigator';

// The lock screen needs a theme and feedback before the database opens. The unlocked app has its
// own pair, so that the stored theme applies and locking removes every snackbar and dialog.

export function App({ session }: { session: Session }) {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider name="system">
          <FeedbackProvider>
            <ErrorBoundary>
              <SessionGate session={session}>
                {(database) => (
                  <DatabaseProvider session={session} database={database}>
                    <UnlockedApp />
                  </DatabaseProvider>
                )}
              </SessionGate>
            </ErrorBoundary>
          </FeedbackProvider>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function UnlockedApp() {
  return (
    <StoredThemeProvider>
      <FeedbackProvider>
        <OnboardingGate>
          <RootNavigator />
        </OnboardingGate>
      </FeedbackProvider>
    </StoredThemeProvider>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
