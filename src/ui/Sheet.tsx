import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedbackHost } from './feedback/FeedbackHost';
import { IconButton } from './IconButton';
import { Block } from './layout';
import { Overlay } from './Overlay';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import { RADIUS, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface SheetProps {
  title: string;
  /** A closed sheet unmounts its children. */
  isOpen: boolean;
  onClose: () => void;
  /** Pass false for a body that scrolls by itself. The sheet then grows to `maxHeight`. */
  isScrollable?: boolean;
  /** Defaults to the height of the screen. */
  maxHeight?: number;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  isScrollable = true,
  maxHeight,
  footer,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  const panelStyle = {
    maxHeight: maxHeight && maxHeight + insets.bottom,
    paddingBottom: insets.bottom + SPACING.sm,
    backgroundColor: colors.surface,
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { paddingTop: insets.top + SPACING.xl }]}
      >
        {/* The snackbar goes where its arrival does not move the content under a finger. */}
        {isScrollable ? <FeedbackHost /> : null}
        <View style={[styles.panel, !isScrollable && styles.fill, panelStyle]}>
          <ScreenHeader
            title={title}
            actions={<IconButton icon="close" label="Close" onPress={onClose} />}
          />
          {isScrollable ? (
            <ScrollBody style={styles.content}>{children}</ScrollBody>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {isScrollable ? null : <FeedbackHost />}
          {footer ? <Block gap="sm">{footer}</Block> : null}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    paddingTop: SPACING.xs,
    borderTopLeftRadius: RADIUS,
    borderTopRightRadius: RADIUS,
  },
  content: { paddingBottom: SPACING.sm },
  fill: { flex: 1 },
});
