// The root component. `deviceAdapters` holds what only a device provides; see DeviceAdapters.
import { useEffect } from 'react';
import { LaunchView } from './components/session/LaunchView';
import { ProfileSync } from './components/session/ProfileSync';
import { RootErrorBoundary } from './components/session/RootErrorBoundary';
import { ToastHost } from './components/ui';
import { restoreLanguageChoice } from './config/languageChoice';
import { AppProviders } from './context/AppProviders';
import { useDeviceAdapters } from './context/DeviceAdaptersContext';
import { useServices } from './context/ServicesContext';
import { SignedInProviders } from './context/SignedInProviders';
import { useStore } from './hooks/useStore';
import { RootNavigator } from './navigation/RootNavigator';

const SessionSwitch = () => {
  const { keyValueStore } = useDeviceAdapters();
  const { sessionService } = useServices();
  const session = useStore(sessionService.store);

  useEffect(() => {
    restoreLanguageChoice(keyValueStore).then(sessionService.restoreSession);
  }, [keyValueStore, sessionService]);

  return (
    <RootErrorBoundary>
      {session.status === 'restoring' && <LaunchView />}
      {session.status === 'signedOut' && <RootNavigator />}
      {session.status === 'signedIn' && (
        // The key discards the loaded members and reports of a user who moves to another affiliate.
        <SignedInProviders key={session.profile.affiliateId} session={session}>
          <ProfileSync />
          <RootNavigator />
          <ToastHost />
        </SignedInProviders>
      )}
    </RootErrorBoundary>
  );
};

export const App = ({ deviceAdapters }) => (
  <AppProviders deviceAdapters={deviceAdapters}>
    <SessionSwitch />
  </AppProviders>
);
