import { type ComponentRef, createContext, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';

const FIELD_MARGIN = 12;

export type ViewElement = ComponentRef<typeof View>;

/** A field passes its view on focus, and null on blur. */
export const FocusedFieldContext = createContext<(field: ViewElement | null) => void>(() => {});

type FormScrollViewProps = Pick<
  ScrollViewProps,
  'children' | 'style' | 'contentContainerStyle' | 'refreshControl'
>;

/**
 * Keeps the focused field, with its label and error, in view when the keyboard shrinks the viewport. iOS does
 * not scroll to a multiline input, and Android scrolls to the input alone.
 */
export function FormScrollView({ children, ...props }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const contentRef = useRef<ViewElement>(null);
  const fieldRef = useRef<ViewElement>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealField = useCallback((field: ViewElement | null) => {
    fieldRef.current = field;
    if (!field || !contentRef.current || viewportRef.current.height === 0) return;
    field.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      // Of a field that is taller than the viewport, the top is shown.
      const minOffset = Math.min(top, top + height + FIELD_MARGIN - viewport.height);
      if (viewport.offset < minOffset) scrollViewRef.current?.scrollTo({ y: minOffset });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => void (viewportRef.current.offset = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        revealField(fieldRef.current);
      }}
      {...props}
    >
      <View ref={contentRef} collapsable={false} className="grow">
        <FocusedFieldContext value={revealField}>{children}</FocusedFieldContext>
      </View>
    </ScrollView>
  );
}
