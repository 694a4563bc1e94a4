import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { createErrorLog, ErrorLogContext } from './errors/error-log';
import type { AppDependencies } from './platform/app-dependencies';
import { DependenciesContext } from './platform/dependencies-context';
import { AuthGate } from './runtime/AuthGate';
import { ErrorBoundary } from './runtime/ErrorBoundary';
import { FONT_ASSETS } from './ui/font-assets';
import { colors } from './ui/theme';

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [errorLog] = useState(createErrorLog);
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);

  function handleError(error: unknown): void {
    errorLog.recordError(error);
    dependencies.systemUi.hideSplashScreen();
  }

  return (
    <DependenciesContext value={dependencies}>
      <ErrorLogContext value={errorLog}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={styles.root}>
          {/* Preloading can flash a light keyboard at launch. */}
          <KeyboardProvider preload={false}>
            <StatusBar style="light" />
            <ErrorBoundary onError={handleError}>
              {(hasLoadedFonts || fontError) && <AuthGate />}
            </ErrorBoundary>
          </KeyboardProvider>
        </SafeAreaProvider>
      </ErrorLogContext>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({
  root: { backgroundColor: colors.background },
});
