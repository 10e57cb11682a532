// Provides what lives as long as the app: theme, translations, device adapters and services.
import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { i18n } from '../config/i18n';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { useStore } from '../hooks/useStore';
import { createAppServices } from '../services/appServices';
import { darkTheme, lightTheme } from '../theme/themes';
import { DeviceAdaptersContext } from './DeviceAdaptersContext';
import { OfflineContext } from './OfflineContext';
import { ServicesContext } from './ServicesContext';

export const AppProviders = ({ deviceAdapters, children }) => {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  const [services] = useState(() => createAppServices(deviceAdapters));
  const { connectivityStore } = services;
  const { networkMonitor } = deviceAdapters;
  const isOffline = useStore(
    connectivityStore,
    state => !state.isConnected || !state.isServerReachable,
  );

  useEffect(
    () =>
      networkMonitor.subscribe(isConnected => {
        // A failure on the previous network says nothing about this one.
        connectivityStore.updateState({ isConnected, isServerReachable: true });
        onlineManager.setOnline(isConnected);
      }),
    [connectivityStore, networkMonitor],
  );
  // Android can unmount App in the background and mount it again after the `active` event.
  useEffect(() => focusManager.setFocused(true), []);
  useAppStateChange(isActive => focusManager.setFocused(isActive));
  useAnnouncement(isOffline && i18n.t('ui:offlineBanner'));

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider theme={theme}>
        <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
        <I18nextProvider i18n={i18n}>
          <DeviceAdaptersContext value={deviceAdapters}>
            <ServicesContext value={services}>
              <OfflineContext value={isOffline}>{children}</OfflineContext>
            </ServicesContext>
          </DeviceAdaptersContext>
        </I18nextProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
};
