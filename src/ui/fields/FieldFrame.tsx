import { use, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScrollToViewContext } from '../ScrollBody';
import { Text } from '../Text';
import { SPACING } from '../theme/tokens';

interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** For a control that takes no keyboard focus: `focus` scrolls the field into view. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({ label, hint, error, ref, children }: FieldFrameProps) {
  const scrollToView = use(ScrollToViewContext);
  const viewRef = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    focus() {
      if (viewRef.current) scrollToView?.(viewRef.current);
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.frame}>
      {/* The control carries the label as its accessible name. */}
      <Text aria-hidden variant="label">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" variant="detail" tone="late">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
});
