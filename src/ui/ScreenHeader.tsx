import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { SPACING } from './theme/tokens';

interface ScreenHeaderProps {
  title: string;
  actions?: ReactNode;
  onBack?: () => void;
}

export function ScreenHeader({ title, actions, onBack }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {onBack ? <IconButton icon="arrow-left" label="Back" onPress={onBack} /> : null}
      <Text
        role="heading"
        variant="title"
        numberOfLines={2}
        style={[styles.title, !onBack && styles.leadingTitle]}
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, padding: SPACING.xs },
  title: { flex: 1, minWidth: 0, marginHorizontal: SPACING.xs },
  leadingTitle: { marginLeft: SPACING.md },
});
