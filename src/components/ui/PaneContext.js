import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { sizes } from '../../theme/tokens';

/** `list` or `detail` inside a side-by-side ListDetailLayout, otherwise null. */
export const PaneContext = createContext(null);

/** Returns the width of the surrounding pane or window, divided by the system's font scale. */
export function useEffectiveWidth() {
  const { width, fontScale } = useWindowDimensions();
  const widthByPane = { list: sizes.listPaneWidth, detail: width - sizes.listPaneWidth };
  return (widthByPane[useContext(PaneContext)] ?? width) / fontScale;
}

/** Returns true when the text is so large that a row has room for only one column. */
export function useIsStackedLayout() {
  return useEffectiveWidth() < sizes.stackedLayoutWidth;
}

/** Returns true in a detail pane that has room for a table or two columns at the text's size. */
export function useIsWideDetailPane() {
  const hasRoom = useEffectiveWidth() >= sizes.maxFormWidth;
  return useContext(PaneContext) === 'detail' && hasRoom;
}
