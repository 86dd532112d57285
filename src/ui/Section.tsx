import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonAction } from './Button';
import { Text } from './Text';
import { SPACING, TOUCH_TARGET } from './theme/tokens';

interface SectionProps {
  title: string;
  description?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

export function Section({ title, description, action, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {description ? (
            <Text variant="detail" tone="muted">
              {description}
            </Text>
          ) : null}
        </View>
        {action ? <Button variant="text" {...action} /> : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACING.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
});
