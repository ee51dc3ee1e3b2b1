import '../global.css';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { OverlayProviders } from '@components/common';
import { useThemeColors } from '@hooks/useThemeColors';
import '@locales/i18n';
import { RootNavigator } from '@navigation/RootNavigator';
import { AccountQueryProvider } from '@queries/client/AccountQueryProvider';
import { observeDeviceState } from '@queries/client/deviceState';
import { ServicesProvider } from '@services/ServicesProvider';
import { createStore } from '@store/createStore';

export function App({ services }) {
  const colors = useThemeColors();
  const [store] = useState(() => createStore(services.api));

  useEffect(observeDeviceState, []);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: colors.page }}>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <StoreProvider store={store}>
              <AccountQueryProvider>
                <OverlayProviders>
                  <RootNavigator />
                </OverlayProviders>
              </AccountQueryProvider>
            </StoreProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
