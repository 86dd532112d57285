import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

type LayoutProps = PropsWithChildren<{ gap?: keyof typeof SPACING }>;

/** A column inside the page margins, for text, fields and buttons. Rows bring their own margins. */
export function Block({ gap = 'lg', children }: LayoutProps) {
  return <View style={[styles.block, { gap: SPACING[gap] }]}>{children}</View>;
}

/** A column without margins. */
export function Stack({ gap = 'sm', children }: LayoutProps) {
  return <View style={{ gap: SPACING[gap] }}>{children}</View>;
}

/** A horizontal group that wraps. */
export function Inline({
  gap = 'sm',
  justify,
  children,
}: LayoutProps & { justify?: ViewStyle['justifyContent'] }) {
  return (
    <View style={[styles.inline, { gap: SPACING[gap], justifyContent: justify }]}>{children}</View>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.hairline }]} />;
}

const styles = StyleSheet.create({
  block: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  divider: { height: StyleSheet.hairlineWidth, marginHorizontal: SPACING.lg },
});
