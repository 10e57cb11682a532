import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Returns a RefreshControl that spins until `onRefresh` settles, or undefined without one. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = () => {
    setIsRefreshing(true);
    onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={handleRefresh}
        colors={[colors.link]}
        tintColor={colors.onSurfaceMuted}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}
