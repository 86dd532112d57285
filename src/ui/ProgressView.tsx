import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';
import { SPACING } from './theme/tokens';
import { useTheme } from './theme/useTheme';

interface ProgressViewProps {
  title: string;
  detail?: string;
  /** From 0 to 1. Omit it while the total is unknown. */
  fraction?: number;
  /** Omit it while the work cannot be cancelled. */
  onCancel?: () => void;
  cancelLabel?: string;
}

/** The body of a screen during long work. */
export function ProgressView({
  title,
  detail,
  fraction,
  onCancel,
  cancelLabel = 'Cancel',
}: ProgressViewProps) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {fraction === undefined ? (
        <ActivityIndicator aria-label={title} color={colors.accent} />
      ) : (
        <ProgressBar label={title} fraction={fraction} />
      )}
      {detail ? (
        <Text variant="detail" tone="muted" align="center" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {onCancel ? <Button variant="text" label={cancelLabel} onPress={onCancel} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxl },
  detail: { fontVariant: ['tabular-nums'] },
});
