import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../../hooks/navigation';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { StatusLabel } from '../../../ui/StatusLabel';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../ui/theme/tokens';
import { Touchable } from '../../../ui/Touchable';
import { getFeatureAccess } from '../getFeatureAccess';
import type { ProFeature } from '../rules/proFeatures';

/** A lock badge that opens the upgrade screen. It renders only while `feature` is locked. */
export function ProBadge({ feature }: { feature: ProFeature }) {
  const navigation = useAppNavigation();
  const { data: access } = useDatabaseQuery(getFeatureAccess);
  if (!access || access[feature]) return null;
  return (
    <Touchable
      aria-label="Unlock with Pro"
      onPress={() => navigation.navigate('Upgrade')}
      style={styles.target}
    >
      <StatusLabel label="Pro" tone="accent" icon="lock-outline" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS,
  },
});
