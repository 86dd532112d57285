import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme/tokens';
import type { CardSummary } from '../queries/listCardSummaries';
import { describeLimitAmounts } from '../rules/cardText';
import type { WaiverProgress } from '../rules/waiver';

function Meter(props: ComponentProps<typeof ProgressBar>) {
  return (
    <View style={styles.meter}>
      <Text aria-hidden variant="caption" tone="muted">
        {props.label}
      </Text>
      <ProgressBar {...props} />
    </View>
  );
}

function LimitMeter({ card }: { card: CardSummary }) {
  const { usedRatio } = card.limitUsage;
  const name = card.limitPartnerNames.length > 0 ? 'Shared limit' : 'Limit';
  if (usedRatio !== null) {
    const label = `${name} ${Math.round(usedRatio * 100)}% used`;
    return <Meter label={label} fraction={usedRatio} tone="muted" />;
  }
  const amountsText = describeLimitAmounts(card.limitUsage);
  return amountsText === '' ? null : (
    <Text variant="caption" tone="muted" style={styles.meter}>
      {`${name}: ${amountsText}`}
    </Text>
  );
}

function WaiverMeter({ waiver }: { waiver: WaiverProgress }) {
  if (waiver.isWaived) return <Meter label="Fee waived" fraction={1} tone="moneyIn" />;
  return (
    <Meter
      label={`Fee waiver ${Math.min(99, Math.round(waiver.spendRatio * 100))}%`}
      fraction={waiver.spendRatio}
      markerFraction={waiver.elapsedRatio}
    />
  );
}

export function CardMeters({ card }: { card: CardSummary }) {
  const { usedAmount, availableAmount } = card.limitUsage;
  if (usedAmount === null && availableAmount === null && !card.waiver) return null;
  return (
    <View style={styles.meters}>
      <LimitMeter card={card} />
      {card.waiver ? <WaiverMeter waiver={card.waiver} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  meters: { flexDirection: 'row', gap: SPACING.lg, paddingTop: SPACING.xs },
  meter: { flex: 1, gap: SPACING.xs, justifyContent: 'space-between' },
});
