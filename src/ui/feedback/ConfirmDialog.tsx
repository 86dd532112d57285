import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '../Button';
import { Inline } from '../layout';
import { Overlay } from '../Overlay';
import { Text } from '../Text';
import { RADIUS, SPACING } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import type { Confirmation } from './useFeedback';

interface ConfirmDialogProps {
  confirmation: Confirmation;
  onClose: () => void;
}

export function ConfirmDialog({ confirmation, onClose }: ConfirmDialogProps) {
  const { colors } = useTheme();
  const { title, message, confirmLabel, cancelLabel = 'Cancel', isDestructive } = confirmation;

  function handleConfirm() {
    onClose();
    confirmation.onConfirm();
  }

  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.container}>
        <ScrollView
          style={[styles.dialog, { backgroundColor: colors.surface }]}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text tone="muted">{message}</Text>
          <Inline justify="flex-end">
            <Button variant="text" label={cancelLabel} onPress={onClose} />
            <Button label={confirmLabel} isDestructive={isDestructive} onPress={handleConfirm} />
          </Inline>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: { flexGrow: 0, width: '100%', maxWidth: 420, borderRadius: RADIUS },
  content: { gap: SPACING.lg, padding: SPACING.xl },
});
