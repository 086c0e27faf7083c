import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './src/components/ErrorBoundary';
import { ToastHost } from './src/components/ToastHost';
import { AppProviders } from './src/context/AppContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import { FONT_ASSETS } from './src/styles/fonts';

/** `InsetsProvider` reports the system bars' insets for the screen of `device`. */
export default function App({ device, InsetsProvider = SafeAreaProvider }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  // After `fontError` the app continues with the system font.
  if (!areFontsLoaded && !fontError) {
    return null;
  }

  return (
    <GestureHandlerRootView>
      <InsetsProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ErrorBoundary onError={() => device.splash.hide()}>
            <AppProviders device={device}>
              <RootNavigator />
            </AppProviders>
          </ErrorBoundary>
          <ToastHost />
        </KeyboardProvider>
      </InsetsProvider>
    </GestureHandlerRootView>
  );
}
