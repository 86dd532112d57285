import { StyleSheet, View } from 'react-native';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import type { SnackbarMessage } from './useFeedback';

interface SnackbarProps {
  message: SnackbarMessage;
  onClose: () => void;
}

export function Snackbar({ message: { text, onUndo }, onClose }: SnackbarProps) {
  const { colors } = useTheme();

  function handlePress() {
    onClose();
    onUndo?.();
  }

  return (
    <View role="status" style={[styles.snackbar, { backgroundColor: colors.ink }]}>
      <Text variant="detail" style={[styles.text, { color: colors.page }]}>
        {text}
      </Text>
      <Touchable
        aria-label={onUndo ? 'Undo' : 'Dismiss'}
        contentColor={colors.page}
        onPress={handlePress}
        style={styles.button}
      >
        {onUndo ? (
          <Text variant="label" style={{ color: colors.page }}>
            Undo
          </Text>
        ) : (
          <Icon name="close" tone="page" size={20} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    margin: SPACING.sm,
    borderRadius: RADIUS,
  },
  text: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  button: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS,
  },
});
