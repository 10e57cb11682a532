// Counts every touch and keystroke inside it as activity, and signs out after the idle timeout.
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { UserActivityContext } from '../../context/UserActivityContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';

const CHECK_INTERVAL_MS = 10_000;

export const IdleTimeoutBoundary = ({ children }) => {
  const { enforceIdleTimeout, recordActivity } = useServices().sessionService;

  useEffect(() => {
    // No check runs while the render error screen replaces this component.
    enforceIdleTimeout();
    const intervalId = setInterval(enforceIdleTimeout, CHECK_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [enforceIdleTimeout]);
  useAppStateChange(enforceIdleTimeout);

  // Returning false leaves the touch to the view that was touched.
  const observeTouch = () => {
    recordActivity();
    return false;
  };

  return (
    <View
      testID="idle-timeout-boundary"
      onStartShouldSetResponderCapture={observeTouch}
      style={styles.container}
    >
      <UserActivityContext value={recordActivity}>{children}</UserActivityContext>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
});
