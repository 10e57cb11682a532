// The root component. `deviceAdapters` holds what only a device provides; see DeviceAdapters.
import { useEffect } from 'react';
import { LaunchView } from './components/session/LaunchView';
import { ToastHost } from './components/ui';
import { AppProviders } from './context/AppProviders';
import { useServices } from './context/ServicesContext';
import { SignedInProviders } from './context/SignedInProviders';
import { useStore } from './hooks/useStore';
import { RootNavigator } from './navigation/RootNavigator';

const SessionSwitch = () => {
  const { sessionService } = useServices();
  const session = useStore(sessionService.store);

  useEffect(() => {
    sessionService.restoreSession();
  }, [sessionService]);

  if (session.status === 'restoring') {
    return <LaunchView />;
  }
  if (session.status === 'signedOut') {
    return <RootNavigator />;
  }
  return (
    <SignedInProviders session={session}>
      <RootNavigator />
      <ToastHost />
    </SignedInProviders>
  );
};

export const App = ({ deviceAdapters }) => (
  <AppProviders deviceAdapters={deviceAdapters}>
    <SessionSwitch />
  </AppProviders>
);
