import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface EmptyStateProps {
  icon: string;
  /** One sentence. */
  message: string;
  action?: ButtonAction & { variant?: 'secondary' };
}

export function EmptyState({ icon, message, action }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <IconTile name={icon} tone="accent" size={64} />
      <Text tone="muted" align="center">
        {message}
      </Text>
      {action ? <Button {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
});
