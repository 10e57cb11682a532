// A scroll view that keeps the active form field visible, also when the keyboard shrinks it.
import { createContext, useCallback, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { spacing } from '../../theme/tokens';

/** The function that scrolls a view into sight. Passing null ends the tracking. */
export const RevealViewContext = createContext(() => {});

// Leaves room for an error message that appears under the field.
const REVEAL_MARGIN = spacing.xxl;

export const FieldScrollView = ({ contentStyle, children, ...scrollViewProps }) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const activeViewRef = useRef(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback(view => {
    activeViewRef.current = view;
    view?.measureLayout(contentRef.current, (left, top, width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + REVEAL_MARGIN - viewport.height;
      const maxOffset = Math.max(0, top - spacing.sm);
      const offset = Math.min(Math.max(viewport.offset, minOffset), maxOffset);
      if (offset !== viewport.offset) {
        scrollViewRef.current?.scrollTo({ y: offset });
      }
    });
  }, []);

  const handleLayout = event => {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealView(activeViewRef.current);
  };

  const handleScroll = event => {
    viewportRef.current.offset = event.nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onLayout={handleLayout}
      onScroll={handleScroll}
      {...scrollViewProps}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
};
