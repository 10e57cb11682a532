import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme/tokens';

/** `list` or `detail` inside a side-by-side ListDetailLayout, otherwise null. */
export const PaneContext = createContext(null);

/** Returns true in a detail pane that has room for a table or two columns at the text's size. */
export function useIsWideDetailPane() {
  const { width, fontScale } = useWindowDimensions();
  const hasRoom = width - sizes.listPaneWidth >= sizes.maxFormWidth * fontScale;
  return useContext(PaneContext) === 'detail' && hasRoom;
}
