import { useCallback, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useIsWideLayout } from './useIsWideLayout';

/**
 * The selection of a ListDetailLayout. `selectItem(params)` sets `selection` in a wide layout,
 * and otherwise opens the route `detailRouteName` with those params.
 */
export function useListSelection(detailRouteName) {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  const [selection, setSelection] = useState(null);

  const selectItem = useCallback(
    params => (isWideLayout ? setSelection(params) : navigation.navigate(detailRouteName, params)),
    [detailRouteName, isWideLayout, navigation],
  );
  const clearSelection = useCallback(() => setSelection(null), []);

  return { selection, selectItem, clearSelection };
}
