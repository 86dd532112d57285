import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SnackbarHost } from './feedback/SnackbarHost';
import { IconButton } from './IconButton';
import { Block } from './layout';
import { Overlay } from './Overlay';
import { ScreenHeader } from './ScreenHeader';
import { RADIUS, SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface SheetProps {
  title: string;
  /** A closed sheet unmounts its children. */
  isOpen: boolean;
  onClose: () => void;
  /** Pass false for a list that scrolls by itself. The sheet then takes the full height. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  isScrollable = true,
  footer,
  children,
}: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  const panelStyle = {
    marginTop: insets.top + SPACING.xl,
    paddingBottom: insets.bottom + SPACING.sm,
    backgroundColor: colors.surface,
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View style={[styles.panel, !isScrollable && styles.fill, panelStyle]}>
          <ScreenHeader
            title={title}
            actions={<IconButton icon="close" label="Close" onPress={onClose} />}
          />
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          <SnackbarHost />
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
  fill: { flex: 1 },
});
