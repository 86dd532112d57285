import { use, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { RADIUS, SPACING, TOUCH_TARGET } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';
import { Touchable } from '../Touchable';
import { SnackbarContext } from './useSnackbarState';

/**
 * Each screen and sheet has a host in its layout, so the snackbar never covers an amount or a
 * footer, and never lies behind a sheet or the keyboard.
 */
export function SnackbarHost() {
  const snackbar = use(SnackbarContext);
  if (!snackbar) throw new Error('SnackbarHost was rendered outside FeedbackProvider');
  const { message, setMessage, activeHostId, registerHost } = snackbar;
  const { colors } = useTheme();
  const hostId = useId();
  const isFocused = useIsScreenFocused();

  useEffect(
    () => (isFocused ? registerHost(hostId) : undefined),
    [isFocused, registerHost, hostId],
  );

  if (!message || activeHostId !== hostId) return null;

  const { text, onUndo } = message;
  function handlePress() {
    setMessage(null);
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
