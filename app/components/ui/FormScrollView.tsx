import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, type StyleProp, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

/** Leaves room for a line of message under the focused field. */
const BOTTOM_CLEARANCE = 28;

/** A field reports its container on focus, and null on blur. */
export const FocusedFieldContext = createContext<(field: View | null) => void>(() => undefined);

interface FormScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused field and its message in view while the keyboard shrinks the viewport. */
export function FormScrollView({ contentStyle, children }: FormScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View | null>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });

  const revealFocusedField = useCallback((): void => {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const viewport = viewportRef.current;
      const minOffsetY = y + height + BOTTOM_CLEARANCE - viewport.height;
      const maxOffsetY = y - spacing.gap;
      const offsetY = Math.max(0, Math.min(Math.max(viewport.offsetY, minOffsetY), maxOffsetY));
      if (offsetY !== viewport.offsetY) scrollViewRef.current?.scrollTo({ y: offsetY });
    });
  }, []);

  const setFocusedField = useCallback(
    (field: View | null): void => {
      focusedFieldRef.current = field;
      revealFocusedField();
    },
    [revealFocusedField],
  );

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    revealFocusedField();
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (viewportRef.current.offsetY = nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      onContentSizeChange={revealFocusedField}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        <FocusedFieldContext value={setFocusedField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
