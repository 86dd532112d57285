import { createContext, useCallback, useRef, type PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from './theme/tokens';

export const ScrollToViewContext = createContext<((view: View) => void) | null>(null);

/** The scrolling body of a screen or a sheet, which a field can scroll to show its error. */
export function ScrollBody({ style, children }: PropsWithChildren<{ style?: ViewStyle }>) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  const scrollToView = useCallback((view: View) => {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top) =>
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SPACING.lg) }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grow, style]}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
