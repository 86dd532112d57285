import { StyleSheet, View } from 'react-native';

import { Headline } from '../../../ui/Headline';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import { describeUnconverted } from '../../ledger/rules/transactionText';
import type { MonthOverview } from '../getMonthOverview';

export function SpendHeadline({ overview }: { overview: MonthOverview }) {
  const { total, unconverted, comparison } = overview;
  return (
    <Headline label="Spent" value={total} caption={describeUnconverted(unconverted)}>
      {comparison ? (
        <View style={styles.comparison}>
          <Icon name={`trending-${comparison.trend}`} tone="muted" size={18} />
          <Text variant="detail" tone="muted" style={styles.text}>
            {comparison.text}
          </Text>
        </View>
      ) : null}
    </Headline>
  );
}

const styles = StyleSheet.create({
  comparison: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  text: { flex: 1 },
});
