import { useEffect, useState } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import ErrorBoundary from './src/components/layout/ErrorBoundary';
import ToastHost from './src/components/overlays/ToastHost';
import { THEMES } from './src/constants/theme';
import { StoresContext } from './src/hooks/useStores';
import AppNavigator from './src/navigation/AppNavigator';
import SaveFailureBanner from './src/screens/common/SaveFailureBanner';
import { createStores } from './src/stores/createStores';
import { ThemeContext } from './src/utils/theming';
import { showToast } from './src/utils/toast';

const App = ({ services }) => {
  const [stores] = useState(() => createStores(services, showToast));
  useEffect(() => stores.start(), [stores]);

  const chosen = useStore(stores.settings, settings => settings.theme);
  const system = useColorScheme();
  // The keyboard and the system's own sheets follow the choice too.
  useEffect(() => services.setColorScheme(chosen), [services, chosen]);
  const theme = THEMES[chosen] ?? THEMES[system] ?? THEMES.light;

  return (
    <GestureHandlerRootView
      style={[styles.root, { backgroundColor: theme.colors.page }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeContext value={theme}>
          <StoresContext value={stores}>
            <ErrorBoundary>
              <AppNavigator />
            </ErrorBoundary>
            <SaveFailureBanner />
            <ToastHost />
          </StoresContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
